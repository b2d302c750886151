import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';

import type {
  BoosterAnswer,
  BoosterResult,
  CompletionResult,
  ReminderCompletion,
  ReminderCreation,
  ReminderFields,
  ReminderResponse,
} from '@/network/generated';

import { createId, requireItem, requireUser, type Handlers, type StandInRequest } from '../routing';
import { buildMessage } from './messages';
import { requirePet } from './pets';

const UPCOMING_OCCURRENCE_COUNT = 64;

/** The stand-in has no repeat rules: every repeating reminder recurs daily. */
function listUpcomingOccurrences({ dueAt, repeat = 'none' }: ReminderFields): string[] {
  const length = repeat === 'none' ? 1 : UPCOMING_OCCURRENCE_COUNT;
  return Array.from({ length }, (_, index) => addDays(dueAt, index))
    .filter((time) => isAfter(time, new Date()))
    .map((time) => time.toISOString());
}

export function buildReminder(
  fields: Partial<Omit<ReminderResponse, 'timeZone'>> & { petId: string },
): ReminderResponse {
  const id = createId();
  const reminder: ReminderResponse = {
    id,
    seriesId: id,
    category: 'medication',
    title: 'Ear drops',
    dose: null,
    dueAt: addDays(new Date(), 1).toISOString(),
    repeat: 'none',
    interval: 1,
    timesOfDay: ['08:00:00'],
    endsOn: null,
    timeZone: 'America/Chicago',
    status: 'pending',
    doneAt: null,
    isSkipped: false,
    lastGivenAt: null,
    upcomingOccurrences: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
  const defaultOccurrences = reminder.doneAt ? [] : listUpcomingOccurrences(reminder);
  return { ...reminder, upcomingOccurrences: fields.upcomingOccurrences ?? defaultOccurrences };
}

function listOwned<Item extends { petId: string }>(request: StandInRequest, items: Item[]) {
  const { id: userId } = requireUser(request);
  const pets = request.state.pets.filter(({ ownerId }) => ownerId === userId);
  return items.filter(({ petId }) => pets.some(({ id }) => id === petId));
}

function requireReminder(request: StandInRequest): ReminderResponse {
  return requireItem(listOwned(request, request.state.reminders), request.params.reminderId);
}

function findSuccessor({ state }: StandInRequest, { seriesId, dueAt }: ReminderResponse) {
  return state.reminders.find((item) => item.seriesId === seriesId && isAfter(item.dueAt, dueAt));
}

export const reminderHandlers: Handlers = {
  'GET /reminders': (request) =>
    listOwned(request, request.state.reminders).filter(
      ({ petId, status }) => status !== 'cleared' && petId === (request.params.petId ?? petId),
    ),

  'GET /reminders/:reminderId': requireReminder,

  'POST /reminders': ({ state, body }: StandInRequest<ReminderCreation>) => {
    const { addsChatCard, clientId, ...fields } = body;
    const id = createId();
    const reminder = buildReminder({ ...fields, id, seriesId: id });
    state.reminders.push(reminder);
    if (addsChatCard) {
      const card = { kind: 'reminder' as const, id: reminder.id, title: body.title, detail: null };
      state.messages.push(buildMessage({ petId: body.petId, card }));
    }
    return reminder;
  },

  'PUT /reminders/:reminderId': (request: StandInRequest<ReminderFields>) =>
    Object.assign(requireReminder(request), request.body, {
      upcomingOccurrences: listUpcomingOccurrences(request.body),
    }),

  'DELETE /reminders/:reminderId': (request) => {
    const reminder = requireReminder(request);
    request.state.reminders = request.state.reminders.filter((item) => item !== reminder);
  },

  'POST /reminders/:reminderId/done': (
    request: StandInRequest<ReminderCompletion>,
  ): CompletionResult => {
    const reminder = requireReminder(request);
    const doneAt = request.body.doneAt ?? new Date().toISOString();
    const wasDoneOnAnotherDevice = reminder.doneAt !== null && reminder.doneAt !== doneAt;
    if (!reminder.doneAt) {
      if (reminder.repeat !== 'none') {
        const { id, upcomingOccurrences, ...fields } = reminder;
        const dueAt = addDays(reminder.dueAt, 1).toISOString();
        request.state.reminders.push(buildReminder({ ...fields, dueAt, lastGivenAt: doneAt }));
      }
      Object.assign(reminder, request.body, { status: 'done', doneAt, upcomingOccurrences: [] });
    }
    const nextReminder = findSuccessor(request, reminder) ?? null;
    return { completedReminder: reminder, nextReminder, wasDoneOnAnotherDevice };
  },

  'POST /reminders/:reminderId/undo': (request) => {
    const reminder = requireReminder(request);
    const successor = findSuccessor(request, reminder);
    request.state.reminders = request.state.reminders.filter((item) => item !== successor);
    const upcomingOccurrences = listUpcomingOccurrences(reminder);
    return Object.assign(reminder, { status: 'pending', doneAt: null, upcomingOccurrences });
  },

  'GET /booster-proposals': (request) => listOwned(request, request.state.boosterProposals),

  'POST /pets/:petId/booster-answers': (request: StandInRequest<BoosterAnswer>): BoosterResult => {
    const { state, body } = request;
    state.boosterProposals = state.boosterProposals.filter(
      ({ vaccineName }) => vaccineName !== body.vaccineName,
    );
    if (!body.isAccepted) return { reminder: null };
    const title = `${body.vaccineName} booster`;
    const reminder = buildReminder({ petId: requirePet(request).id, category: 'booster', title });
    state.reminders.push(reminder);
    return { reminder };
  },

  'PUT /me/time-zone': (request) => void requireUser(request),
};
