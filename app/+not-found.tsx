import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSessionStore } from '@/stores/sessionStore';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <Screen header={null} isOfflinePillHidden>
      <EmptyState
        icon="compass-outline"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        action={{
          label: t('states.notFoundAction'),
          onPress: () => router.replace(isSignedIn ? '/' : '/welcome'),
        }}
      />
    </Screen>
  );
}
