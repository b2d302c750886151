import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { navigateBack } from './Headers';

interface DeleteButtonProps {
  label: string;
  /** The title and the message of the confirmation. */
  title: string;
  message: string;
  deletion: UseMutationResult<void, Error, void>;
}

/** Deletes what the screen shows, after a confirmation, and leaves the screen. */
export function DeleteButton({ label, title, message, deletion }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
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
        onConfirm={() => deletion.mutate(undefined, { onSuccess: navigateBack })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
