import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { signOut } from '@/hooks/useAuth';
import { useUnsentWarning } from '@/hooks/useUnsentWarning';

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentWarning = useUnsentWarning();
  return (
    <>
      <Button
        label={t('signOut.action')}
        icon="log-out-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={unsentWarning ?? t('signOut.message')}
        isDestructive={unsentWarning !== null}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          signOut();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
