import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/signIn';

test('acceptance 1: a new account is asked for its pet’s name', async ({ page, request }) => {
  await page.goto('/');

  await signInByEmail(page, request);

  await expect(page.getByText('What’s your pet’s name?')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ page, owner }) => {
  await owner.signIn();
  await owner.callApi('POST', '/auth/sign-out');

  await page.goto('/');

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
