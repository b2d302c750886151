import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatShortDate } from '@/domain/dates';
import { getCheckoutKind, type PlanSelection } from '@/domain/subscription';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Checkout } from '@/hooks/useSubscription';
import type { Subscription } from '@/network/generated';
import type { PlanOffer } from '@/platform/billing';

interface CheckoutButtonProps {
  subscription: Subscription;
  selection: PlanSelection;
  offer: PlanOffer | undefined;
  checkout: Checkout;
}

/** The paywall's main button, and the terms that pressing it accepts. */
export function CheckoutButton({ subscription, selection, offer, checkout }: CheckoutButtonProps) {
  const { t } = useTranslation(['billing', 'errors']);
  const isOnline = useIsOnline();
  const kind = getCheckoutKind(subscription, selection, offer);
  const isTrial = kind === 'startTrial' || kind === 'switchTrial';
  const isPending = checkout.isPending && checkout.variables.type !== 'restore';
  const runningTrialEnd = kind === 'switchTrial' ? subscription.expiresAt : null;
  const values = {
    count: subscription.trialDays,
    date: formatShortDate(runningTrialEnd ?? addDays(new Date(), subscription.trialDays)),
    plan: t(`plans.${selection.plan}`),
    price: offer?.price ?? '',
    interval: t(`intervals.${selection.period}`),
  };

  function getTerms(): string {
    if (!isOnline) return t('errors:network_unreachable');
    if (isTrial) return t(offer ? 'terms.pricedTrial' : 'terms.trial', values);
    return t(selection.period === 'lifetime' ? 'terms.lifetime' : 'terms.renewing', values);
  }

  const canCheckOut = isTrial || kind === 'purchase';
  return (
    <>
      <Button
        label={isPending ? t('checkout.pending') : t(`checkout.${kind}`, values)}
        isLoading={isPending}
        isDisabled={!canCheckOut || !isOnline || checkout.isPending}
        onPress={() => checkout.mutate({ type: isTrial ? 'trial' : 'purchase', ...selection })}
      />
      {canCheckOut && (
        <Text variant="caption" color="textMuted" align="center">
          {getTerms()}
        </Text>
      )}
    </>
  );
}
