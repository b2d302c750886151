import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

// The reachability probe would call a third-party host, and the API may be on the local network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
