import { apiUrl } from './support/environment';
import { createEmailAddress, expect, test } from './support/fixtures';

test('acceptance 1: a new account is asked for its pet’s name', async ({ page, request }) => {
  const email = createEmailAddress();
  await page.goto('/');

  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  const inbox = await request.get(`${apiUrl}/dev/emails`, { params: { recipient: email } });
  const [{ subject }] = await inbox.json();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(/\d{6}/.exec(subject)![0]);

  await expect(page.getByText('What’s your pet’s name?')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ page, owner }) => {
  await owner.signIn();
  await owner.callApi('POST', '/auth/sign-out');

  await page.goto('/');

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
