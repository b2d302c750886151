import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { failRequests, setOnline, stallRequests } from '../support/network';
import { inspectScreen } from '../support/screenshots';

const TABS = ['Chat', 'Pawfolio', 'Records', 'Reminders', 'Settings'];
const TAB_DATA_PATHS = /\/(messages|timeline|weights|records|reminders|me)$/;

test.beforeEach(async ({ owner }) => {
  await owner.signIn();
  await owner.addPet({ name: 'Sir Bartholomew Whiskerton the Third', species: 'cat' });
});

test('each tab while loading, and offline with nothing saved', async ({ page }) => {
  await stallRequests(page, TAB_DATA_PATHS);
  await page.goto('/');
  for (const tab of TABS) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await inspectScreen(page, `${tab.toLowerCase()}-loading`);
  }

  await setOnline(page, false);
  await page.goto('/records');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await inspectScreen(page, 'records-offline');
});

test('each tab after a failure', async ({ page }) => {
  await failRequests(page, TAB_DATA_PATHS);
  await page.goto('/');
  for (const tab of TABS) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
    await inspectScreen(page, `${tab.toLowerCase()}-error`);
  }

  await page.goto('/no-such-page');
  await expect(page.getByText('This page doesn’t exist')).toBeVisible();
  await inspectScreen(page, 'not-found');
});

test('a detail screen while loading, and of a deleted record', async ({ page }) => {
  await page.goto(`/records/${randomUUID()}`);
  await expect(page.getByRole('button', { name: /^(Go back|Try again)$/ })).toBeVisible();
  await inspectScreen(page, 'record-missing');

  await stallRequests(page, /^\/records\//);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspectScreen(page, 'record-loading');
});

test('a form whose save fails', async ({ page }) => {
  await page.goto('/weight');
  await page.getByRole('textbox', { name: /weight$/ }).fill('9.3');
  await failRequests(page, /\/weights$/);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await inspectScreen(page, 'weight-form-failed');
});
