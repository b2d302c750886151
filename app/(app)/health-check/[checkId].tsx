import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PremiumOnly } from '@/components/billing/PremiumOnly';
import { CHECK_SKELETON } from '@/components/healthCheck/CheckLoader';
import { CheckResult } from '@/components/healthCheck/CheckResult';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useHealthCheck } from '@/hooks/useHealthChecks';
import { hasErrorCode } from '@/network/ApiError';

export default function HealthCheckResultScreen() {
  const { t } = useTranslation('healthCheck');
  const { checkId } = useLocalSearchParams<{ checkId: string }>();
  const query = useHealthCheck(checkId);
  const content = (
    <QueryState query={query} skeleton={CHECK_SKELETON}>
      {(check) => (
        <ScreenScrollView onRefresh={query.refetch}>
          <CheckResult check={check} />
        </ScreenScrollView>
      )}
    </QueryState>
  );
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      {hasErrorCode(query.error, 'outside_history_window') ? (
        <PremiumOnly reason="history">{content}</PremiumOnly>
      ) : (
        content
      )}
    </Screen>
  );
}
