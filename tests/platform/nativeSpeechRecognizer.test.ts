import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { nativeSpeechRecognizer } from '@/platform/native/nativeSpeechRecognizer';

const mockListeners = new Map<string, (event?: unknown) => void>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: () => false,
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

it('requires on-device recognition', () => {
  nativeSpeechRecognizer.startListening({ onTranscript: jest.fn(), onEnd: jest.fn() });

  expect(ExpoSpeechRecognitionModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true }),
  );
});

it('is unavailable without on-device support', () => {
  expect(nativeSpeechRecognizer.isAvailable()).toBe(false);
});

it.each([
  ['no-speech', false],
  ['language-not-supported', true],
])('after the error %s, ends with hasFailed %s', (error, hasFailed) => {
  const onEnd = jest.fn();
  nativeSpeechRecognizer.startListening({ onTranscript: jest.fn(), onEnd });

  mockListeners.get('error')?.({ error });
  mockListeners.get('end')?.();

  expect(onEnd).toHaveBeenCalledWith(hasFailed);
});
