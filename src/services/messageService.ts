import { apiClient } from '@/network/apiClient';
import type { CheckIn, MessageCreation, MessageExchange, MessagePage } from '@/network/generated';

// The server's answer times out after 30 s. This leaves time for its error to arrive.
const ANSWER_TIMEOUT_MS = 33_000;

export async function fetchMessages(
  petId: string,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<MessagePage> {
  const config = { params: { cursor }, signal };
  return (await apiClient.get<MessagePage>(`/pets/${petId}/messages`, config)).data;
}

export async function postMessage(petId: string, body: MessageCreation): Promise<MessageExchange> {
  const config = { timeout: ANSWER_TIMEOUT_MS };
  return (await apiClient.post<MessageExchange>(`/pets/${petId}/messages`, body, config)).data;
}

export async function requestCheckIn(petId: string): Promise<CheckIn> {
  return (await apiClient.post<CheckIn>(`/pets/${petId}/check-in`)).data;
}
