import { expect, test } from '../support/fixtures';
import { chooseFile, readDocument } from '../support/records';
import { inspectScreen } from '../support/screenshots';

test('a record photographed page by page', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  await page.goto('/records');
  await page.getByRole('button', { name: 'Add Record' }).click();
  await chooseFile(page, 'Take a photo', await readDocument('handwritten-card.jpg'));
  await expect(page.getByText('Page 1', { exact: true })).toBeVisible();
  await inspectScreen(page, 'record-pages-first');

  await page.getByRole('button', { name: 'Remove page 1' }).click();
  await inspectScreen(page, 'record-pages-empty');

  await chooseFile(page, 'Take a photo', await readDocument('handwritten-card.jpg'));
  await chooseFile(page, 'Take another page', await readDocument('allergy-panel.png'));
  await expect(page.getByText('Page 2', { exact: true })).toBeVisible();
  await inspectScreen(page, 'record-pages');

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Save as one record' }).click();
  await expect(page.getByText(/2 pages wasn’t uploaded/)).toBeVisible();
  await inspectScreen(page, 'record-pages-upload-failed');

  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: /Vaccination record/ }).click({ timeout: 90_000 });
  // The vaccine card is the first page, and the allergy is on the second.
  await expect(page.getByText('Chicken', { exact: true })).toBeVisible();
  expect(await owner.callApi('GET', `/pets/${pet.id}/records`)).toHaveProperty('items.length', 1);
  await expect(page.getByText(/· 2 pages/)).toBeVisible();
  await inspectScreen(page, 'record-pages-detail');

  await page.getByText('View original').click();
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toBeVisible();
  await inspectScreen(page, 'record-pages-original');
});
