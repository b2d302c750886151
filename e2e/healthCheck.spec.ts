import { expect, selectTool, test } from './support/fixtures';
import { addEarlierCheck, choosePhoto, completeStep } from './support/healthChecks';

test.beforeEach(({ owner }) => owner.signIn('solo'));

test('acceptance 12: a check shows the change per area since last month', async ({
  page,
  owner,
}) => {
  const pet = await owner.addPet();
  await addEarlierCheck(page, owner, pet.id, ['limping']);
  await page.goto('/');
  await selectTool(page, '360° Check');
  await completeStep(page);
  await completeStep(page);
  await choosePhoto(page);
  await completeStep(page, 'smell bad');
  await completeStep(page);
  await completeStep(page);
  await completeStep(page);

  await expect(page.getByRole('heading', { name: 'Up 1 point' })).toBeVisible();
  await expect(page.getByLabel('Ears: 7 of 10, Down 3 points')).toBeVisible();
  await expect(page.getByLabel('Limbs and paws: 10 of 10, Up 4 points')).toBeVisible();
  await expect(page.getByLabel('Eyes: 10 of 10, No change')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ears, / })).toHaveCount(2);
});

test('a check resumes after leaving it', async ({ page, owner }) => {
  await owner.addPet();
  await page.goto('/');
  await selectTool(page, '360° Check');
  await completeStep(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await selectTool(page, '360° Check');
  await expect(page.getByText('Luna · Step 2 of 6')).toBeVisible();
});

test('pale gums are an emergency at once', async ({ page, owner }) => {
  await owner.addPet();
  await page.goto('/health-check');
  await page.getByRole('radio', { name: /^Yes: Are the gums pale/ }).click();
  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeVisible();
});

test('a dark photo prompts a retake', async ({ page, owner }) => {
  await owner.addPet();
  await page.goto('/health-check');
  await choosePhoto(page, 8);
  await expect(page.getByText(/That photo looks too dark/)).toBeVisible();
});

test('the camera adds a photo to the step', async ({ page, owner }) => {
  await owner.addPet();
  await page.goto('/health-check');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Take the photo' }).click();
  await expect(page.getByText('Photo added')).toBeVisible();
});
