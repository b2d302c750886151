import { useEffect, useEffectEvent, useState } from 'react';

import { usePlatformServices } from '@/platform/PlatformServices';

// The room's echo of the assistant's last word has faded by then.
const ECHO_DELAY_MS = 300;
// iOS never ends a continuous recognition by itself, so a pause ends the utterance.
const UTTERANCE_PAUSE_MS = 1500;

/** Speaks each new `reply` once. One that arrives while muted is not spoken later. */
export function useSpokenReply(reply: { speech: string } | null) {
  const { speechSynthesizer } = usePlatformServices();
  const [isMuted, setIsMuted] = useState(false);
  const [finishedReply, setFinishedReply] = useState<typeof reply>(null);
  const isSpeaking = reply !== null && reply !== finishedReply && !isMuted;

  useEffect(() => {
    if (!isSpeaking) return;
    let isCurrent = true;
    const stop = speechSynthesizer.startSpeaking(reply.speech, () => {
      if (isCurrent) setFinishedReply(reply);
    });
    return () => {
      isCurrent = false;
      stop();
    };
  }, [isSpeaking, reply, speechSynthesizer]);

  const stopSpeaking = () => setFinishedReply(reply);
  function toggleMute() {
    stopSpeaking();
    setIsMuted(!isMuted);
  }
  return { isSpeaking, isMuted, toggleMute, stopSpeaking };
}

/** Listens while `isEnabled`. Words heard so far are delivered when listening stops. */
export function useSpeechInput(isEnabled: boolean, onUtterance: (text: string) => void) {
  const { speechRecognizer } = usePlatformServices();
  const [transcript, setTranscript] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const deliverUtterance = useEffectEvent(onUtterance);
  const isListening = isEnabled && !hasFailed;

  useEffect(() => {
    if (!isListening) return;
    let heardText = '';
    let stopRecognizer: (() => void) | undefined;
    let timer = setTimeout(startListening, ECHO_DELAY_MS);

    function startListening() {
      stopRecognizer = speechRecognizer.startListening({
        onTranscript(text, isFinal) {
          heardText = text.trim() || heardText;
          setTranscript(heardText);
          clearTimeout(timer);
          timer = setTimeout(restartListening, isFinal ? 0 : UTTERANCE_PAUSE_MS);
        },
        onEnd: (isFailure) => (isFailure ? setHasFailed(true) : restartListening()),
      });
    }

    function stopListening() {
      clearTimeout(timer);
      stopRecognizer?.();
      stopRecognizer = undefined;
      if (heardText) deliverUtterance(heardText);
      heardText = '';
      setTranscript('');
    }

    function restartListening() {
      stopListening();
      timer = setTimeout(startListening, ECHO_DELAY_MS);
    }

    return stopListening;
  }, [isListening, speechRecognizer]);

  return { transcript, hasFailed };
}

export type SpokenReply = ReturnType<typeof useSpokenReply>;
