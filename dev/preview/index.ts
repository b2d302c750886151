import '@expo/metro-runtime';

import { createFilePicker } from '@/platform/native/createFilePicker';
import { createFrameEncoder } from '@/platform/native/createFrameEncoder';
import { registerApp } from '@/registerApp';

import { fakeBilling } from '../billing/fakeBilling';
import { FakeStoreControls } from '../billing/FakeStoreControls';
import { TestLogins } from '../TestLogins';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharing } from './browserFileSharing';
import { browserFileStorage } from './browserFileStorage';
import { browserMaps } from './browserMaps';
import { browserPush } from './browserPush';
import { browserSecureStorage } from './browserSecureStorage';
import { browserSpeech } from './browserSpeech';
import './previewControls';

registerApp({
  // The end-to-end tests store the address of their own API under this key.
  apiUrl: localStorage.getItem('previewApiUrl') ?? `http://${location.hostname}:8000`,
  billing: fakeBilling,
  BillingControls: FakeStoreControls,
  connectivity: browserConnectivity,
  DateTimePicker: BrowserDateTimePicker,
  encodeFrame: createFrameEncoder((uri) => URL.revokeObjectURL(uri)),
  ExtraSignInMethods: TestLogins,
  filePicker: createFilePicker(browserFileStorage),
  fileSharing: browserFileSharing,
  fileStorage: browserFileStorage,
  googleSignIn: {
    requestIdToken: () => Promise.reject(new Error('The preview has no Google client id')),
  },
  maps: browserMaps,
  push: browserPush,
  secureStorage: browserSecureStorage,
  speechRecognizer: browserSpeech,
  speechSynthesizer: browserSpeech,
});
