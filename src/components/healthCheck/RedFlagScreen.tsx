import { useTranslation } from 'react-i18next';

import { Answer } from '@/components/chat/Answer';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBackKey } from '@/components/ui/useBackKey';
import type { AnswerContent } from '@/network/generated';

interface RedFlagScreenProps {
  answer: AnswerContent;
  petName: string;
  onRetract: () => void;
  onClose: () => void;
}

export function RedFlagScreen({ answer, petName, onRetract, onClose }: RedFlagScreenProps) {
  const { t } = useTranslation('healthCheck');
  useAnnouncement(answer.text);
  useBackKey(onClose);
  return (
    <Screen header={<BackHeader title={t('title')} onBack={onClose} />} isOfflinePillHidden>
      <ScreenScrollView>
        <Answer content={answer} petName={petName} />
        <Button label={t('redFlag.mistake')} variant="secondary" onPress={onRetract} />
      </ScreenScrollView>
    </Screen>
  );
}
