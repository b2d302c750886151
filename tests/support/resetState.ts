import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { usePreferenceStore } from '@/stores/preferenceStore';
import { endSession } from '@/stores/sessionStore';

import { StandInSocket } from '../../dev/standInServer/StandInSocket';

// Fake time. It covers a query's two retries.
configure({ asyncUtilTimeout: 5000 });

Object.assign(globalThis, { WebSocket: StandInSocket });

beforeEach(async () => {
  StandInSocket.instances = [];
  jest.clearAllMocks();
  endSession();
  onlineManager.setOnline(true);
  usePreferenceStore.setState({ theme: 'system', weightUnit: 'kg' });
  await AsyncStorage.clear();
});
