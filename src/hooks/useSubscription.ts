import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { PlanSelection } from '@/domain/subscription';
import type { PetResponse, Subscription } from '@/network/generated';
import type { Billing, Entitlement } from '@/platform/billing';
import { usePlatformServices } from '@/platform/PlatformServices';
import { queryKeys } from '@/query/queryKeys';
import {
  chooseActivePet,
  fetchSubscription,
  redeemEntitlement,
  startTrial,
} from '@/services/subscriptionService';
import { selectPet } from '@/stores/selectedPetStore';

export function useSubscription() {
  return useQuery({ queryKey: queryKeys.subscription(), queryFn: fetchSubscription });
}

/** True once the plan is known to be free. Until then, the server alone enforces the plan. */
export function useIsPremiumLocked(): boolean {
  return useSubscription().data?.isPremium === false;
}

/** False for an archived pet, and for every pet until one is chosen after a downgrade. */
export function useIsPetWritable(pet: PetResponse | undefined): boolean {
  const needsChoice = useSubscription().data?.needsActivePetChoice;
  return pet?.status === 'active' && !needsChoice;
}

export function usePlanOffers() {
  const { billing } = usePlatformServices();
  return useQuery({
    queryKey: queryKeys.planOffers(),
    queryFn: () => billing.getPlans(),
    meta: { isPersisted: false },
  });
}

/** The plan decides which pets are active and how much history every other query returns. */
function storeSubscription(queryClient: QueryClient, subscription: Subscription): Promise<void> {
  queryClient.setQueryData(queryKeys.subscription(), subscription);
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [resource] }) => resource !== 'store' && resource !== 'pets',
  });
  return queryClient.invalidateQueries({ queryKey: queryKeys.pets() });
}

export type CheckoutRequest =
  ({ type: 'trial' | 'purchase' } & PlanSelection) | { type: 'restore' };

export type CheckoutResult =
  | { status: 'granted'; subscription: Subscription }
  | { status: 'cancelled' | 'unavailable' | 'nothingToRestore' };

async function grantEntitlement(entitlement: Entitlement): Promise<CheckoutResult> {
  const subscription = await redeemEntitlement(entitlement);
  return subscription.isPremium
    ? { status: 'granted', subscription }
    : { status: 'nothingToRestore' };
}

async function runCheckout(billing: Billing, request: CheckoutRequest): Promise<CheckoutResult> {
  if (request.type === 'restore') {
    const entitlement = await billing.restore();
    return entitlement ? grantEntitlement(entitlement) : { status: 'nothingToRestore' };
  }
  if (request.type === 'trial') {
    return { status: 'granted', subscription: await startTrial(request.plan) };
  }
  const result = await billing.purchase(request.plan, request.period);
  return result.status === 'purchased' ? grantEntitlement(result.entitlement) : result;
}

/** Starts a trial, buys a plan or restores a purchase. */
export function useCheckout() {
  const { billing } = usePlatformServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: CheckoutRequest) => runCheckout(billing, request),
    onSuccess: async (result) => {
      if (result.status === 'granted') await storeSubscription(queryClient, result.subscription);
    },
  });
}

export type Checkout = ReturnType<typeof useCheckout>;

/**
 * Sends the store's current receipt to the server at launch and on returning to the app. This
 * delivers renewals, cancellations, and a purchase whose confirmation was interrupted.
 */
export function useEntitlementSync(): void {
  const { billing } = usePlatformServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: queryKeys.entitlement(),
    queryFn: async () => {
      const entitlement = await billing.currentEntitlement();
      if (entitlement) await storeSubscription(queryClient, await redeemEntitlement(entitlement));
      return entitlement;
    },
    meta: { isPersisted: false },
  });
}

export function useChooseActivePet() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: chooseActivePet,
    onSuccess: (subscription, petId) => {
      selectPet(petId);
      return storeSubscription(queryClient, subscription);
    },
  });
}
