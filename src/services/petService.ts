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

export async function updatePetDraft(body: PetDraftRequest): Promise<PetDraftResponse> {
  return (await apiClient.post<PetDraftResponse>('/pet-drafts', body)).data;
}
