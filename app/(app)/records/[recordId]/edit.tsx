import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordForm } from '@/components/records/form/RecordForm';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/useRecords';

export default function EditRecordScreen() {
  const { t } = useTranslation('records');
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const query = useRecord(recordId);
  if (query.data) return <RecordForm initialRecord={query.data} />;
  return (
    <Screen header={<BackHeader title={t('edit')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
