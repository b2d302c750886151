import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { usePlatformServices } from '@/platform/PlatformServices';
import type { SpeechRecognizer } from '@/platform/speech';

/** Why the owner has to type, or also to add photos. */
export type Limitation = 'cameraDenied' | 'microphoneDenied' | 'speechUnavailable';

async function requestPermissions(recognizer: SpeechRecognizer): Promise<Limitation | null> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'cameraDenied';
  if (!recognizer.isAvailable()) return 'speechUnavailable';
  return (await recognizer.requestPermission()) ? null : 'microphoneDenied';
}

/** Asks on mount. The result is undefined until the owner has answered, and null if all are granted. */
export function useLiveCheckPermissions(): Limitation | null | undefined {
  const { speechRecognizer } = usePlatformServices();
  const [limitation, setLimitation] = useState<Limitation | null>();
  useEffect(() => {
    requestPermissions(speechRecognizer).then(setLimitation, () => setLimitation('cameraDenied'));
  }, [speechRecognizer]);
  return limitation;
}
