import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PremiumOnly } from '@/components/billing/PremiumOnly';
import { ScanResult } from '@/components/nutrition/ScanResult';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii } from '@/design/tokens';
import { useNutritionScan } from '@/hooks/useNutritionScans';
import { hasErrorCode } from '@/network/ApiError';

export default function NutritionScanScreen() {
  const { t } = useTranslation('nutrition');
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const query = useNutritionScan(scanId);
  const skeleton = (
    <>
      <SkeletonBlock height={130} radius={radii.card} />
      <SkeletonRows />
    </>
  );
  const content = (
    <QueryState query={query} skeleton={skeleton}>
      {(scan) => (
        <ScreenScrollView onRefresh={query.refetch}>
          <ScanResult scan={scan} />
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
