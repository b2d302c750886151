import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { RecordForm } from '@/components/records/form/RecordForm';
import { useRecord } from '@/hooks/useRecords';

export default function EditRecordScreen() {
  const { t } = useTranslation('records');
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const query = useRecord(recordId);
  if (query.data) return <RecordForm initialRecord={query.data} />;
  return <DetailScreen title={t('edit')} query={query} />;
}
