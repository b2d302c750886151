export interface RecognitionListener {
  /** Receives the whole utterance so far. */
  onTranscript(text: string, isFinal: boolean): void;
  /** Recognition ended without a request to stop. Without `hasFailed` it can be started again. */
  onEnd(hasFailed: boolean): void;
}

/** Speech to text. Audio never leaves the device. */
export interface SpeechRecognizer {
  /** False when the device cannot recognize English without a network service. */
  isAvailable(): boolean;
  /** Resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  /** Returns the function that stops listening, after which `listener` is not called. */
  startListening(listener: RecognitionListener): () => void;
}

export interface SpeechSynthesizer {
  /** Returns the function that stops the speech. `onDone` also follows a failure. */
  startSpeaking(text: string, onDone: () => void): () => void;
}
