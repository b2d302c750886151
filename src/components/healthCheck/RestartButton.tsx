import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import type { DraftEditor } from '@/hooks/useHealthCheckDraft';

interface RestartButtonProps {
  restart: DraftEditor['restart'];
  isDisabled: boolean;
  onRestarted: () => void;
}

export function RestartButton({ restart, isDisabled, onRestarted }: RestartButtonProps) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'restart' });
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRestart() {
    restart.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        onRestarted();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="refresh"
        label={t('action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive
        isPending={restart.isPending}
        error={restart.error}
        onConfirm={confirmRestart}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
