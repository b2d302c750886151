import { expect, selectTool, sendChatText, test } from './support/fixtures';
import { addRecord, chooseFile, createDamagedPdf, readDocument } from './support/records';

const OCR_TIMEOUT = { timeout: 90_000 };
const CHICKEN_QUESTION = 'Can I feed her a chicken and rice kibble?';

test('acceptance 5: a food answer flags the allergy and opens the cited record', async ({
  page,
  owner,
}) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/records');
  await page.getByRole('button', { name: 'Add a record' }).click();
  await chooseFile(page, 'Choose from photos', await readDocument('allergy-panel.png'));
  await expect(page.getByText(/Allergy: .*chicken/)).toBeVisible(OCR_TIMEOUT);

  await page.getByRole('tab', { name: 'Chat' }).click();
  await sendChatText(page, CHICKEN_QUESTION);
  await expect(page.getByText(/tested positive.*chicken/).first()).toBeVisible();
  await page.getByRole('button', { name: /^Source \d: Allergy/ }).click();

  await expect(page.getByRole('button', { name: 'Ask about this record' })).toBeVisible();
  await expect(page.getByText('Chicken', { exact: true }).first()).toBeVisible();
});

test('acceptance 9: a 25 MB PDF is rejected with a size message', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  await page.goto('/records');
  await page.getByRole('button', { name: 'Add Record' }).click();
  await chooseFile(page, 'Choose a file', createDamagedPdf(25 * 2 ** 20));

  await expect(page.getByRole('dialog', { name: 'That file is too large' })).toContainText(
    'The limit is 20 MB.',
  );
  expect(await owner.callApi('GET', `/pets/${pet.id}/records`)).toMatchObject({ items: [] });
});

test('a document sent in chat is filed, and the assistant says what it read', async ({
  page,
  owner,
}) => {
  await owner.signIn();
  await owner.addPet({ name: 'Milo', species: 'cat' });
  await page.goto('/');
  await selectTool(page, 'Add Record');
  await chooseFile(page, 'Choose a file', await readDocument('chemistry.pdf'));

  await expect(page.getByText(/what I read.*Juniper Flats/)).toBeVisible(OCR_TIMEOUT);
});

test('the citation of a deleted record reads "Source removed"', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  const record = await addRecord(owner, pet.id, await readDocument('chemistry.pdf'));
  await page.goto(`/records/${record.id}`);
  await page.getByRole('button', { name: 'Ask about this record' }).click();
  await page.getByRole('button', { name: /^Source 1/ }).click();
  await page.getByRole('button', { name: 'Delete record' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Source removed')).toBeVisible();
});

test('a weight added on another device appears without a refresh', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  await page.goto('/pawfolio');
  await expect(page.getByText('Not yet weighed')).toBeVisible();
  await owner.callApi('POST', `/pets/${pet.id}/weights`, {
    data: { kg: 10, measuredOn: '2026-06-01' },
  });

  await expect(page.getByText('Weight · 22 lb')).toBeVisible();
});

test('a double tap enlarges the original', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  const record = await addRecord(owner, pet.id, await readDocument('invoice.pdf'));
  await page.goto(`/records/${record.id}`);
  await page.getByText('View original').click();
  const image = page.getByRole('img', { name: /^Page 1/ });
  await image.dblclick({ delay: 50 });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(900);
});
