import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { FindVetButton } from '@/components/emergency/FindVetButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen header={null} footer={<FindVetButton variant="danger" />} isOfflinePillHidden>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
