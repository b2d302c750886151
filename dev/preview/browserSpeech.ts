import { FakeSpeech } from '../FakeSpeech';

/** Speak from the browser's console or a test with `previewSpeech.hearText('her ear smells')`. */
export const browserSpeech = new FakeSpeech();

Object.assign(globalThis, { previewSpeech: browserSpeech });
