import { useTranslation } from 'react-i18next';

import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { PetChat } from '@/components/chat/PetChat';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { AddPetChat } from '@/components/pets/AddPetChat';
import { TabHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { usePets, useSelectedPet } from '@/hooks/usePets';

export default function ChatScreen() {
  const { t } = useTranslation();
  const petsQuery = usePets();
  const pet = useSelectedPet();

  if (pet) return <PetChat pet={pet} />;
  if (petsQuery.data) return <AddPetChat />;
  return (
    <Screen header={<TabHeader title={t('appName')} actions={<EmergencyButton />} />}>
      <QueryState query={petsQuery} skeleton={<ChatSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
