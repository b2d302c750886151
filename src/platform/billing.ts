import type { Plan, PlanSource } from '@/network/generated';

export type PaidPlan = Exclude<Plan, 'free'>;
export type BillingPeriod = Exclude<PlanSource, 'none'>;

export interface PlanOffer {
  plan: PaidPlan;
  period: BillingPeriod;
  /** Formatted by the store, in the owner's currency. */
  price: string;
}

/** The store's proof of a purchase. It grants nothing until the server has verified it. */
export interface Entitlement {
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

/** The phone's store. A method rejects when the store fails. */
export interface Billing {
  /** Empty when nothing can be bought. */
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: PaidPlan, period: BillingPeriod): Promise<PurchaseResult>;
  /** Looks for an earlier purchase, and may ask the owner to sign in to the store. */
  restore(): Promise<Entitlement | null>;
  /** The latest state of the owner's purchase, without any prompt. */
  currentEntitlement(): Promise<Entitlement | null>;
}
