import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { MediaRef, RecordResponse } from '@/network/generated';

import { expect, selectTool, test } from './support/fixtures';

const ALLERGY_PANEL_PATH = 'server/tests/documents/fixtures/allergy-panel.png';
const OCR_TIMEOUT_MS = 75_000;

/** Prints `html` in another tab and returns a picture of it. */
async function photographLabel(page: Page, html: string) {
  const labelPage = await page.context().newPage();
  await labelPage.setContent(`<body style="font: 20px sans-serif; padding: 24px">${html}</body>`);
  const buffer = await labelPage.locator('body').screenshot();
  await labelPage.close();
  return { name: 'label.png', mimeType: 'image/png', buffer };
}

test('a photographed label is corrected, checked and saved', async ({ page, owner }) => {
  test.slow();
  await owner.signIn('solo');
  await owner.addPet({ allergies: ['Dairy'] });
  const photo = await photographLabel(
    page,
    '<h3>Happy Hound</h3><p>Ingredients: Lamb, brown rice, dried whey, carrots, fish oil.</p>',
  );
  await page.goto('/');
  await selectTool(page, 'Nutrition');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles(photo);
  const ingredients = page.getByRole('textbox', { name: 'Ingredients' });
  await expect(ingredients).toHaveValue(/^Lamb, brown rice, dried whey/, {
    timeout: OCR_TIMEOUT_MS,
  });
  await ingredients.fill(`${await ingredients.inputValue()}, taurine`);
  await page.getByRole('textbox', { name: 'Food name' }).fill('Happy Hound');
  await page.getByRole('button', { name: 'Check this food' }).click();

  await expect(page.getByRole('heading', { name: 'Not right for Luna' })).toBeVisible();
  await expect(page.getByText('Happy Hound · 6 ingredients')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Happy Hound/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Pawfolio' }).click();
  await page.getByRole('button', { name: /Happy Hound.*Not right for Luna/ }).click();
  await expect(page.getByRole('heading', { name: 'Allergy conflicts' })).toBeVisible();
});

test('a conflict cites the allergy panel and opens it', async ({ page, owner }) => {
  test.slow();
  await owner.signIn('solo');
  const pet = await owner.addPet();
  const file = {
    name: 'panel.png',
    mimeType: 'image/png',
    buffer: readFileSync(ALLERGY_PANEL_PATH),
  };
  const media = await owner.callApi<MediaRef>('POST', '/media', { multipart: { file } });
  const record = await owner.callApi<RecordResponse>('POST', `/pets/${pet.id}/records`, {
    data: { mediaId: media.id },
  });
  await expect
    .poll(() => owner.callApi('GET', `/records/${record.id}`), { timeout: OCR_TIMEOUT_MS })
    .toMatchObject({ parseStatus: 'parsed' });
  await page.goto('/');
  await selectTool(page, 'Nutrition');

  await page.getByRole('textbox', { name: 'Ingredients' }).fill('Poultry by-product meal, rice');
  await page.getByRole('button', { name: 'Check this food' }).click();
  await expect(page.getByRole('heading', { name: 'Allergy conflicts' })).toBeVisible();
  await page.getByRole('button', { name: /Allergy panel/ }).click();

  await expect(page).toHaveURL(new RegExp(`/records/${record.id}`));
});
