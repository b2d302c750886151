import { createFilePicker } from './createFilePicker';
import { nativeConnectivity } from './nativeConnectivity';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeFileStorage } from './nativeFileStorage';
import { nativeGoogleSignIn } from './nativeGoogleSignIn';
import { nativePush } from './nativePush';
import { nativeSecureStorage } from './nativeSecureStorage';
import { storelessBilling } from './storelessBilling';

/** The implementations that run in both a release build and Expo Go. */
export const nativeServices = {
  billing: storelessBilling,
  connectivity: nativeConnectivity,
  DateTimePicker: NativeDateTimePicker,
  filePicker: createFilePicker(nativeFileStorage),
  fileSharing: nativeFileSharing,
  fileStorage: nativeFileStorage,
  googleSignIn: nativeGoogleSignIn,
  push: nativePush,
  secureStorage: nativeSecureStorage,
};
