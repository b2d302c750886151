import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { spacing } from '@/design/tokens';
import {
  BILLING_PERIODS,
  findOffer,
  PAID_PLANS,
  type PaywallReason,
  type PlanSelection,
} from '@/domain/subscription';
import { usePets } from '@/hooks/usePets';
import type { Checkout } from '@/hooks/useSubscription';
import type { Subscription } from '@/network/generated';
import type { PlanOffer } from '@/platform/billing';

import { CheckoutButton } from './CheckoutButton';
import { CheckoutNotice } from './CheckoutNotice';
import { PlanOption } from './PlanOption';
import { RestoreButton } from './RestoreButton';

interface PlanPickerProps {
  /** Scrolls with the plans, above the pinned checkout button. */
  hero: ReactNode;
  reason: PaywallReason;
  subscription: Subscription;
  offers: PlanOffer[];
  checkout: Checkout;
}

export function PlanPicker({ hero, reason, subscription, offers, checkout }: PlanPickerProps) {
  const { t } = useTranslation('billing');
  const { data: pets = [] } = usePets();
  const needsFamily = reason === 'petLimit';
  const suitsFamily = needsFamily || pets.length > 1 || subscription.plan === 'family';
  const [selection, setSelection] = useState<PlanSelection>({
    plan: suitsFamily ? 'family' : 'solo',
    period: 'yearly',
  });

  function changeSelection(changes: Partial<PlanSelection>) {
    if (checkout.isPending) return;
    checkout.reset();
    setSelection({ ...selection, ...changes });
  }

  return (
    <>
      <ScrollView bounces={false}>
        {hero}
        <Column style={styles.plans}>
          {offers.length > 0 && (
            <SegmentedControl
              label={t('paywall.periodLabel')}
              choices={BILLING_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
              value={selection.period}
              onChange={(period) => changeSelection({ period })}
            />
          )}
          <Column role="radiogroup" aria-label={t('paywall.planLabel')}>
            {PAID_PLANS.map((plan) => (
              <PlanOption
                key={plan}
                plan={plan}
                offer={findOffer(offers, { plan, period: selection.period })}
                isCurrent={plan === subscription.plan}
                isSelected={plan === selection.plan}
                isDisabled={needsFamily && plan === 'solo'}
                onSelect={() => changeSelection({ plan })}
              />
            ))}
          </Column>
          {offers.length === 0 && <Notice tone="neutral">{t('results.unavailable')}</Notice>}
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        <CheckoutNotice checkout={checkout} />
        <CheckoutButton
          subscription={subscription}
          selection={selection}
          offer={findOffer(offers, selection)}
          checkout={checkout}
        />
        <RestoreButton checkout={checkout} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { padding: spacing.lg, paddingTop: 0 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
