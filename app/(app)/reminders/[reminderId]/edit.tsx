import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { ReminderForm } from '@/components/reminders/ReminderForm';
import { useReminderSeries, useUpdateReminder } from '@/hooks/useReminders';
import type { ReminderResponse } from '@/network/generated';
import { getEditedValues } from '@/validation/reminderFormSchema';

export default function EditReminderScreen() {
  const { t } = useTranslation('reminders');
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const query = useReminderSeries(reminderId);
  if (query.data) return <EditForm initialReminder={query.data.current} />;
  return <DetailScreen title={t('form.editTitle')} query={query} />;
}

function EditForm({ initialReminder }: { initialReminder: ReminderResponse }) {
  // If another device marks this occurrence meanwhile, its date must not go to the successor.
  const [reminder] = useState(initialReminder);
  const update = useUpdateReminder(reminder.id);
  return (
    <ReminderForm
      defaultValues={getEditedValues(reminder)}
      edited={reminder}
      saveState={update}
      onSave={(fields) => update.mutate(fields)}
    />
  );
}
