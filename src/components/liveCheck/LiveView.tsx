import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Composer } from '@/components/chat/Composer';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Column, Row } from '@/components/ui/Stack';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import type { LiveCheck } from '@/hooks/useLiveCheck';
import type { Limitation } from '@/hooks/useLiveCheckPermissions';
import { useSpeechInput, type SpokenReply } from '@/hooks/useVoice';

import { CaptionPanel } from './CaptionPanel';
import { FallbackNotice } from './FallbackNotice';
import { LiveCamera } from './LiveCamera';
import { StatusPill } from './StatusPill';
import { useChosenPhoto } from './useChosenPhoto';
import { useIsShortWindow } from './useIsShortWindow';
import { CameraGuide, PhotoGuide } from './Viewfinder';
import { CONTROL_SIZE, EndButton, MicrophoneButton, MuteButton } from './VoiceControls';

interface LiveViewProps {
  check: LiveCheck;
  voice: SpokenReply;
  petName: string;
  limitation: Limitation | null;
}

/** The full-screen camera with its captions and controls. */
export function LiveView({ check, voice, petName, limitation }: LiveViewProps) {
  const { t } = useTranslation('liveCheck');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [inputMode, setInputMode] = useState<'voice' | 'off' | 'typing'>('voice');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const photo = useChosenPhoto(check);
  // A screen that locks would end the check.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { session, phase, reply } = check;
  function sendText(text: string) {
    voice.stopSpeaking();
    session.sendUtterance(text);
  }
  // The microphone is closed while the assistant speaks, so that it never transcribes itself.
  const canListen = !limitation && phase === 'live' && inputMode === 'voice' && !voice.isSpeaking;
  const speech = useSpeechInput(canListen, (text) => session.sendUtterance(text));

  function endCheck() {
    if (speech.transcript) session.sendUtterance(speech.transcript);
    session.end('finished');
  }
  function pressMicrophone() {
    if (voice.isSpeaking && inputMode === 'voice') voice.stopSpeaking();
    else setInputMode(inputMode === 'voice' ? 'off' : 'voice');
  }

  const voiceLimitation = limitation ?? (speech.hasFailed ? 'speechUnavailable' : null);
  const fallbackReason = hasCameraFailed ? 'cameraFailed' : voiceLimitation;
  const hasCamera = limitation !== 'cameraDenied' && !hasCameraFailed;
  const hasTorch = hasCamera && (reply?.allowsTorch ?? true);
  const isTyping = fallbackReason !== null || inputMode === 'typing';
  const isNoticeVisible = !isKeyboardOpen && !(isShortWindow && check.ownerText);
  const listeningState = voice.isSpeaking ? 'paused' : 'listening';

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      {hasCamera && (
        <LiveCamera
          session={session}
          isTorchOn={isTorchOn && hasTorch}
          onFailure={() => setHasCameraFailed(true)}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column fill gap="sm" style={styles.content}>
          <Row gap="sm">
            <Row fill>
              <StatusPill petName={petName} />
            </Row>
            {hasTorch && (
              <IconButton
                icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                tone="camera"
                label={t(isTorchOn ? 'controls.torchOff' : 'controls.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
            {isTyping ? (
              <EndButton onPress={endCheck} />
            ) : (
              <IconButton
                icon="chatbox-ellipses-outline"
                tone="camera"
                label={t('controls.type')}
                onPress={() => setInputMode('typing')}
              />
            )}
          </Row>
          {fallbackReason && isNoticeVisible && <FallbackNotice reason={fallbackReason} />}
          <Column style={styles.viewfinder}>
            {hasCamera ? (
              <CameraGuide check={check} petName={petName} />
            ) : (
              <PhotoGuide
                check={check}
                petName={petName}
                photoUri={photo.uri}
                onChoose={photo.choosePhoto}
              />
            )}
          </Column>
          {!check.isUnanswered && <ErrorNotice error={check.error} />}
          <CaptionPanel check={check} transcript={speech.transcript} onSend={sendText} />
        </Column>
        {isTyping ? (
          <Composer
            placeholder={t('typePlaceholder')}
            isAutoFocused={fallbackReason === null}
            isSendDisabled={phase !== 'live'}
            onSend={sendText}
            leading={<MuteButton isMuted={voice.isMuted} onPress={voice.toggleMute} />}
            renderAccessories={() =>
              fallbackReason ? (
                <IconButton
                  icon="image-outline"
                  tone="plain"
                  label={t('photo.choose')}
                  isDisabled={phase !== 'live'}
                  onPress={photo.choosePhoto}
                />
              ) : (
                <IconButton
                  icon="mic-outline"
                  tone="plain"
                  label={t('controls.speak')}
                  onPress={() => setInputMode('voice')}
                />
              )
            }
          />
        ) : (
          <Row gap="xl" justify="center" style={styles.controls}>
            <MuteButton isMuted={voice.isMuted} size={CONTROL_SIZE} onPress={voice.toggleMute} />
            <MicrophoneButton
              state={inputMode === 'voice' ? listeningState : 'off'}
              onPress={pressMicrophone}
            />
            <EndButton size={CONTROL_SIZE} onPress={endCheck} />
          </Row>
        )}
      </KeyboardAvoidingView>
      {photo.dialogs}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  viewfinder: { flex: 1, minHeight: 60, paddingTop: spacing.sm },
  controls: { paddingVertical: spacing.lg },
}));
