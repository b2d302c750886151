import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import type { ReminderResponse } from '@/network/generated';

import { TestApp } from './TestApp';
import { FakePush } from '../../dev/FakePush';
import { buildReminder } from '../../dev/standInServer/handlers/reminders';

export const DONE_ROUTE = 'POST /reminders/:reminderId/done';
export const MARK_LABEL = 'Mark Ear drops done';

export const getTimeInHours = (hourCount: number) => addHours(new Date(), hourCount).toISOString();

/** A signed-in app with the dog Luna and permission to notify. */
export function createReminderApp() {
  const push = new FakePush();
  push.permission = 'granted';
  const app = new TestApp({ push });
  app.signIn({ plan: 'family' });
  const pet = app.addPet();

  /** Adds, by default, Luna's daily "Ear drops", overdue by one hour. */
  function addReminder(fields: Partial<ReminderResponse> = {}): ReminderResponse {
    const defaults = { petId: pet.id, repeat: 'daily' as const, dueAt: getTimeInHours(-1) };
    const reminder = buildReminder({ ...defaults, ...fields });
    app.server.state.reminders.push(reminder);
    return reminder;
  }

  return { app, pet, push, addReminder };
}

/** Opens the Reminders tab with the default reminder. */
export async function launchWithReminder() {
  const context = createReminderApp();
  const reminder = context.addReminder();
  await context.app.launch('/reminders');
  await screen.findByText('Ear drops');
  return { ...context, reminder };
}
