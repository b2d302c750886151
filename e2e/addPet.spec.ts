import type { PetResponse } from '@/network/generated';

import { expect, sendChatText, test } from './support/fixtures';

test.beforeEach(async ({ page, owner }) => {
  await owner.signIn();
  await page.goto('/');
});

test('acceptance 2: a pet added by chat is saved with its weight', async ({ page, owner }) => {
  await sendChatText(page, 'Milo, cat, 3 years, 4.2 kg');
  await page.getByRole('button', { name: 'Save Milo' }).click();

  await expect(page.getByRole('button', { name: 'Milo, switch pet' })).toBeVisible();
  const [pet] = await owner.callApi<PetResponse[]>('GET', '/pets');
  expect(await owner.callApi('GET', `/pets/${pet!.id}/weights`)).toMatchObject({
    items: [{ kg: 4.2 }],
  });
});

test('an emergency before any pet exists shows the banner', async ({ page }) => {
  await sendChatText(page, 'my dog is having a seizure');

  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeInViewport();
  await expect(page.getByText('to a vet now')).toBeInViewport();
});
