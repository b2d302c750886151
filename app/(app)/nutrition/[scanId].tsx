import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { ScanResult } from '@/components/nutrition/ScanResult';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii } from '@/design/tokens';
import { useNutritionScan } from '@/hooks/useNutritionScans';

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
  return (
    <DetailScreen title={t('title')} query={query} skeleton={skeleton}>
      {(scan) => <ScanResult scan={scan} />}
    </DetailScreen>
  );
}
