import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Answer } from '@/components/chat/Answer';
import { BackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useMessages } from '@/hooks/useMessages';
import { usePet } from '@/hooks/usePets';
import type { PetResponse } from '@/network/generated';

/** An emergency answer that arrived while its chat was out of view. */
export default function EmergencyAnswerScreen() {
  const { petId, messageId } = useLocalSearchParams<{ petId?: string; messageId?: string }>();
  const pet = usePet(petId);
  return pet ? <CachedAnswer pet={pet} messageId={messageId} /> : <Redirect href="/emergency" />;
}

function CachedAnswer({ pet, messageId }: { pet: PetResponse; messageId?: string }) {
  const { t } = useTranslation('chat');
  const answer = useMessages(pet.id).data?.messages.find(({ id }) => id === messageId);
  useAnnouncement(answer?.text);
  if (!answer) return <Redirect href="/emergency" />;

  return (
    <Screen
      header={<BackHeader title={t('emergencyAnswerTitle', { name: pet.name })} />}
      isOfflinePillHidden
    >
      <ScreenScrollView>
        <Answer content={answer} petName={answer.otherSpecies ? null : pet.name} />
      </ScreenScrollView>
    </Screen>
  );
}
