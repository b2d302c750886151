import AsyncStorage from '@react-native-async-storage/async-storage';
import { add } from 'date-fns/add';
import { create } from 'zustand';

import type { Billing, BillingPeriod, Entitlement, PaidPlan, PlanOffer } from '@/platform/billing';
import { useSessionStore } from '@/stores/sessionStore';

/** The receipt format that server/dev/receipts.py accepts. */
export interface FakePurchase {
  plan: PaidPlan;
  period: BillingPeriod;
  state: 'active' | 'cancelled' | 'lapsed';
  expiresAt: string | null;
}

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail';

export const useFakeStore = create<{ outcome: PurchaseOutcome }>(() => ({ outcome: 'succeed' }));

const OFFERS: PlanOffer[] = [
  { plan: 'solo', period: 'monthly', price: '$4.99' },
  { plan: 'solo', period: 'yearly', price: '$39.99' },
  { plan: 'solo', period: 'lifetime', price: '$99.99' },
  { plan: 'family', period: 'monthly', price: '$7.99' },
  { plan: 'family', period: 'yearly', price: '$59.99' },
  { plan: 'family', period: 'lifetime', price: '$149.99' },
];

const PERIOD_LENGTHS = { monthly: { months: 1 }, yearly: { years: 1 } };

// Each account has its own purchase, which outlasts a sign-out as a store's would.
function getStorageKey(): string {
  return `fakePurchase:${useSessionStore.getState().session?.userId}`;
}

export async function savePurchase(purchase: FakePurchase): Promise<Entitlement> {
  const receipt = JSON.stringify(purchase);
  await AsyncStorage.setItem(getStorageKey(), receipt);
  return { receipt };
}

async function loadEntitlement(): Promise<Entitlement | null> {
  const receipt = await AsyncStorage.getItem(getStorageKey());
  return receipt ? { receipt } : null;
}

/** A store with fixed plans that grants a purchase at once. */
export const fakeBilling: Billing = {
  getPlans: async () => OFFERS,

  async purchase(plan, period) {
    const { outcome } = useFakeStore.getState();
    if (outcome === 'fail') throw new Error('The fake store declined the payment');
    if (outcome === 'cancel') return { status: 'cancelled' };
    const expiresAt =
      period === 'lifetime' ? null : add(new Date(), PERIOD_LENGTHS[period]).toISOString();
    const entitlement = await savePurchase({ plan, period, state: 'active', expiresAt });
    return { status: 'purchased', entitlement };
  },

  restore: loadEntitlement,
  currentEntitlement: loadEntitlement,
};
