import { apiClient } from '@/network/apiClient';
import type {
  BoosterAnswer,
  BoosterProposal,
  BoosterResult,
  CompletionResult,
  ReminderCompletion,
  ReminderCreation,
  ReminderFields,
  ReminderResponse,
} from '@/network/generated';

/** Without `petId`, lists the reminders that notify, for all pets. */
export async function fetchReminders(petId?: string): Promise<ReminderResponse[]> {
  return (await apiClient.get<ReminderResponse[]>('/reminders', { params: { petId } })).data;
}

export async function fetchReminder(id: string): Promise<ReminderResponse> {
  return (await apiClient.get<ReminderResponse>(`/reminders/${id}`)).data;
}

export async function createReminder(body: ReminderCreation): Promise<ReminderResponse> {
  return (await apiClient.post<ReminderResponse>('/reminders', body)).data;
}

export async function updateReminder(id: string, body: ReminderFields): Promise<ReminderResponse> {
  return (await apiClient.put<ReminderResponse>(`/reminders/${id}`, body)).data;
}

export async function deleteReminder(id: string): Promise<void> {
  await apiClient.delete(`/reminders/${id}`);
}

export async function completeReminder(
  id: string,
  body: ReminderCompletion,
): Promise<CompletionResult> {
  return (await apiClient.post<CompletionResult>(`/reminders/${id}/done`, body)).data;
}

export async function undoCompletion(id: string): Promise<ReminderResponse> {
  return (await apiClient.post<ReminderResponse>(`/reminders/${id}/undo`)).data;
}

export async function fetchBoosterProposals(): Promise<BoosterProposal[]> {
  return (await apiClient.get<BoosterProposal[]>('/booster-proposals')).data;
}

export async function answerBoosterProposal(
  petId: string,
  body: BoosterAnswer,
): Promise<BoosterResult> {
  return (await apiClient.post<BoosterResult>(`/pets/${petId}/booster-answers`, body)).data;
}

export async function updateTimeZone(timeZone: string): Promise<void> {
  await apiClient.put('/me/time-zone', { timeZone });
}
