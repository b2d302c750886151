import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { navigateToFirstScreen } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={null} isOfflinePillHidden>
      <EmptyState
        icon="compass-outline"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        action={{
          label: t('states.notFoundAction'),
          onPress: navigateToFirstScreen,
        }}
      />
    </Screen>
  );
}
