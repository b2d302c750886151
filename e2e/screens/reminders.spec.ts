import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { startOfHour } from 'date-fns/startOfHour';

import type { BoosterProposal, ReminderCreation, ReminderResponse } from '@/network/generated';

import { apiUrl } from '../support/environment';
import { expect, sendChatText, test, type Owner } from '../support/fixtures';
import { setOnline, stallRequests } from '../support/network';
import { inspectScreen } from '../support/screenshots';

async function addReminders(owner: Owner, petId: string) {
  const hour = startOfHour(new Date());
  const addReminder = (fields: Omit<ReminderCreation, 'petId' | 'dueAt'>, dueAt: Date) =>
    owner.callApi<ReminderResponse>('POST', '/reminders', { data: { petId, dueAt, ...fields } });
  const category = 'medication';
  const dose = '3 drops in the left ear';
  await addReminder({ category, title: 'Ear drops', dose, repeat: 'daily' }, addHours(hour, -1));
  await addReminder({ category, title: 'Worming tablet', repeat: 'monthly' }, addDays(hour, 21));
  const { id } = await addReminder({ category, title: 'Joint supplement', repeat: 'daily' }, hour);
  await owner.callApi('POST', `/reminders/${id}/done`);
  const booster = {
    category: 'booster',
    title: 'Leptospirosis booster',
    repeat: 'yearly',
  } as const;
  await addReminder(booster, addDays(hour, 35));
  await addReminder({ category: 'checkup', title: 'Liver recheck' }, addDays(hour, 12));
}

test('reminder list and detail', async ({ page, owner }) => {
  await owner.signIn();
  const { id: petId } = await owner.addPet();
  await addReminders(owner, petId);
  const dueOn = format(addDays(new Date(), 52), 'yyyy-MM-dd');
  const proposals: BoosterProposal[] = [{ petId, recordId: petId, vaccineName: 'Rabies', dueOn }];
  await page.route(`${apiUrl}/booster-proposals`, (route) => route.fulfill({ json: proposals }));
  await page.goto('/reminders');
  await expect(page.getByText('Liver recheck')).toBeVisible();
  await inspectScreen(page, 'reminders');

  await page.getByRole('button', { name: /^Ear drops/ }).click();
  await inspectScreen(page, 'reminder-overdue');
  await page.getByRole('button', { name: 'Mark as given' }).click();
  await expect(page.getByText('Last given', { exact: true })).toBeVisible();
  await inspectScreen(page, 'reminder-given');
  await page.getByRole('button', { name: 'Mark as given' }).click();
  await inspectScreen(page, 'reminder-early');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Edit reminder' }).click();
  await expect(page.getByRole('button', { name: 'Save reminder' })).toBeInViewport({ ratio: 1 });
  await inspectScreen(page, 'reminder-edit');
});

test('reminders of several pets, offline', async ({ page, owner }) => {
  await owner.signIn('family');
  await owner.addPet();
  await addReminders(owner, (await owner.addPet({ name: 'Sir Pounce-a-Lot', species: 'cat' })).id);
  await page.goto('/reminders');
  await expect(page.getByText('Liver recheck')).toBeVisible();
  await setOnline(page, false);
  await page.getByRole('button', { name: 'Mark Ear drops done' }).click();
  await inspectScreen(page, 'reminders-all-offline');
});

test('an archived pet’s tabs', async ({ page, owner }) => {
  await owner.signIn();
  const { id: petId } = await owner.addPet();
  await addReminders(owner, petId);
  await owner.callApi('POST', `/pets/${petId}/archive`);
  await page.goto('/reminders');
  await expect(page.getByText('Liver recheck')).toBeVisible();
  await inspectScreen(page, 'reminders-archived');

  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText(/records can’t be added/)).toBeVisible();
  await inspectScreen(page, 'records-archived');

  await page.getByRole('tab', { name: 'Pawfolio' }).click();
  await expect(page.getByText('Not yet weighed')).toBeVisible();
  await inspectScreen(page, 'pawfolio-archived');
});

test('empty list and reminder form', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet({ name: 'Bartholomew' });
  await page.goto('/reminders');
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await inspectScreen(page, 'reminders-empty');

  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await inspectScreen(page, 'reminder-form');
  await page.getByRole('button', { name: 'Add another time' }).click();
  await page.getByRole('textbox', { name: 'Every' }).fill('0');
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await expect(page.getByText('Some details above need fixing')).toBeInViewport();
  await inspectScreen(page, 'reminder-form-errors');
});

test('a dose given on another device, with notifications off', async ({ page, request, owner }) => {
  await owner.signIn();
  const { id: petId } = await owner.addPet();
  const { id } = await owner.callApi<ReminderResponse>('POST', '/reminders', {
    data: { petId, category: 'medication', title: 'Ear drops', dueAt: new Date(), repeat: 'daily' },
  });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: /^Reminders, 1 due/ })).toBeVisible();
  await page.evaluate(() => {
    previewControls.push.permission = 'denied';
  });
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await expect(page.getByText(/Notifications are off/)).toBeVisible();
  await inspectScreen(page, 'reminders-notifications-off');

  await setOnline(page, false);
  const login = await request.post(`${apiUrl}/dev/login`, { data: { email: owner.email } });
  const headers = { Authorization: `Bearer ${(await login.json()).token}` };
  await owner.callApi('POST', `/reminders/${id}/done`, { headers });
  await page.getByRole('button', { name: 'Mark Ear drops done' }).click();
  await setOnline(page, true);
  await expect(page.getByText('Already taken care of')).toBeVisible();
  await inspectScreen(page, 'reminder-already-given');
});

test('refused and pending messages', async ({ page, owner }) => {
  await owner.signIn();
  const { id: petId } = await owner.addPet();
  await page.goto('/');
  await expect(page.getByText('How is Luna today?')).toBeVisible();
  await page.route(`${apiUrl}/pets/${petId}/messages`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await sendChatText(page, 'She skipped breakfast');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await setOnline(page, false);
  await sendChatText(page, 'And now she’s shivering');
  await inspectScreen(page, 'outbox');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await inspectScreen(page, 'outbox-sign-out');
});

test('a message whose attachment is uploading', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await stallRequests(page, /^\/media$/);
  await page.goto('/');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach a document' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await sendChatText(page, 'Is this normal?');
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await inspectScreen(page, 'outbox-uploading');
});
