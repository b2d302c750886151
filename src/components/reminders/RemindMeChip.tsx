import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { toCalendarDate } from '@/domain/dates';
import type { PetResponse } from '@/network/generated';

/** Opens a reminder to call the vet at the next hour, or to check on the pet tomorrow. */
export function RemindMeChip({ pet, triage }: { pet: PetResponse; triage: 'soon' | 'wait' }) {
  const { t } = useTranslation('reminders');

  function openForm() {
    const title = t(`suggestedTitles.${triage}`, { name: pet.name });
    const date = toCalendarDate(addDays(new Date(), triage === 'wait' ? 1 : 0));
    router.push({
      pathname: '/reminders/new',
      params: { petId: pet.id, category: 'checkup', title, date },
    });
  }

  return <Chip label={t('actions.remindMe')} icon="alarm-outline" onPress={openForm} />;
}
