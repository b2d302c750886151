import type { QueryClient } from '@tanstack/react-query';

import type { ReminderResponse } from '@/network/generated';

import { queryKeys } from './queryKeys';

/** Applies a confirmed change at once, so that notifications follow even if the refetch fails. */
export function updateReminderList(
  queryClient: QueryClient,
  petId: string,
  update: (reminders: ReminderResponse[]) => ReminderResponse[],
): void {
  queryClient.setQueryData<ReminderResponse[]>(
    queryKeys.reminderList(),
    (reminders) => reminders && update(reminders),
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.reminders() });
  void queryClient.invalidateQueries({ queryKey: queryKeys.timeline(petId) });
}

/** Stores `reminder` and its `successor` in place of their series' open occurrence. */
export function storeReminder(
  queryClient: QueryClient,
  reminder: ReminderResponse,
  successor: ReminderResponse | null = null,
): void {
  const saved = successor ? [reminder, successor] : [reminder];
  const isReplaced = ({ id, seriesId, doneAt }: ReminderResponse) =>
    saved.some((item) => item.id === id) || (seriesId === reminder.seriesId && !doneAt);
  updateReminderList(queryClient, reminder.petId, (reminders) => [
    ...reminders.filter((item) => !isReplaced(item)),
    ...saved,
  ]);
}
