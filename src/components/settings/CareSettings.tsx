import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatPlanStatus } from '@/domain/subscription';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSubscription } from '@/hooks/useSubscription';

export function CareSettings() {
  const { t } = useTranslation(['settings', 'billing']);
  const { data: account } = useAccount();
  const { data: subscription } = useSubscription();
  const { permission, enableNotifications, openSettings, openExactAlarmSettings } =
    useNotificationPermission();
  const isGranted = permission === 'granted';
  const vetContact = joinDetails(account?.vetName, account?.vetPhone);
  return (
    <ListGroup>
      <ListRow
        icon="star"
        iconTone="warning"
        title={t('subscription')}
        subtitle={
          subscription &&
          `${t(`billing:plans.${subscription.plan}`)} · ${formatPlanStatus(subscription)}`
        }
        onPress={() => router.push('/subscription')}
      />
      <ListRow
        icon="call"
        title={t('vet.title')}
        subtitle={account && (vetContact || t('vet.empty'))}
        onPress={() => router.push('/account/vet')}
      />
      <ListRow
        icon={isGranted ? 'notifications' : 'notifications-off'}
        title={t('notifications.title')}
        subtitle={permission && t(`notifications.${permission}`)}
        onPress={isGranted ? openSettings : enableNotifications}
      />
      {isGranted && openExactAlarmSettings && (
        <ListRow
          icon="time"
          title={t('notifications.exactTimes')}
          subtitle={t('notifications.exactTimesHint')}
          onPress={openExactAlarmSettings}
        />
      )}
    </ListGroup>
  );
}
