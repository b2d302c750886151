import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/DeleteButton';
import type { Reminder } from '@/domain/reminders';
import { useDeleteReminder } from '@/hooks/useReminders';

export function DeleteReminderButton({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation('reminders');
  const deletion = useDeleteReminder(reminder);
  return (
    <DeleteButton
      label={t('actions.delete')}
      title={t('delete.title', { title: reminder.title })}
      message={t(reminder.doneAt ? 'delete.completedMessage' : 'delete.pendingMessage')}
      doneText={t('delete.done')}
      deletion={deletion}
    />
  );
}
