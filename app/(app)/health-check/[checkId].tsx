import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { CHECK_SKELETON } from '@/components/healthCheck/CheckLoader';
import { CheckResult } from '@/components/healthCheck/CheckResult';
import { useHealthCheck } from '@/hooks/useHealthChecks';

export default function HealthCheckResultScreen() {
  const { t } = useTranslation('healthCheck');
  const { checkId } = useLocalSearchParams<{ checkId: string }>();
  const query = useHealthCheck(checkId);
  return (
    <DetailScreen title={t('title')} query={query} skeleton={CHECK_SKELETON}>
      {(check) => <CheckResult check={check} />}
    </DetailScreen>
  );
}
