import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechRecognizer } from '../speech';

// Before this, Android only prefers offline recognition and may still use the network.
const FIRST_ON_DEVICE_ANDROID_API = 33;
const TRANSIENT_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'busy',
  'interrupted',
  'no-speech',
  'speech-timeout',
];

function getEnglishLocale(): string | null {
  const { languageCode, languageTag } = getLocales()[0];
  return languageCode === 'en' ? languageTag : null;
}

export const nativeSpeechRecognizer: SpeechRecognizer = {
  isAvailable() {
    // iOS reports on-device support for the system language only, and uses the network without it.
    const isSupportKnown =
      Platform.OS === 'android'
        ? Platform.Version >= FIRST_ON_DEVICE_ANDROID_API
        : getEnglishLocale() !== null;
    return isSupportKnown && recognition.supportsOnDeviceRecognition();
  },

  requestPermission: async () => (await recognition.requestMicrophonePermissionsAsync()).granted,

  startListening({ onTranscript, onEnd }) {
    let hasFailed = false;
    const subscriptions = [
      recognition.addListener('result', ({ results, isFinal }) =>
        onTranscript(results[0]?.transcript ?? '', isFinal),
      ),
      recognition.addListener('error', ({ error }) => {
        hasFailed = !TRANSIENT_ERRORS.includes(error);
      }),
      recognition.addListener('end', () => onEnd(hasFailed)),
    ];
    recognition.start({
      lang: getEnglishLocale() ?? 'en-US',
      requiresOnDeviceRecognition: true,
      interimResults: true,
      // Android beeps at the start and end of a recognition that is not continuous.
      continuous: true,
      // The library's default mode, "measurement", makes the assistant's voice very quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      recognition.abort();
    };
  },
};
