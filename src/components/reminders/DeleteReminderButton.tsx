import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { navigateBack } from '@/components/ui/Headers';
import { showToast } from '@/components/ui/Toast';
import type { Reminder } from '@/domain/reminders';
import { useDeleteReminder } from '@/hooks/useReminders';

export function DeleteReminderButton({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation(['reminders', 'common']);
  const deletion = useDeleteReminder();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    deletion.reset();
  }

  function leaveScreen() {
    setIsConfirming(false);
    showToast(t('delete.done'));
    navigateBack();
  }

  return (
    <>
      <Button
        label={t('actions.delete')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('delete.title', { title: reminder.title })}
        message={t(reminder.doneAt ? 'delete.completedMessage' : 'delete.pendingMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        // A deletion unmounts this button, which would drop an `onSuccess` callback.
        onConfirm={() => void deletion.mutateAsync(reminder).then(leaveScreen, () => undefined)}
        onCancel={closeDialog}
      />
    </>
  );
}
