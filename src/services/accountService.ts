import { apiClient } from '@/network/apiClient';
import type { UserResponse, UserUpdate } from '@/network/generated';

export async function fetchAccount(): Promise<UserResponse> {
  return (await apiClient.get<UserResponse>('/me')).data;
}

export async function updateAccount(body: UserUpdate): Promise<UserResponse> {
  return (await apiClient.patch<UserResponse>('/me', body)).data;
}

export async function requestAccountDeletion(): Promise<UserResponse> {
  return (await apiClient.post<UserResponse>('/account/deletion')).data;
}

export async function cancelAccountDeletion(): Promise<UserResponse> {
  return (await apiClient.delete<UserResponse>('/account/deletion')).data;
}
