import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/app/DetailScreen';
import { ReminderDetail } from '@/components/reminders/ReminderDetail';
import { IconButton } from '@/components/ui/IconButton';
import { usePet } from '@/hooks/usePets';
import { useReminderSeries } from '@/hooks/useReminders';

export default function ReminderScreen() {
  const { t } = useTranslation('reminders');
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const query = useReminderSeries(reminderId);
  const pet = usePet(query.data?.current.petId);
  const pending = query.data?.pending;

  const editButton =
    pending && !pending.isProvisional && pet?.status === 'active' ? (
      <IconButton
        icon="pencil"
        label={t('actions.edit')}
        onPress={() => router.push(`/reminders/${pending.id}/edit`)}
      />
    ) : undefined;
  return (
    <DetailScreen title={t('detail.title')} actions={editButton} query={query}>
      {(series) => <ReminderDetail series={series} pet={pet} />}
    </DetailScreen>
  );
}
