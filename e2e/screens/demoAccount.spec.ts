import { expect, Owner, test } from '../support/fixtures';
import { inspectScreen } from '../support/screenshots';

// Every run shares the account of server/dev/demo.py, so this test only reads it.
test('an account with a year of history', async ({ page, request }) => {
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const openRow = (name: RegExp) => page.getByRole('button', { name }).first().click();
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  await new Owner(page, request, 'demo@example.com').signIn('family');
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Source 1/ }).last()).toBeAttached();
  await inspectScreen(page, 'demo-chat');

  await openTab('Pawfolio');
  await expect(page.getByRole('button', { name: /^360° Check/ }).first()).toBeVisible();
  await inspectScreen(page, 'demo-pawfolio');

  await openRow(/^360° Check/);
  await expect(page.getByRole('heading', { name: /^Up \d+ point/ })).toBeVisible();
  await inspectScreen(page, 'demo-check');
  await goBack();

  await openRow(/Vet soon/);
  await expect(page.getByText('What you reported')).toBeVisible();
  await inspectScreen(page, 'demo-symptom');
  await goBack();

  await openTab('Records');
  await expect(page.getByRole('button', { name: /^Visit notes/ })).toBeVisible();
  await inspectScreen(page, 'demo-records');

  await openRow(/1 value high/);
  await expect(page.getByText('View original')).toBeVisible();
  await inspectScreen(page, 'demo-lab');
  await goBack();

  await openTab('Reminders');
  await expect(page.getByRole('button', { name: /^Liver recheck/ })).toBeVisible();
  await inspectScreen(page, 'demo-reminders');
});
