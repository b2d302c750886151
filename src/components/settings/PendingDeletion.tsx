import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { formatFullDate } from '@/domain/dates';
import { useAccount, useCancelAccountDeletion } from '@/hooks/useAccount';

/** `message` is null unless the account is scheduled for deletion. */
function usePendingDeletion() {
  const { t } = useTranslation('settings');
  const purgeAt = useAccount().data?.purgeAt;
  return {
    message: purgeAt ? t('deletion.pending', { date: formatFullDate(purgeAt) }) : null,
    cancellation: useCancelAccountDeletion(() => showToast(t('deletion.kept'))),
  };
}

/** Asks once for each sign-in or launch. It can be dismissed, so it never blocks an emergency. */
export function PendingDeletionDialog() {
  const { t } = useTranslation(['settings', 'common']);
  const { message, cancellation } = usePendingDeletion();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!message) return null;
  return (
    <ConfirmDialog
      isOpen={!isDismissed}
      title={t('deletion.pendingTitle')}
      message={message}
      confirmLabel={t('deletion.keep')}
      cancelLabel={t('common:actions.notNow')}
      isPending={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate()}
      onCancel={() => setIsDismissed(true)}
    />
  );
}

export function PendingDeletionNotice() {
  const { t } = useTranslation('settings');
  const { message, cancellation } = usePendingDeletion();
  if (!message) return null;
  const keepChip = (
    <Chip
      label={t('deletion.keep')}
      isSelected
      isDisabled={cancellation.isPending}
      onPress={() => cancellation.mutate(undefined, { onError: showErrorToast })}
    />
  );
  return (
    <Notice tone="warning" actions={keepChip}>
      {message}
    </Notice>
  );
}
