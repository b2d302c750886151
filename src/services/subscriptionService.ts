import { apiClient } from '@/network/apiClient';
import type { Subscription } from '@/network/generated';
import type { Entitlement, PaidPlan } from '@/platform/billing';

export async function fetchSubscription(): Promise<Subscription> {
  return (await apiClient.get<Subscription>('/subscription')).data;
}

export async function startTrial(plan: PaidPlan): Promise<Subscription> {
  return (await apiClient.post<Subscription>('/subscription/trial', { plan })).data;
}

export async function redeemEntitlement({ receipt }: Entitlement): Promise<Subscription> {
  return (await apiClient.post<Subscription>('/subscription/receipts', { receipt })).data;
}

export async function chooseActivePet(petId: string): Promise<Subscription> {
  return (await apiClient.post<Subscription>('/subscription/active-pet', { petId })).data;
}
