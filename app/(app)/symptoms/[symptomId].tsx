import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SymptomDetail } from '@/components/timeline/SymptomDetail';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useSymptom } from '@/hooks/useTimeline';

export default function SymptomScreen() {
  const { t } = useTranslation('timeline');
  const { symptomId } = useLocalSearchParams<{ symptomId: string }>();
  const query = useSymptom(symptomId);
  return (
    <Screen header={<BackHeader title={query.data?.title ?? t('symptom.title')} />}>
      <QueryState query={query}>
        {(symptom) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <SymptomDetail symptom={symptom} />
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
