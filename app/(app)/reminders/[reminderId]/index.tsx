import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReminderDetail } from '@/components/reminders/ReminderDetail';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { usePets } from '@/hooks/usePets';
import { useReminderSeries } from '@/hooks/useReminders';

export default function ReminderScreen() {
  const { t } = useTranslation('reminders');
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const query = useReminderSeries(reminderId);
  const { data: pets = [] } = usePets();
  const pet = pets.find(({ id }) => id === query.data?.current.petId);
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
    <Screen header={<BackHeader title={t('detail.title')} actions={editButton} />}>
      <QueryState query={query}>
        {(series) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <ReminderDetail series={series} pet={pet} />
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
