import { apiClient } from '@/network/apiClient';
import type {
  DocumentType,
  ProfileOfferAnswer,
  RecordPage,
  RecordResponse,
  RecordUpdate,
} from '@/network/generated';

interface RecordListParams {
  type: DocumentType | null;
  search: string;
  cursor: string | null;
}

export async function fetchRecords(petId: string, params: RecordListParams): Promise<RecordPage> {
  return (await apiClient.get<RecordPage>(`/pets/${petId}/records`, { params })).data;
}

export async function fetchRecord(recordId: string): Promise<RecordResponse> {
  return (await apiClient.get<RecordResponse>(`/records/${recordId}`)).data;
}

export async function createRecord(petId: string, mediaIds: string[]): Promise<RecordResponse> {
  const [mediaId, ...additionalMediaIds] = mediaIds;
  const body = { mediaId, additionalMediaIds };
  return (await apiClient.post<RecordResponse>(`/pets/${petId}/records`, body)).data;
}

export async function updateRecord(recordId: string, body: RecordUpdate): Promise<RecordResponse> {
  return (await apiClient.patch<RecordResponse>(`/records/${recordId}`, body)).data;
}

export async function retryParsing(recordId: string): Promise<RecordResponse> {
  return (await apiClient.post<RecordResponse>(`/records/${recordId}/parse`)).data;
}

export async function answerProfileOffer(
  recordId: string,
  body: ProfileOfferAnswer,
): Promise<RecordResponse> {
  return (await apiClient.post<RecordResponse>(`/records/${recordId}/profile-offer`, body)).data;
}

export async function deleteRecord(recordId: string): Promise<void> {
  await apiClient.delete(`/records/${recordId}`);
}
