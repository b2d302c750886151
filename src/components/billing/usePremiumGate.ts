import { router } from 'expo-router';

import type { PaywallReason } from '@/domain/subscription';
import { useActivePets } from '@/hooks/usePets';
import { useIsPremiumLocked, useSubscription } from '@/hooks/useSubscription';
import { setPendingAction } from '@/stores/paywallStore';

/** `onGranted` runs after the paywall has closed, if the new plan covers `reason`. */
export function openPaywall(reason: PaywallReason, onGranted?: () => void): void {
  setPendingAction(onGranted);
  router.push({ pathname: '/paywall', params: { reason } });
}

/**
 * Returns a function that runs `action` now if the plan covers `reason`, and otherwise after the
 * owner has upgraded. `petLimit` stands for one more active pet.
 */
export function usePremiumGate(): (reason: PaywallReason, action: () => void) => void {
  const isPremiumLocked = useIsPremiumLocked();
  const petLimit = useSubscription().data?.activePetLimit ?? Infinity;
  const isAtPetLimit = useActivePets().length >= petLimit;
  return (reason, action) => {
    if (reason === 'petLimit' ? isAtPetLimit : isPremiumLocked) openPaywall(reason, action);
    else action();
  };
}
