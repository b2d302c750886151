import { createContext, use, type ComponentType } from 'react';

import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker, FileStorage } from './files';
import type { FileSharing } from './fileSharing';
import type { FrameEncoder } from './frames';
import type { GoogleSignIn } from './googleSignIn';
import type { Maps } from './maps';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { SpeechRecognizer, SpeechSynthesizer } from './speech';

/** What an entry point passes to the app: everything that differs between builds and devices. */
export interface PlatformServices {
  apiUrl: string;
  billing: Billing;
  /** Further controls of the store, shown on the subscription screen. */
  BillingControls?: ComponentType;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  encodeFrame: FrameEncoder;
  /** Further ways to sign in, shown on Welcome. */
  ExtraSignInMethods?: ComponentType;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  googleSignIn: GoogleSignIn;
  /** Absent where no map can be shown. */
  maps?: Maps;
  push: Push;
  secureStorage: SecureStorage;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (!services) throw new Error('usePlatformServices requires a PlatformServicesContext');
  return services;
}
