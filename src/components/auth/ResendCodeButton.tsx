import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useSendSignInCode } from '@/hooks/useAuth';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation('auth');
  const sendCode = useSendSignInCode();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setSeconds((remaining) => remaining - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendCode() {
    sendCode.mutate(email, {
      onSuccess: () => {
        setSeconds(RESEND_DELAY_SECONDS);
        showToast(t('code.resent'));
        onSent();
      },
      onError: showErrorToast,
    });
  }

  return (
    <Button
      label={isWaiting ? t('code.resendIn', { seconds }) : t('code.resend')}
      variant="text"
      isDisabled={isWaiting}
      isLoading={sendCode.isPending}
      onPress={resendCode}
    />
  );
}
