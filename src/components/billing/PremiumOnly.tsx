import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { PaywallReason } from '@/domain/subscription';
import { useIsPremiumLocked } from '@/hooks/useSubscription';

import { openPaywall } from './usePremiumGate';

interface PremiumOnlyProps {
  reason: Exclude<PaywallReason, 'petLimit' | 'plans'>;
  children: ReactNode;
}

/** Replaces a premium screen's content on the free plan, as after a deep link or a lapse. */
export function PremiumOnly({ reason, children }: PremiumOnlyProps) {
  const { t } = useTranslation('billing');
  if (!useIsPremiumLocked()) return children;
  return (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      title={t('locked')}
      message={t(`reasons.${reason}`)}
      action={{ label: t('seePlans'), onPress: () => openPaywall(reason) }}
    />
  );
}
