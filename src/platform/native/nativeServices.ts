import { File } from 'expo-file-system';

import { createFilePicker } from './createFilePicker';
import { createFrameEncoder } from './createFrameEncoder';
import { nativeConnectivity } from './nativeConnectivity';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeFileStorage } from './nativeFileStorage';
import { nativeGoogleSignIn } from './nativeGoogleSignIn';
import { nativeMaps } from './nativeMaps';
import { nativePush } from './nativePush';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSpeechSynthesizer } from './nativeSpeechSynthesizer';
import { storelessBilling } from './storelessBilling';

/** The implementations that run in both a release build and Expo Go. */
export const nativeServices = {
  billing: storelessBilling,
  connectivity: nativeConnectivity,
  DateTimePicker: NativeDateTimePicker,
  encodeFrame: createFrameEncoder((uri) => new File(uri).delete()),
  filePicker: createFilePicker(nativeFileStorage),
  fileSharing: nativeFileSharing,
  fileStorage: nativeFileStorage,
  googleSignIn: nativeGoogleSignIn,
  maps: nativeMaps,
  push: nativePush,
  secureStorage: nativeSecureStorage,
  speechSynthesizer: nativeSpeechSynthesizer,
};
