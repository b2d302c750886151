import { apiClient } from '@/network/apiClient';
import type {
  LabelReading,
  NutritionScanCreation,
  NutritionScanPage,
  NutritionScanResponse,
} from '@/network/generated';

// Longer than the server's 60-second limit on OCR.
const LABEL_READING_TIMEOUT_MS = 75_000;

export async function readLabel(mediaId: string): Promise<LabelReading> {
  const config = { timeout: LABEL_READING_TIMEOUT_MS };
  return (await apiClient.post<LabelReading>('/label-readings', { mediaId }, config)).data;
}

export async function createNutritionScan(
  petId: string,
  body: NutritionScanCreation,
): Promise<NutritionScanResponse> {
  return (await apiClient.post<NutritionScanResponse>(`/pets/${petId}/nutrition-scans`, body)).data;
}

export async function fetchNutritionScans(
  petId: string,
  cursor: string | null,
): Promise<NutritionScanPage> {
  const config = { params: { cursor } };
  return (await apiClient.get<NutritionScanPage>(`/pets/${petId}/nutrition-scans`, config)).data;
}

export async function fetchNutritionScan(scanId: string): Promise<NutritionScanResponse> {
  return (await apiClient.get<NutritionScanResponse>(`/nutrition-scans/${scanId}`)).data;
}

export async function deleteNutritionScan(scanId: string): Promise<void> {
  await apiClient.delete(`/nutrition-scans/${scanId}`);
}
