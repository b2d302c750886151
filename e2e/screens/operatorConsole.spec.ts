import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import { expect, test } from '../support/fixtures';
import { signInOperator } from '../support/operatorConsole';
import { inspectScreen } from '../support/screenshots';

const VIEWPORTS = [
  { width: 320, height: 800 },
  { width: 1200, height: 800 },
];

test('operator console pages', async ({ page, owner }) => {
  async function inspectPage(name: string) {
    await inspectScreen(page, `console-${name}`, VIEWPORTS);
  }
  await owner.signIn();
  await signInOperator(page, 'incorrect password');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectPage('sign-in');

  await signInOperator(page);
  await page.getByRole('link', { name: 'Plans' }).click();
  await page.getByLabel('Account email').fill(owner.email);
  await page.getByRole('button', { name: 'Grant plan' }).click();
  await expect(page.getByRole('status')).toHaveText('The plan is granted.');
  await inspectPage('plans');

  await page.getByRole('link', { name: 'Deletions' }).click();
  const receivedOn = formatISO(subDays(new Date(), 5), { representation: 'date' });
  await page.getByLabel('Account email').fill(owner.email);
  await page.getByLabel('Date received').fill(receivedOn);
  await page.getByRole('button', { name: 'File request' }).click();
  const row = page.getByRole('row', { name: owner.email });
  await expect(row).toContainText('days left');
  await inspectPage('requests');

  await row.getByRole('link', { name: 'Purge now' }).click();
  await inspectPage('purge');
  const purgeUrl = page.url();
  await page.getByRole('button', { name: 'Purge account' }).click();
  await page.goto(purgeUrl);
  await inspectPage('problem');

  await page.getByRole('link', { name: 'Audit log' }).click();
  await inspectPage('audit');
});
