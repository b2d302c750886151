import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/screenshots';

test('paywall screens', async ({ page, owner }) => {
  await owner.signIn('free');
  await owner.addPet();
  await page.goto('/');
  await page.getByRole('button', { name: 'Tools' }).click();
  await inspectScreen(page, 'tools-locked');

  await page.getByRole('button', { name: '360° Check' }).click();
  await expect(page.getByRole('button', { name: 'Start 7-day free trial' })).toBeVisible();
  await inspectScreen(page, 'paywall');

  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await expect(page.getByText('You’re on Solo')).toBeVisible();
  await inspectScreen(page, 'paywall-granted');

  await page.goto('/subscription');
  await expect(page.getByText(/Free trial until/)).toBeVisible();
  await inspectScreen(page, 'subscription');

  await page.getByRole('radio', { name: 'Fail' }).click();
  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('button', { name: /^Get Solo/ }).click();
  await expect(page.getByText(/The store couldn’t finish/)).toBeVisible();
  await inspectScreen(page, 'paywall-failed');

  await page.evaluate(() => {
    previewControls.billing.purchase = async () => ({ status: 'cancelled' });
  });
  await page.getByRole('button', { name: /^Get Solo/ }).click();
  await expect(page.getByText(/Purchase canceled/)).toBeVisible();
  await inspectScreen(page, 'paywall-cancelled');

  await page.evaluate(() => {
    previewControls.billing.purchase = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: /^Get Solo/ }).click();
  await expect(page.getByRole('button', { name: 'Confirming…' })).toBeVisible();
  await inspectScreen(page, 'paywall-pending');
});

test('the free plan without a store', async ({ page, owner }) => {
  await owner.signIn('free');
  await owner.addPet();
  await page.goto('/subscription');
  await expect(page.getByText('With Premium')).toBeVisible();
  await inspectScreen(page, 'subscription-free');

  await page.evaluate(() => {
    previewControls.billing.getPlans = async () => [];
  });
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByText(/can’t be bought in this version/)).toBeVisible();
  await inspectScreen(page, 'paywall-no-store');
});

test('downgrade screens', async ({ page, owner }) => {
  await owner.signIn('family');
  await owner.addPet({ breed: 'Beagle', weightKg: 11.5 });
  await owner.addPet({ name: 'Sir Bartholomew Whiskerton the Third', species: 'cat' });
  await page.goto('/subscription');
  await page.getByRole('button', { name: 'Cancel with 2 days left' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(/Your Family plan ends on/)).toBeVisible();
  await inspectScreen(page, 'plan-ending');

  await page.goto('/subscription');
  await page.getByRole('button', { name: 'Lapse now' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Choose a pet' })).toBeVisible();
  await inspectScreen(page, 'plan-downgraded');

  await page.getByRole('button', { name: 'Choose a pet' }).click();
  await page.getByRole('radio', { name: /Bartholomew/ }).click();
  await inspectScreen(page, 'choose-pet');

  await page.getByRole('button', { name: /^Keep Sir/ }).click();
  await page.getByRole('button', { name: /switch pet/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name: /Luna/ }).click();
  await expect(page.getByText(/Luna is archived/)).toBeVisible();
  await inspectScreen(page, 'archived-chat');

  await page.getByRole('button', { name: 'Make Luna active' }).click();
  await expect(page.getByText(/Family covers them all/)).toBeVisible();
  await inspectScreen(page, 'paywall-pet-limit');
});
