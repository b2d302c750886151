import type { Page } from '@playwright/test';

import type { PetResponse, Subscription } from '@/network/generated';

import { expect, selectTool, test } from './support/fixtures';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('acceptance 6: Add Pet on Solo opens the paywall offering Family', async ({ page, owner }) => {
  await owner.signIn('solo');
  await owner.addPet();
  await page.goto('/');
  await selectTool(page, 'Add Pet');
  await expect(page.getByRole('radio', { name: /Family/ })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Get Family/ })).toBeEnabled();
});

test('acceptance 7: the 360° Check on the free plan opens the paywall', async ({ page, owner }) => {
  await owner.signIn('free');
  await owner.addPet();
  await page.goto('/');
  await selectTool(page, '360° Check');
  await expect(page.getByRole('heading', { name: 'Care from nose to tail' })).toBeVisible();
});

test('a trial returns to the tool that asked for it', async ({ page, owner }) => {
  await owner.signIn('free');
  await owner.addPet();
  await page.goto('/');
  await selectTool(page, '360° Check');
  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Luna · Step 1 of 6')).toBeVisible();
});

test('a purchase is stored on the server', async ({ page, owner }) => {
  await owner.signIn('solo');
  await owner.addPet();
  await page.goto('/paywall?reason=petLimit');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await pressButton(page, 'Get Family for $7.99');
  await expect(page.getByText('You’re on Family')).toBeVisible();
  const subscription = await owner.callApi<Subscription>('GET', '/subscription');
  expect(subscription).toMatchObject({ plan: 'family', planSource: 'monthly', willRenew: true });
});

test('a lapse is announced and locks the premium tools', async ({ page, owner }) => {
  await owner.signIn('solo');
  await owner.addPet();
  await page.goto('/subscription');
  await pressButton(page, 'Lapse now');
  await pressButton(page, 'Back');
  await expect(page.getByText(/Your plan ended .* Nothing was deleted/)).toBeVisible();
  await selectTool(page, '360° Check');
  await expect(page.getByRole('button', { name: /^Get Solo/ })).toBeVisible();
});

test('a downgrade archives the pets that were not chosen', async ({ page, owner }) => {
  await owner.signIn('family');
  await owner.addPet();
  await owner.addPet({ name: 'Milo', species: 'cat' });
  await page.goto('/subscription');
  await pressButton(page, 'Lapse now');
  await pressButton(page, 'Back');
  await pressButton(page, 'Choose a pet');
  await page.getByRole('radio', { name: /Milo/ }).click();
  await pressButton(page, 'Keep Milo active');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  const pets = await owner.callApi<PetResponse[]>('GET', '/pets');
  expect(Object.fromEntries(pets.map(({ name, status }) => [name, status]))).toEqual({
    Luna: 'archived',
    Milo: 'active',
  });
});
