import type { APIRequestContext, Page } from '@playwright/test';

import { apiUrl } from './environment';
import { createEmailAddress, expect } from './fixtures';

/** Signs in from Welcome, by default to a new account, with the code that the dev inbox receives. */
export async function signInByEmail(
  page: Page,
  request: APIRequestContext,
  email = createEmailAddress(),
): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  const inbox = await request.get(`${apiUrl}/dev/emails`, { params: { recipient: email } });
  const emails: { subject: string }[] = await inbox.json();
  const { subject } = emails.find((item) => /\d{6}/.test(item.subject))!;
  await page.getByRole('textbox', { name: '6-digit code' }).fill(/\d{6}/.exec(subject)![0]);
}
