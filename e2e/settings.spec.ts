import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { PetResponse, UserResponse } from '@/network/generated';

import { apiUrl } from './support/environment';
import { expect, sendChatText, test } from './support/fixtures';
import { signInOperator } from './support/operatorConsole';
import { addRecord, readDocument } from './support/records';
import { signInByEmail } from './support/signIn';

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function deleteAccount(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete it' }).click();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
}

const dumpLocalStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 11: a deleted pet’s timeline, records and reminders are gone', async ({
  page,
  owner,
}) => {
  await owner.signIn('family');
  const pet = await owner.addPet({ weightKg: 11.5 });
  await owner.addPet({ name: 'Milo', species: 'cat' });
  const record = await addRecord(owner, pet.id, await readDocument('chemistry.pdf'));
  await owner.callApi('POST', '/reminders', {
    data: { petId: pet.id, category: 'medication', title: 'Ear drops', dueAt: new Date() },
  });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await page.goto('/records');
  await expect(page.getByText(record.title)).toBeVisible();
  await openTab('Reminders');
  await expect(page.getByText('Ear drops')).toBeVisible();

  await openTab('Settings');
  await page.getByRole('button', { name: /^Luna Dog/ }).click();
  await page.getByRole('button', { name: 'Delete Luna' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await openTab('Pawfolio');
  await expect(page.getByText('Milo’s story starts here')).toBeVisible();
  await openTab('Records');
  await expect(page.getByText('No records yet')).toBeVisible();
  await openTab('Reminders');
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await expect.poll(() => dumpLocalStorage(page)).not.toContain(pet.id);
  await expect(owner.callApi('GET', `/records/${record.id}`)).rejects.toThrow('404');
});

test('an operator purges a deleted account', async ({ page, owner, request }) => {
  await owner.signIn();
  await owner.addPet();

  await deleteAccount(page);
  await expect.poll(() => dumpLocalStorage(page)).not.toMatch(new RegExp(`Luna|${owner.email}`));
  const inbox = await request.get(`${apiUrl}/dev/emails`, { params: { recipient: owner.email } });
  expect(await inbox.text()).toContain('Your Pawlantern account will be deleted');

  await signInOperator(page);
  const row = page.getByRole('row', { name: owner.email });
  await row.getByRole('link', { name: 'Purge now' }).click();
  await page.getByRole('button', { name: 'Purge account' }).click();

  await expect(page.getByRole('status')).toHaveText('The account has been purged.');
  await expect(row).toHaveCount(0);
  await owner.signIn();
  expect(await owner.callApi<PetResponse[]>('GET', '/pets')).toEqual([]);
});

test('signing in before the purge can keep the account', async ({ page, owner, request }) => {
  await owner.signIn();
  await owner.addPet();
  await deleteAccount(page);

  await signInByEmail(page, request, owner.email);
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByText('Your account won’t be deleted')).toBeVisible();
  await owner.signIn();
  expect((await owner.callApi<UserResponse>('GET', '/me')).purgeAt).toBeNull();
});

test('the export is a ZIP with the account’s data and original files', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  const labReport = await readDocument('chemistry.pdf');
  await addRecord(owner, pet.id, labReport);
  await page.goto('/settings');

  const { name, content } = await downloadFile(page, 'Export your data');

  expect(name).toMatch(/^pawlantern-[\d-]+\.zip$/);
  // A ZIP holds its entry names, and the uploads, without compression.
  expect(content.includes('records.json')).toBe(true);
  expect(content.includes(labReport.buffer)).toBe(true);
});

test('a triage result shares a PDF summary', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/');
  await sendChatText(page, 'my dog is having a seizure');

  const { name, content } = await downloadFile(page, 'Summary for the vet');

  expect(name).toMatch(/^Luna vet summary [\d-]+\.pdf$/);
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
});
