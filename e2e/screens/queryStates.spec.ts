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
