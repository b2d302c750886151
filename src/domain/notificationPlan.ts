import { i18n } from '@/i18n';
import type { PetResponse } from '@/network/generated';
import type { ScheduledReminder } from '@/platform/push';

import { parseDate } from './dates';
import type { Reminder } from './reminders';

/** iOS drops scheduled notifications beyond this count. */
const MAX_NOTIFICATION_COUNT = 64;
/** Reserved for each reminder's next occurrence, so that frequent doses cannot fill the limit. */
const RESERVED_COUNT = MAX_NOTIFICATION_COUNT / 2;

const t = i18n.getFixedT(null, 'reminders');

interface Occurrence {
  reminder: Reminder;
  dueAt: Date;
}

const compareDueTimes = (a: Occurrence, b: Occurrence) => +a.dueAt - +b.dueAt;

function buildNotification(
  { reminder, dueAt }: Occurrence,
  petName: string | undefined,
  isLastScheduled: boolean,
): ScheduledReminder {
  const { seriesId, category, title, dose } = reminder;
  const body = dose ? t('dose', { dose }) : t(`notifications.body.${category}`);
  return {
    id: `${seriesId}:${dueAt.toISOString()}`,
    seriesId,
    title: petName ? t('notifications.title', { name: petName, title }) : title,
    body: isLastScheduled ? `${body}\n${t('notifications.last')}` : body,
    dueAt,
  };
}

/**
 * Chooses the notifications to have scheduled, earliest first. Where a series goes on beyond
 * them, its last notification asks the owner to open the app.
 */
export function planNotifications(
  reminders: Reminder[],
  pets: PetResponse[],
  now: Date,
): ScheduledReminder[] {
  const occurrenceLists = reminders.map((reminder) =>
    reminder.upcomingOccurrences
      .map((time) => ({ reminder, dueAt: parseDate(time) }))
      .filter(({ dueAt }) => dueAt > now),
  );
  const nextOccurrences = occurrenceLists.flatMap((list) => list.slice(0, 1)).sort(compareDueTimes);
  const byPriority = new Set([
    ...nextOccurrences.slice(0, RESERVED_COUNT),
    ...occurrenceLists.flat().sort(compareDueTimes),
  ]);
  const chosen = [...byPriority].slice(0, MAX_NOTIFICATION_COUNT).sort(compareDueTimes);

  return chosen.map((occurrence, index) => {
    const { reminder, dueAt } = occurrence;
    const times = reminder.upcomingOccurrences;
    // The server lists at most 64 occurrences, so a full list has more after it.
    const hasLaterOccurrences =
      times.length === MAX_NOTIFICATION_COUNT || times.some((time) => parseDate(time) > dueAt);
    const isLastChosen = !chosen.slice(index + 1).some((later) => later.reminder === reminder);
    const petName = pets.find(({ id }) => id === reminder.petId)?.name;
    return buildNotification(occurrence, petName, isLastChosen && hasLaterOccurrences);
  });
}
