import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { SymptomDetail } from '@/components/timeline/SymptomDetail';
import { useSymptom } from '@/hooks/useTimeline';

export default function SymptomScreen() {
  const { t } = useTranslation('timeline');
  const { symptomId } = useLocalSearchParams<{ symptomId: string }>();
  const query = useSymptom(symptomId);
  return (
    <DetailScreen title={query.data?.title ?? t('symptom.title')} query={query}>
      {(symptom) => <SymptomDetail symptom={symptom} />}
    </DetailScreen>
  );
}
