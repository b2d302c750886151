import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { signOut } from '@/hooks/useAuth';

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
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
        message={t('signOut.message')}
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
