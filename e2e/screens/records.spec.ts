import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { apiUrl } from '../support/environment';
import { expect, sendChatText, test } from '../support/fixtures';
import { setOnline, stallRequests } from '../support/network';
import { addRecord, chooseFile, createDamagedPdf, readDocument } from '../support/records';
import { inspectScreen } from '../support/screenshots';

test.use({ locale: 'en-CA' });

test('record list screens', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  await page.goto('/records');
  await expect(page.getByText('No records yet')).toBeVisible();
  await inspectScreen(page, 'records-empty');

  await page.getByRole('button', { name: 'Add Record' }).click();
  await inspectScreen(page, 'records-add');
  await chooseFile(page, 'Choose a file', createDamagedPdf(25 * 2 ** 20));
  await inspectScreen(page, 'records-too-large');
  await page.getByRole('button', { name: 'OK' }).click();

  for (const name of ['chemistry.pdf', 'invoice.pdf', 'vaccination-history.pdf']) {
    await addRecord(owner, pet.id, await readDocument(name));
  }
  const damagedRecord = await addRecord(owner, pet.id, createDamagedPdf(1000));
  await stallRequests(page, /^\/media$/);
  await page.getByRole('button', { name: 'Add Record' }).click();
  await chooseFile(page, 'Choose a file', await readDocument('invoice.pdf'));
  await inspectScreen(page, 'records');

  await page.getByRole('textbox', { name: 'Search records' }).fill('ultrasound');
  await page.getByRole('button', { name: /^Cancel upload/ }).click();
  await expect(page.getByText('No matching records')).toBeVisible();
  await inspectScreen(page, 'records-no-match');

  await page.getByRole('button', { name: 'Show all records' }).click();
  await page.getByRole('button', { name: /Couldn’t be read/ }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await inspectScreen(page, 'record-failed');

  // The worker finishes too quickly for a real record to stay pending.
  const pendingRecord = { ...damagedRecord, parseStatus: 'pending', parseFailure: null };
  await page.route(`${apiUrl}/records/**`, (route) => route.fulfill({ json: pendingRecord }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Reading this record…')).toBeVisible();
  await inspectScreen(page, 'record-pending');
});

test('lab record screens', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet({ name: 'Milo', species: 'cat' });
  const report = await readDocument('chemistry.pdf');
  const earlierRecord = await addRecord(owner, pet.id, report);
  const items = earlierRecord.extracted.items.map((item) => ({ ...item, value: '1.9' }));
  await owner.callApi('PATCH', `/records/${earlierRecord.id}`, {
    data: { recordDate: '2025-11-03', items },
  });
  const record = await addRecord(owner, pet.id, report);
  await page.goto(`/records/${record.id}`);
  await expect(page.getByText('View original')).toBeVisible();
  await inspectScreen(page, 'record-lab-offer');

  await page.getByRole('button', { name: 'No thanks' }).click();
  await inspectScreen(page, 'record-lab');

  await page.getByRole('button', { name: /^Creatinine/ }).click();
  await inspectScreen(page, 'lab-result');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByText('View original').click();
  await expect(page.getByRole('img', { name: /^Page 1/ })).toBeVisible();
  await inspectScreen(page, 'original');
});

test('invoice and vaccine record screens', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  const invoice = await addRecord(owner, pet.id, await readDocument('invoice.pdf'));
  await page.goto(`/records/${invoice.id}`);
  await page.getByText('Sum of these charges').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'record-invoice');

  const card = await addRecord(owner, pet.id, await readDocument('vaccination-history.pdf'));
  const vaccines = [
    { name: 'Rabies', givenOn: '2025-07-15', dueOn: '2090-07-15' },
    { name: 'Leptospirosis', givenOn: '2024-07-21', dueOn: '2025-07-21' },
    { name: 'Rabies', givenOn: '2022-07-15', dueOn: '2025-07-15' },
  ];
  await owner.callApi('PATCH', `/records/${card.id}`, { data: { vaccines } });
  await page.goto(`/records/${card.id}`);
  await expect(page.getByText('Was due Jul 21, 2025')).toBeVisible();
  await inspectScreen(page, 'record-vaccines');
});

test('record form screens', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet({ name: 'Milo', species: 'cat' });
  const record = await addRecord(owner, pet.id, await readDocument('chemistry.pdf'));
  const [firstItem, ...otherItems] = record.extracted.items.slice(0, 3);
  await owner.callApi('PATCH', `/records/${record.id}`, {
    data: { items: [{ ...firstItem, reviewReason: 'decimal_point_restored' }, ...otherItems] },
  });
  await page.goto(`/records/${record.id}`);
  await expect(page.getByRole('button', { name: 'Check now' })).toBeVisible();
  await inspectScreen(page, 'record-review');

  await page.getByRole('button', { name: 'Check now' }).click();
  await inspectScreen(page, 'record-form');
  await page.getByRole('textbox', { name: 'Normal to' }).fill('1');
  await page.getByRole('button', { name: 'Save' }).click();
  await inspectScreen(page, 'record-form-rows');
});

test('chat attachment screens', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/');
  await chooseFile(page, 'Attach a document', await readDocument('invoice.pdf'));
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await chooseFile(page, 'Choose from photos', await readDocument('allergy-panel.png'));
  await expect(page.getByRole('button', { name: 'Remove photo.jpg' })).toBeVisible();
  await inspectScreen(page, 'composer-attachments');

  await sendChatText(page, 'From today’s visit');
  await expect(page.getByText(/tested positive/)).toBeAttached({ timeout: 90_000 });
  await inspectScreen(page, 'record-replies');
  await page.getByRole('button', { name: 'Open attachment: Photo' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'message-attachments');
});

test('Pawfolio screens', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet();
  await page.goto('/pawfolio');
  await expect(page.getByText('Luna’s story starts here')).toBeVisible();
  await inspectScreen(page, 'pawfolio-empty');

  for (const [index, kg] of [11.5, 11.4, 11.15, 11.2, 10.85, 10.6].entries()) {
    const measuredOn = format(subDays(new Date(), 2 + index * 30), 'yyyy-MM-dd');
    await owner.callApi('POST', `/pets/${pet.id}/weights`, { data: { kg, measuredOn } });
  }
  const message = { id: randomUUID(), text: 'she is having a seizure' };
  await owner.callApi('POST', `/pets/${pet.id}/messages`, { data: message });
  await expect(page.getByText('Emergency', { exact: true })).toBeVisible();
  await inspectScreen(page, 'pawfolio');

  await page.getByRole('button', { name: /11\.5 kg/ }).click();
  await inspectScreen(page, 'weight-form');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByText('Emergency', { exact: true }).click();
  await expect(page.getByText('What you reported')).toBeVisible();
  await inspectScreen(page, 'symptom');
});

test('Pawfolio with hidden history, offline', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet({ weightKg: 11.5 });
  await page.route(/\/timeline/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hiddenEntryCount: 12 } });
  });
  await page.goto('/pawfolio');
  await expect(page.getByText(/12 older entries/)).toBeVisible();
  await setOnline(page, false);
  await inspectScreen(page, 'pawfolio-offline');
});
