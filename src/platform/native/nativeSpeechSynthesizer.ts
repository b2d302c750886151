import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../speech';

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  startSpeaking(text, onDone) {
    speak(text, { language: 'en-US', onDone, onStopped: onDone, onError: onDone });
    return () => void stop();
  },
};
