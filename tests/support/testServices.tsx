import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { SecureStorage } from '@/platform/secureStorage';

import { FakeFileSharing } from './FakeFileSharing';
import { createTestFilePicker, testFileStorage } from './testFiles';
import { fakeBilling } from '../../dev/billing/fakeBilling';
import { FakePush } from '../../dev/FakePush';
import { FakeSpeech } from '../../dev/FakeSpeech';

function createMemoryStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Takes a local ISO date and time as text, in the input labeled "<label> picker". */
function TestDateTimePicker({ label, onChange, onClose }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      onChangeText={(text) => {
        onClose();
        onChange(new Date(text));
      }}
    />
  );
}

export function createTestServices(): PlatformServices {
  return {
    apiUrl: 'http://localhost',
    billing: fakeBilling,
    connectivity: { subscribe: () => () => undefined },
    DateTimePicker: TestDateTimePicker,
    encodeFrame: async (uri) => btoa(uri),
    filePicker: createTestFilePicker(),
    fileSharing: new FakeFileSharing(),
    fileStorage: testFileStorage,
    googleSignIn: { requestIdToken: async () => 'google-id-token' },
    push: new FakePush(),
    secureStorage: createMemoryStorage(),
    speechRecognizer: new FakeSpeech(),
    speechSynthesizer: new FakeSpeech(),
  };
}
