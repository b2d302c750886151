import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useGoogleSignIn } from '@/hooks/useAuth';
import { getErrorMessage } from '@/i18n/errorMessages';
import { ApiError } from '@/network/ApiError';
import { useSessionStore } from '@/stores/sessionStore';

export function SignInMethods() {
  const { t } = useTranslation(['auth', 'errors']);
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const { mutate: signInWithGoogle, isPending, error } = useGoogleSignIn();
  return (
    <Column>
      {hasExpired && <Notice tone="warning">{t('errors:unauthenticated')}</Notice>}
      <Button
        label={t('welcome.continueWithEmail')}
        icon="mail-outline"
        onPress={() => router.push('/sign-in')}
      />
      <Button
        label={t('welcome.continueWithGoogle')}
        icon="logo-google"
        variant="secondary"
        isLoading={isPending}
        onPress={signInWithGoogle}
      />
      {error && (
        <Notice tone="danger">
          {error instanceof ApiError ? getErrorMessage(error) : t('welcome.googleFailed')}
        </Notice>
      )}
    </Column>
  );
}
