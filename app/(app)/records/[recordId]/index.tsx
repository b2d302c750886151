import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/records/RecordDetail';
import { openRecordForm } from '@/components/records/RecordNotices';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii } from '@/design/tokens';
import { usePets } from '@/hooks/usePets';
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
  const pet = usePets().data?.find(({ id }) => id === query.data?.petId);
  const isEditable = pet?.status === 'active' && query.data?.parseStatus !== 'pending';
  const editButton = isEditable ? (
    <IconButton icon="pencil" label={t('edit')} onPress={() => openRecordForm(recordId)} />
  ) : undefined;
  return (
    <Screen header={<BackHeader title={query.data?.title ?? t('title')} actions={editButton} />}>
      <QueryState query={query} skeleton={skeleton}>
        {(record) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <RecordDetail record={record} pet={pet} />
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
