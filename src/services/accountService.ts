import { apiClient } from '@/network/apiClient';
import type { UserResponse } from '@/network/generated';

export async function fetchAccount(): Promise<UserResponse> {
  return (await apiClient.get<UserResponse>('/me')).data;
}
