import { apiClient } from '@/network/apiClient';
import type {
  AreaAnswers,
  HealthCheckCreation,
  HealthCheckDraftResponse,
  HealthCheckResponse,
  HealthCheckStep,
  PhotoQuality,
} from '@/network/generated';

export async function fetchDraftSteps(petId: string): Promise<HealthCheckStep[]> {
  const path = `/pets/${petId}/health-check-draft`;
  return (await apiClient.get<HealthCheckDraftResponse>(path)).data.steps;
}

export async function saveDraftStep(petId: string, { area, ...body }: AreaAnswers): Promise<void> {
  await apiClient.put(`/pets/${petId}/health-check-draft/${area}`, body);
}

export async function discardDraft(petId: string): Promise<void> {
  await apiClient.delete(`/pets/${petId}/health-check-draft`);
}

export async function finishHealthCheck(
  petId: string,
  body: HealthCheckCreation,
): Promise<HealthCheckResponse> {
  return (await apiClient.post<HealthCheckResponse>(`/pets/${petId}/health-checks`, body)).data;
}

export async function fetchHealthCheck(checkId: string): Promise<HealthCheckResponse> {
  return (await apiClient.get<HealthCheckResponse>(`/health-checks/${checkId}`)).data;
}

export async function deleteHealthCheck(checkId: string): Promise<void> {
  await apiClient.delete(`/health-checks/${checkId}`);
}

export async function fetchPhotoQuality(mediaId: string): Promise<PhotoQuality> {
  return (await apiClient.get<PhotoQuality>(`/media/${mediaId}/quality`)).data;
}
