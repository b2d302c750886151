import type { Billing } from '../billing';

/** The billing of a build without a store. The free trial needs no store: the server grants it. */
export const storelessBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => null,
  currentEntitlement: async () => null,
};
