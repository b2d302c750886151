import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { ReminderCreation, ReminderResponse } from '@/network/generated';

import { apiUrl } from './support/environment';
import { expect, selectTool, test, type Owner } from './support/fixtures';
import { setOnline } from './support/network';

test.use({ timezoneId: 'UTC' });

async function addMonthlyReminder(owner: Owner, dueAt: Date) {
  await owner.signIn();
  const { id: petId } = await owner.addPet();
  const data: ReminderCreation = {
    petId,
    category: 'medication',
    title: 'Worming tablet',
    dueAt: dueAt.toISOString(),
    repeat: 'monthly',
    timeZone: 'UTC',
  };
  return owner.callApi<ReminderResponse>('POST', '/reminders', { data });
}

const listReminders = (owner: Owner) => owner.callApi<ReminderResponse[]>('GET', '/reminders');
const getMarkButton = (page: Page) =>
  page.getByRole('button', { name: 'Mark Worming tablet done' });

test('acceptance 8: a done reminder clears after 24 hours and next month’s exists', async ({
  page,
  owner,
}) => {
  // The app marks it 25 hours ago by its own clock, and the server takes that time from it.
  const dueAt = startOfMinute(addHours(new Date(), -25));
  const reminder = await addMonthlyReminder(owner, dueAt);
  await page.clock.setSystemTime(dueAt);
  await page.goto('/reminders');
  await expect(getMarkButton(page)).toBeVisible();
  await setOnline(page, false);
  await getMarkButton(page).click();
  await expect(page.getByText(/^Given today/)).toBeVisible();

  await page.clock.setSystemTime(new Date());
  await page.reload();
  await setOnline(page, true);

  await expect(page.getByRole('button', { name: /^Worming tablet.*monthly/ })).toBeVisible();
  await expect(page.getByText(/^Given /)).toBeHidden();
  const [next, ...others] = await listReminders(owner);
  expect(others).toEqual([]);
  expect(format(next!.dueAt, 'yyyy-MM')).toBe(format(addMonths(dueAt, 1), 'yyyy-MM'));
  expect(await owner.callApi('GET', `/reminders/${reminder.id}`)).toMatchObject({
    status: 'cleared',
  });
  await page.getByRole('tab', { name: 'Pawfolio' }).click();
  await page.getByRole('button', { name: /^Worming tablet.*Given/ }).click();
  await expect(page.getByRole('button', { name: 'Mark as given' })).toBeVisible();
});

test('a done reminder stays listed and can be undone', async ({ page, owner }) => {
  await addMonthlyReminder(owner, new Date());
  await page.goto('/reminders');
  await getMarkButton(page).dblclick();
  await expect.poll(() => listReminders(owner)).toHaveLength(2);
  await expect(page.getByText(/^Given today.*next/)).toBeVisible();

  await page.getByRole('button', { name: 'Undo Worming tablet' }).click();

  await expect(getMarkButton(page)).toBeVisible();
  expect(await listReminders(owner)).toMatchObject([{ status: 'pending' }]);
});

test('a second device is told that the dose was given', async ({ page, owner, request }) => {
  const { id } = await addMonthlyReminder(owner, new Date());
  await page.goto('/reminders');
  await expect(getMarkButton(page)).toBeVisible();
  await setOnline(page, false);
  const login = await request.post(`${apiUrl}/dev/login`, {
    data: { email: owner.email, plan: 'free' },
  });
  const headers = { Authorization: `Bearer ${(await login.json()).token}` };
  await owner.callApi('POST', `/reminders/${id}/done`, { headers });

  await getMarkButton(page).click();
  await setOnline(page, true);

  await expect(page.getByText(/was already given today at .* on another device/)).toBeVisible();
  expect(await listReminders(owner)).toHaveLength(2);
});

test('two doses marked offline both reach the server', async ({ page, owner }) => {
  await addMonthlyReminder(owner, new Date());
  await page.goto('/reminders');
  await page.getByRole('button', { name: /^Worming tablet/ }).click();
  await setOnline(page, false);
  await page.getByRole('button', { name: 'Mark as given' }).click();
  await page.getByRole('button', { name: 'Skip this dose' }).click();
  await page.getByRole('button', { name: 'Mark it anyway' }).click();

  await setOnline(page, true);

  await expect
    .poll(() => listReminders(owner))
    .toMatchObject([{ status: 'done' }, { isSkipped: true }, { status: 'pending' }]);
});

test('"Add Reminder" saves a twice-daily medication and leaves a card', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/');

  await selectTool(page, 'Add Reminder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ear drops');
  await page.getByRole('textbox', { name: 'Dose' }).fill('2 drops');
  await page.getByRole('button', { name: 'Add another time' }).click();
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await page.getByRole('button', { name: /^Ear drops/ }).click();

  await expect(page.getByText(/^Daily at .*, /)).toBeVisible();
  const [reminder] = await listReminders(owner);
  expect(reminder).toMatchObject({ dose: '2 drops', repeat: 'daily' });
  expect(Date.parse(reminder!.dueAt)).toBeGreaterThan(Date.now() - 60_000);
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a 9:00 reminder stays at 9:00', async ({ page, owner }) => {
    await addMonthlyReminder(owner, new Date('2090-01-31T09:00Z'));

    await page.goto('/reminders');

    await expect(page.getByText('Jan 31, 2090, 9:00 AM · monthly')).toBeVisible();
  });
});
