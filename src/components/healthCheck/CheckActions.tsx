import { addMonths } from 'date-fns/addMonths';
import { isFuture } from 'date-fns/isFuture';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { parseDate, toCalendarDate } from '@/domain/dates';
import { findWeakestArea } from '@/domain/healthCheck';
import { useSendMessage } from '@/hooks/useSendMessage';
import type { HealthCheckResponse, PetResponse } from '@/network/generated';
import { selectPet } from '@/stores/selectedPetStore';

/** What to do next. A check from over a month ago no longer describes the pet, and has none. */
export function CheckActions({ check, pet }: { check: HealthCheckResponse; pet: PetResponse }) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'result' });
  const sendMessage = useSendMessage();
  const weakestArea = findWeakestArea(check);
  const nextCheckDate = addMonths(parseDate(check.createdAt), 1);
  if (!isFuture(nextCheckDate)) return null;

  function startSymptomCheck(text: string) {
    selectPet(pet.id);
    sendMessage(pet.id, { text, tool: 'symptom' });
    router.dismissTo('/');
  }

  function openReminderForm() {
    const params = {
      petId: pet.id,
      category: 'checkup',
      title: t('reminderTitle'),
      date: toCalendarDate(nextCheckDate),
      repeat: 'monthly',
    };
    router.push({ pathname: '/reminders/new', params });
  }

  return (
    <>
      {weakestArea && !check.emergencyAnswer && (
        <Button
          label={t('checkSymptoms', { name: pet.name, topic: weakestArea.topic })}
          onPress={() => startSymptomCheck(weakestArea.symptomText)}
        />
      )}
      <Button label={t('remind')} variant="secondary" onPress={openReminderForm} />
    </>
  );
}
