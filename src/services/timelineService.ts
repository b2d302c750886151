import { apiClient } from '@/network/apiClient';
import type { SymptomResponse, TimelineKind, TimelinePage } from '@/network/generated';

export async function fetchTimeline(
  petId: string,
  kinds: readonly TimelineKind[],
  cursor: string | null,
): Promise<TimelinePage> {
  const response = await apiClient.get<TimelinePage>(`/pets/${petId}/timeline`, {
    params: { kind: kinds, cursor },
    // Repeats the parameter ("kind=a&kind=b") instead of adding brackets.
    paramsSerializer: { indexes: null },
  });
  return response.data;
}

export async function fetchSymptom(symptomId: string): Promise<SymptomResponse> {
  return (await apiClient.get<SymptomResponse>(`/symptoms/${symptomId}`)).data;
}
