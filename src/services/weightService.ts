import { apiClient } from '@/network/apiClient';
import type { WeightCreation, WeightInput, WeightPage, WeightResponse } from '@/network/generated';

const MAX_PAGE_SIZE = 100;

/** Returns the latest weights, newest first. */
export async function fetchRecentWeights(petId: string): Promise<WeightResponse[]> {
  const params = { limit: MAX_PAGE_SIZE };
  return (await apiClient.get<WeightPage>(`/pets/${petId}/weights`, { params })).data.items;
}

export async function addWeight(petId: string, body: WeightCreation): Promise<void> {
  await apiClient.post(`/pets/${petId}/weights`, body);
}

export async function updateWeight(weightId: string, body: WeightInput): Promise<void> {
  await apiClient.put(`/weights/${weightId}`, body);
}

export async function deleteWeight(weightId: string): Promise<void> {
  await apiClient.delete(`/weights/${weightId}`);
}
