import { apiClient } from '@/network/apiClient';
import type {
  PetCreation,
  PetDraftRequest,
  PetDraftResponse,
  PetResponse,
  PetUpdate,
} from '@/network/generated';

export async function fetchPets(): Promise<PetResponse[]> {
  return (await apiClient.get<PetResponse[]>('/pets')).data;
}

export async function createPet(body: PetCreation): Promise<PetResponse> {
  return (await apiClient.post<PetResponse>('/pets', body)).data;
}

export async function updatePet(petId: string, body: PetUpdate): Promise<PetResponse> {
  return (await apiClient.patch<PetResponse>(`/pets/${petId}`, body)).data;
}

export async function archivePet(petId: string): Promise<PetResponse> {
  return (await apiClient.post<PetResponse>(`/pets/${petId}/archive`)).data;
}

export async function restorePet(petId: string): Promise<PetResponse> {
  return (await apiClient.post<PetResponse>(`/pets/${petId}/restore`)).data;
}

export async function deletePet(petId: string): Promise<void> {
  await apiClient.delete(`/pets/${petId}`);
}

export async function updatePetDraft(body: PetDraftRequest): Promise<PetDraftResponse> {
  return (await apiClient.post<PetDraftResponse>('/pet-drafts', body)).data;
}
