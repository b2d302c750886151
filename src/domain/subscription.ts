import { i18n } from '@/i18n';
import type { Subscription } from '@/network/generated';
import type { BillingPeriod, PaidPlan, PlanOffer } from '@/platform/billing';

import { formatShortDate } from './dates';

export const PAID_PLANS: PaidPlan[] = ['solo', 'family'];
export const BILLING_PERIODS: BillingPeriod[] = ['monthly', 'yearly', 'lifetime'];

const PAYWALL_REASONS = [
  'healthCheck',
  'liveCheck',
  'nutrition',
  'history',
  'petLimit',
  'plans',
] as const;

/** What the owner tried to use. `plans` is a plain visit. */
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export function parsePaywallReason(text: string | undefined): PaywallReason {
  return PAYWALL_REASONS.find((reason) => reason === text) ?? 'plans';
}

/** Whether `subscription` covers what the paywall opened for. */
export function coversReason(subscription: Subscription, reason: PaywallReason): boolean {
  return reason === 'petLimit' ? subscription.activePetLimit === null : subscription.isPremium;
}

export interface PlanSelection {
  plan: PaidPlan;
  period: BillingPeriod;
}

export function findOffer(offers: PlanOffer[], { plan, period }: PlanSelection) {
  return offers.find((offer) => offer.plan === plan && offer.period === period);
}

export type CheckoutKind = 'startTrial' | 'switchTrial' | 'purchase' | 'current' | 'unavailable';

/** What the paywall's main button does for `selection`. A lifetime purchase has no trial. */
export function getCheckoutKind(
  subscription: Subscription,
  selection: PlanSelection,
  offer: PlanOffer | undefined,
): CheckoutKind {
  const isSamePlan = subscription.plan === selection.plan;
  if (selection.period !== 'lifetime') {
    if (!subscription.trialUsed) return 'startTrial';
    if (subscription.isTrial && subscription.isPremium && !isSamePlan) return 'switchTrial';
  }
  const isPeriodCovered = ['lifetime', selection.period].includes(subscription.planSource);
  if (isSamePlan && isPeriodCovered) return 'current';
  return offer ? 'purchase' : 'unavailable';
}

/** "Renews on Jan 17", "Free trial until Jan 17", and so on. */
export function formatPlanStatus(subscription: Subscription): string {
  const { isPremium, isTrial, willRenew, expiresAt, lapsedPlan } = subscription;
  const t = i18n.getFixedT(null, 'billing', 'status');
  if (!isPremium && !lapsedPlan) return t('free');
  if (!expiresAt) return t('lifetime');
  const date = formatShortDate(expiresAt);
  if (!isPremium) return t(isTrial ? 'trialEnded' : 'ended', { date });
  if (isTrial) return t('trial', { date });
  return t(willRenew ? 'renews' : 'ends', { date });
}
