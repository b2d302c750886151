import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Answer } from '@/components/chat/Answer';
import { Chip } from '@/components/ui/Chip';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import type { LiveCheck } from '@/hooks/useLiveCheck';
import type { SpokenReply } from '@/hooks/useVoice';
import type { AnswerContent } from '@/network/generated';

interface EmergencyViewProps {
  answer: AnswerContent;
  check: LiveCheck;
  voice: SpokenReply;
  petName: string;
}

/** Replaces the camera, and stays when the check ends, as it does when the maps app opens. */
export function EmergencyView({ answer, check, voice, petName }: EmergencyViewProps) {
  const { t } = useTranslation('liveCheck');
  const quoteActions =
    check.phase === 'live' &&
    answer.followUp?.options.map(({ label }) => (
      <Chip
        key={label}
        label={label}
        isDisabled={check.isUnanswered && !check.error}
        onPress={() => check.session.sendUtterance(label)}
      />
    ));
  const muteButton = voice.isSpeaking ? (
    <IconButton icon="volume-mute" label={t('controls.mute')} onPress={voice.stopSpeaking} />
  ) : undefined;

  return (
    <Screen
      header={
        <BackHeader title={t('title')} actions={muteButton} onBack={() => router.dismissTo('/')} />
      }
      isOfflinePillHidden
    >
      <ScreenScrollView>
        <Answer
          content={answer}
          petName={answer.otherSpecies ? null : petName}
          quoteActions={quoteActions}
        />
      </ScreenScrollView>
    </Screen>
  );
}
