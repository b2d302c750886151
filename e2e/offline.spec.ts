import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MessagePage } from '@/network/generated';

import { apiUrl } from './support/environment';
import { expect, sendChatText, test, type Owner } from './support/fixtures';
import { setOnline } from './support/network';
import { signInByEmail } from './support/signIn';

const PAST_TIME = '2025-01-01T09:00:00Z';
const EMERGENCY_TEXT = 'she is having a seizure';
const EMERGENCY_ANSWER = 'Take Luna to a vet now';

async function openChat(page: Page, owner: Owner) {
  await owner.signIn();
  const pet = await owner.addPet();
  await page.goto('/');
  await expect(page.getByText('How is Luna today?')).toBeVisible();
  return pet;
}

async function listRoles(owner: Owner, petId: string) {
  const { items } = await owner.callApi<MessagePage>('GET', `/pets/${petId}/messages`);
  return items.map(({ role }) => role);
}

test('acceptance 10: an offline message is pending, then answered', async ({ page, owner }) => {
  await openChat(page, owner);
  await page.context().setOffline(true);

  await sendChatText(page, EMERGENCY_TEXT);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(page.getByText('This hasn’t been read yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText(EMERGENCY_ANSWER)).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
});

test('send offline, restart, reconnect: one message, one answer', async ({ page, owner }) => {
  const pet = await openChat(page, owner);
  await setOnline(page, false);
  await sendChatText(page, EMERGENCY_TEXT);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await setOnline(page, true);

  await expect(page.getByText(EMERGENCY_ANSWER)).toHaveCount(1);
  expect(await listRoles(owner, pet.id)).toEqual(['assistant', 'user']);
});

test('a restart in mid-request leaves one message and one answer', async ({ page, owner }) => {
  const pet = await openChat(page, owner);
  const messagesUrl = `${apiUrl}/pets/${pet.id}/messages`;
  // The server handles the request, and the app never gets the response.
  await page.route(messagesUrl, (route) =>
    route.request().method() === 'POST' ? route.fetch() : route.abort(),
  );
  await sendChatText(page, EMERGENCY_TEXT);
  await expect.poll(() => listRoles(owner, pet.id)).toHaveLength(2);
  await page.goto('/blank.html');
  await page.unroute(messagesUrl);

  const repeatedSend = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url() === messagesUrl,
  );
  await page.goto('/');
  await repeatedSend;

  await expect(page.getByText(EMERGENCY_ANSWER)).toHaveCount(1);
  expect(await listRoles(owner, pet.id)).toEqual(['assistant', 'user']);
});

test('a photo sent offline arrives after a restart', async ({ page, owner }) => {
  const pet = await openChat(page, owner);
  await setOnline(page, false);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach a document' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await sendChatText(page, EMERGENCY_TEXT);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await page.reload();
  await setOnline(page, true);

  await expect(page.getByText(EMERGENCY_ANSWER)).toBeVisible();
  const { items } = await owner.callApi<MessagePage>('GET', `/pets/${pet.id}/messages`);
  expect(items.flatMap(({ attachments }) => attachments)).toHaveLength(1);
});

test('a cold start with no network opens chat, timeline and reminders', async ({ page, owner }) => {
  await owner.signIn();
  const { id: petId } = await owner.addPet({ weightKg: 10 });
  const message = { id: randomUUID(), text: 'Thanks for the help' };
  await owner.callApi('POST', `/pets/${petId}/messages`, { data: message });
  const reminder = { petId, category: 'checkup', title: 'Liver recheck', dueAt: PAST_TIME };
  await owner.callApi('POST', '/reminders', { data: reminder });
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByText(message.text)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('entries');

  await setOnline(page, false);
  await page.reload();

  await expect(page.getByText(message.text)).toBeVisible();
  await page.getByRole('tab', { name: 'Pawfolio' }).click();
  await expect(page.getByRole('button', { name: /22(\.0)? lb/ }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await expect(page.getByRole('button', { name: 'Mark Liver recheck done' })).toBeVisible();
});

test('sign in as another user: nothing of the first shows', async ({ page, owner, request }) => {
  const { id: petId } = await openChat(page, owner);
  const reminder = { petId, category: 'checkup', title: 'Liver recheck', dueAt: PAST_TIME };
  await owner.callApi('POST', '/reminders', { data: reminder });
  await expect(page.getByRole('tab', { name: 'Reminders, 1 due' })).toBeVisible();
  await setOnline(page, false);
  await sendChatText(page, 'A private note');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByText('1 message hasn’t been sent yet.')).toBeVisible();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await setOnline(page, true);

  await signInByEmail(page, request);

  await expect(page.getByText('What’s your pet’s name?')).toBeVisible();
  const firstOwnerData = /Luna|Liver recheck|A private note/;
  await expect(page.getByText(firstOwnerData)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(firstOwnerData);
  expect(await listRoles(owner, petId)).toEqual([]);
});
