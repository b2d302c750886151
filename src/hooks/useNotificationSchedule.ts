import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';

import { planNotifications } from '@/domain/notificationPlan';
import { usePlatformServices } from '@/platform/PlatformServices';
import type { Push, ScheduledReminder } from '@/platform/push';
import { useSessionStore } from '@/stores/sessionStore';

import { useNotificationPermission } from './useNotificationPermission';
import { usePets } from './usePets';
import { useReminders } from './useReminders';

let pendingUpdates = Promise.resolve();

function logSchedulingError(error: unknown): void {
  console.warn('Notifications were not updated', error);
}

/** Runs updates one at a time, so that an older one cannot undo a newer one. */
function queueUpdate(update: () => Promise<void>): void {
  pendingUpdates = pendingUpdates.then(update).catch(logSchedulingError);
}

/** Cancels only obsolete notifications, so that an interrupted update loses none of the others. */
async function replaceSchedule(push: Push, notifications: ScheduledReminder[]): Promise<void> {
  const plannedIds = new Set(notifications.map(({ id }) => id));
  const obsoleteIds = (await push.listScheduledIds()).filter((id) => !plannedIds.has(id));
  await Promise.all(obsoleteIds.map((id) => push.cancel(id)));
  await Promise.all(notifications.map((item) => push.schedule(item).catch(logSchedulingError)));
}

/** Keeps the scheduled notifications equal to the reminders, and refills them on foreground. */
export function useNotificationSchedule(): void {
  const { push } = usePlatformServices();
  const { permission } = useNotificationPermission();
  const { data: reminders } = useReminders();
  const { data: pets } = usePets();
  const isRestoring = useIsRestoring();
  const isSignedIn = useSessionStore((state) => state.session !== null);

  useEffect(() => {
    if (!isSignedIn || isRestoring || permission !== 'granted') return;

    // With no reminders cached, this removes what an expired session of another account left.
    const updateSchedule = () =>
      queueUpdate(() =>
        replaceSchedule(push, planNotifications(reminders ?? [], pets ?? [], new Date())),
      );
    updateSchedule();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) updateSchedule();
    });
  }, [push, permission, reminders, pets, isRestoring, isSignedIn]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ session, hasExpired }) => {
        // An expired token must not silence a pet's medication.
        if (!session && !hasExpired) queueUpdate(() => push.cancelAll());
      }),
    [push],
  );
}
