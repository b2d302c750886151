import { useTranslation } from 'react-i18next';

import { SubscriptionDetail } from '@/components/billing/SubscriptionDetail';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useSubscription } from '@/hooks/useSubscription';
import { usePlatformServices } from '@/platform/PlatformServices';

export default function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const { BillingControls } = usePlatformServices();
  const query = useSubscription();
  return (
    <Screen header={<BackHeader title={t('subscription.title')} />}>
      <QueryState query={query}>
        {(subscription) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <SubscriptionDetail subscription={subscription} />
            {BillingControls && <BillingControls />}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
