import { addDays } from 'date-fns/addDays';

import type {
  ActivePetChoice,
  ReceiptSubmission,
  Subscription,
  TrialRequest,
} from '@/network/generated';

import type { FakePurchase } from '../../billing/fakeBilling';
import { requireUser, type Handlers, type StandInRequest } from '../routing';

const TRIAL_DAYS = 7;

function listActivePets(request: StandInRequest) {
  const { id } = requireUser(request);
  return request.state.pets.filter((pet) => pet.ownerId === id && pet.status === 'active');
}

function buildSubscription(request: StandInRequest): Subscription {
  const { plan, planSource, trialUsed } = requireUser(request);
  return {
    plan,
    planSource,
    trialUsed,
    trialDays: TRIAL_DAYS,
    isPremium: plan !== 'free',
    activePetLimit: plan === 'family' ? null : 1,
    isTrial: false,
    expiresAt: null,
    willRenew: false,
    isEndingSoon: false,
    lapsedPlan: null,
    needsActivePetChoice: plan !== 'family' && listActivePets(request).length > 1,
    ...request.state.subscription,
  };
}

export const subscriptionHandlers: Handlers = {
  'GET /subscription': buildSubscription,

  'POST /subscription/trial': (request: StandInRequest<TrialRequest>) => {
    Object.assign(requireUser(request), { plan: request.body.plan, trialUsed: true });
    const expiresAt = addDays(new Date(), TRIAL_DAYS).toISOString();
    request.state.subscription = { isTrial: true, expiresAt };
    return buildSubscription(request);
  },

  'POST /subscription/receipts': (request: StandInRequest<ReceiptSubmission>) => {
    const { plan, period, state, expiresAt } = JSON.parse(request.body.receipt) as FakePurchase;
    const hasLapsed = state === 'lapsed';
    Object.assign(requireUser(request), {
      plan: hasLapsed ? 'free' : plan,
      planSource: hasLapsed ? 'none' : period,
      trialUsed: true,
    });
    request.state.subscription = {
      expiresAt,
      willRenew: state === 'active' && expiresAt !== null,
      lapsedPlan: hasLapsed ? plan : null,
    };
    return buildSubscription(request);
  },

  'POST /subscription/active-pet': (request: StandInRequest<ActivePetChoice>) => {
    for (const pet of listActivePets(request).filter(({ id }) => id !== request.body.petId)) {
      Object.assign(pet, { status: 'archived', archiveReason: 'downgrade' });
    }
    return buildSubscription(request);
  },
};
