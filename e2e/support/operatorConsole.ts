import type { Page } from '@playwright/test';

import { apiUrl } from './environment';

/** Submits the sign-in form, by default with the test login of server/dev/operators.py. */
export async function signInOperator(page: Page, password = 'pawlantern-dev'): Promise<void> {
  await page.goto(`${apiUrl}/operator`);
  await page.getByLabel('Username').fill('operator');
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
