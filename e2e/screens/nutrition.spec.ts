import { expect, selectTool, test } from '../support/fixtures';
import { inspectScreen } from '../support/screenshots';

const LABEL =
  'Lamb, brown rice, chicken meal, poultry by-product meal, natural flavor, fish oil (preserved ' +
  'with mixed tocopherols), minerals (zinc sulfate, ferrous sulfate), vitamins (biotin, niacin)';

test('nutrition screens', async ({ page, owner }) => {
  await owner.signIn('solo');
  await owner.addPet({ allergies: ['Chicken'], weightKg: 11.5 });
  await page.goto('/');
  await selectTool(page, 'Nutrition');
  await expect(page.getByRole('heading', { name: 'Is this food right for Luna?' })).toBeVisible();
  await inspectScreen(page, 'nutrition-form');

  await page.getByRole('button', { name: 'Earlier checks' }).click();
  await expect(page.getByText('No foods checked yet')).toBeVisible();
  await inspectScreen(page, 'nutrition-history-empty');
  await page.getByRole('button', { name: 'Check a food' }).click();

  await page.getByRole('textbox', { name: 'Ingredients' }).fill(LABEL);
  await page.getByRole('textbox', { name: 'Food name' }).fill('Lamb and rice dry food');
  await page.getByRole('button', { name: 'Check this food' }).click();
  await expect(page.getByRole('heading', { name: 'Not right for Luna' })).toBeVisible();
  await inspectScreen(page, 'nutrition-conflict');

  await page.getByRole('button', { name: 'Check another food' }).click();
  await page.getByRole('textbox', { name: 'Ingredients' }).fill('Peanut butter (peanuts, xylitol)');
  await page.getByRole('button', { name: 'Check this food' }).click();
  await expect(page.getByRole('heading', { name: 'Not safe for Luna' })).toBeVisible();
  await inspectScreen(page, 'nutrition-toxic');

  await page.getByRole('button', { name: 'Check another food' }).click();
  await page.getByRole('textbox', { name: 'Ingredients' }).fill('Salmon, potato, biotin');
  await page.getByRole('button', { name: 'Check this food' }).click();
  await page.getByRole('button', { name: /^Vitamins and minerals/ }).click();
  await page.getByRole('button', { name: 'Delete this check' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'nutrition-suitable');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Food check.*3 good/ })).toBeVisible();
  await inspectScreen(page, 'nutrition-chat');

  await page.goto('/nutrition/history');
  await expect(page.getByRole('button', { name: /^Lamb and rice dry food/ })).toBeVisible();
  await inspectScreen(page, 'nutrition-history');
});
