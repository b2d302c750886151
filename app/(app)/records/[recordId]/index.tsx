import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { RecordDetail } from '@/components/records/RecordDetail';
import { openRecordForm } from '@/components/records/RecordNotices';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii } from '@/design/tokens';
import { usePet } from '@/hooks/usePets';
import { useRecord } from '@/hooks/useRecords';

const skeleton = (
  <>
    <SkeletonBlock height={128} radius={radii.card} />
    <SkeletonRows />
  </>
);

export default function RecordScreen() {
  const { t } = useTranslation('records');
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const query = useRecord(recordId);
  const pet = usePet(query.data?.petId);
  const isEditable = pet?.status === 'active' && query.data?.parseStatus !== 'pending';
  const editButton = isEditable ? (
    <IconButton icon="pencil" label={t('edit')} onPress={() => openRecordForm(recordId)} />
  ) : undefined;
  return (
    <DetailScreen
      title={query.data?.title ?? t('title')}
      actions={editButton}
      query={query}
      skeleton={skeleton}
    >
      {(record) => <RecordDetail record={record} pet={pet} />}
    </DetailScreen>
  );
}
