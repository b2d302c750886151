import Constants from 'expo-constants';

import { nativeServices } from '@/platform/native/nativeServices';
import { registerApp } from '@/registerApp';

import { fakeBilling } from '../billing/fakeBilling';
import { FakeStoreControls } from '../billing/FakeStoreControls';
import { FakeSpeech } from '../FakeSpeech';
import { TestLogins } from '../TestLogins';

// A phone cannot reach localhost, so the API is addressed on the host that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

// Expo Go lacks the speech recognition module, so Live Check falls back to typing.
const speechRecognizer = new FakeSpeech();
speechRecognizer.isSupported = false;

registerApp({
  ...nativeServices,
  apiUrl: `http://${bundlerHost}:8000`,
  billing: fakeBilling,
  BillingControls: FakeStoreControls,
  ExtraSignInMethods: TestLogins,
  speechRecognizer,
});
