import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { ReminderForm } from '@/components/reminders/ReminderForm';
import { ArchivedPetNotice } from '@/components/reminders/ReminderNotices';
import { BackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useActivePets, useSelectedPet } from '@/hooks/usePets';
import { useCreateReminder } from '@/hooks/useReminders';
import type { ReminderFields } from '@/network/generated';
import { getNewValues, type ReminderPrefill } from '@/validation/reminderFormSchema';

/** `origin: 'chat'` leaves a card in the pet's chat. */
type Params = ReminderPrefill & { petId?: string; origin?: 'chat' };

export default function NewReminderScreen() {
  const { t } = useTranslation('reminders');
  const { petId, origin, ...prefill } = useLocalSearchParams<Params>();
  const activePets = useActivePets();
  const selectedPet = useSelectedPet();
  const creation = useCreateReminder();
  const [openedAt] = useState(() => new Date());

  function saveReminder(fields: ReminderFields, chosenPetId: string) {
    creation.mutate({ ...fields, petId: chosenPetId, addsChatCard: origin === 'chat' });
  }

  const pet = activePets.find(({ id }) => id === (petId ?? selectedPet?.id)) ?? activePets[0];
  if (!pet) {
    return (
      <Screen header={<BackHeader title={t('form.addTitle')} />}>
        <SelectedPetState>
          {(archivedPet) => (
            <ScreenScrollView>
              <ArchivedPetNotice pet={archivedPet} />
            </ScreenScrollView>
          )}
        </SelectedPetState>
      </Screen>
    );
  }
  return (
    <ReminderForm
      defaultValues={getNewValues(pet.id, prefill, openedAt)}
      pets={activePets}
      saveState={creation}
      onSave={saveReminder}
    />
  );
}
