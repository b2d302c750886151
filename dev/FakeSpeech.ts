import type { RecognitionListener, SpeechRecognizer, SpeechSynthesizer } from '@/platform/speech';

const SPEECH_DURATION_MS = 1000;

/** A microphone and a speaker in one room: whatever is said while it listens is transcribed. */
export class FakeSpeech implements SpeechRecognizer, SpeechSynthesizer {
  isSupported = true;
  isPermitted = true;
  readonly spokenTexts: string[] = [];
  private listener: RecognitionListener | null = null;

  get isListening(): boolean {
    return this.listener !== null;
  }

  isAvailable(): boolean {
    return this.isSupported;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  startListening(listener: RecognitionListener): () => void {
    this.listener = listener;
    return () => (this.listener = null);
  }

  startSpeaking(text: string, onDone: () => void): () => void {
    this.spokenTexts.push(text);
    this.hearText(text);
    const timer = setTimeout(() => {
      this.hearText(text);
      onDone();
    }, SPEECH_DURATION_MS);
    return () => clearTimeout(timer);
  }

  hearText(text: string, isFinal = true): void {
    this.listener?.onTranscript(text, isFinal);
  }

  endRecognition(hasFailed: boolean): void {
    this.listener?.onEnd(hasFailed);
  }
}
