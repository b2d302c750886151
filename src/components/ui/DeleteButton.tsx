import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { navigateBack } from './Headers';
import { showToast } from './Toast';

interface DeleteButtonProps {
  label: string;
  /** The title and the message of the confirmation. */
  title: string;
  message: string;
  /** Shown as a toast after the deletion. */
  doneText?: string;
  deletion: UseMutationResult<void, Error, void>;
}

/** Deletes what the screen shows, after a confirmation, and leaves the screen. */
export function DeleteButton({ label, title, message, doneText, deletion }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveScreen() {
    setIsConfirming(false);
    navigateBack();
    if (doneText) showToast(doneText);
  }

  function cancelDeletion() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <Button variant="dangerText" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('actions.delete')}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        // A deletion can unmount this button, which would drop an `onSuccess` callback.
        onConfirm={() => void deletion.mutateAsync().then(leaveScreen, () => undefined)}
        onCancel={cancelDeletion}
      />
    </>
  );
}
