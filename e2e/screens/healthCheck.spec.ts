import { expect, test } from '../support/fixtures';
import { addEarlierCheck, choosePhoto, completeStep } from '../support/healthChecks';
import { setOnline } from '../support/network';
import { inspectScreen } from '../support/screenshots';

test('steps and results of a dog’s check', async ({ page, owner }) => {
  await owner.signIn('solo');
  const pet = await owner.addPet({ sex: 'female' });
  await addEarlierCheck(page, owner, pet.id, ['tartar', 'earOdor', 'itching', 'brokenNail']);
  await page.goto('/health-check');
  await expect(page.getByText('Luna · Step 1 of 6')).toBeVisible();
  await inspectScreen(page, 'check-step');

  await completeStep(page);
  await completeStep(page);
  await choosePhoto(page, 8);
  await page.getByRole('button', { name: 'Use it anyway' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'check-retake');

  await choosePhoto(page);
  await page.getByRole('radio', { name: /^Yes: Is an ear red/ }).click();
  await page.getByRole('button', { name: 'No to the rest' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'check-questions');

  await completeStep(page, 'scratching');
  await completeStep(page);
  await completeStep(page);
  await completeStep(page);
  await expect(page.getByRole('heading', { name: 'Up 4 points' })).toBeVisible();
  await inspectScreen(page, 'check-result');

  await page.getByRole('button', { name: 'Delete this check' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'check-photos');

  await page.goto('/');
  await expect(page.getByText('Luna scored 54 of 60.')).toBeVisible();
  await inspectScreen(page, 'check-chat');
});

test('camera and red flag of a cat’s check', async ({ page, owner }) => {
  await owner.signIn('solo');
  await owner.addPet({ name: 'Milo', species: 'cat', sex: 'male' });
  await page.goto('/health-check');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  await inspectScreen(page, 'check-camera');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: /^Yes: Are the gums pale/ }).click();
  await inspectScreen(page, 'check-red-flag');

  await page.getByRole('button', { name: 'Back' }).click();
  await inspectScreen(page, 'check-step-red-flag');
});

test('error, offline and first-check states', async ({ page, owner }) => {
  await owner.signIn('solo');
  await owner.addPet();
  await page.route('**/health-check-draft', (route) => route.abort(), { times: 3 });
  await page.goto('/health-check');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await inspectScreen(page, 'check-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await completeStep(page);
  await setOnline(page, false);
  for (let index = 0; index < 4; index += 1) await completeStep(page);
  await page.getByRole('button', { name: 'No to all' }).click();
  await inspectScreen(page, 'check-offline');

  await setOnline(page, true);
  await page.getByRole('button', { name: 'See results' }).click();
  await expect(page.getByRole('heading', { name: 'First check' })).toBeVisible();
  await inspectScreen(page, 'check-first');
});

test('locked check', async ({ page, owner }) => {
  await owner.signIn('free');
  await owner.addPet();
  await page.goto('/health-check');
  await expect(page.getByText('Part of Premium')).toBeVisible();
  await inspectScreen(page, 'check-locked');
});
