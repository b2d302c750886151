import { screen } from '@testing-library/react-native';

import type { PetResponse, RecordResponse } from '@/network/generated';

import { buildMedia } from '../../dev/standInServer/handlers/media';
import { buildRecord, buildRecordItem } from '../../dev/standInServer/handlers/records';
import { advanceTime, enterText, pressControl, TestApp } from '../support/TestApp';

const highAlt = buildRecordItem({ value: '148', flag: 'high', explanation: 'A liver enzyme.' });

async function openRecord(fields: Partial<RecordResponse> = {}, pet: Partial<PetResponse> = {}) {
  const app = new TestApp();
  app.signIn();
  const record = buildRecord({ petId: app.addPet(pet).id, ...fields });
  app.server.state.records.push(record);
  await app.launch(`/records/${record.id}`);
  return { app, record };
}

describe('the detail screen', () => {
  test('explains a lab value when it is pressed', async () => {
    await openRecord({ extracted: { items: [highAlt] } });
    await pressControl(/^ALT/);
    expect(await screen.findByText('A liver enzyme.')).toBeOnTheScreen();
  });

  test('shows an invoice line in its currency', async () => {
    const items = [buildRecordItem({ name: 'Consultation', value: '52.8', unit: 'GBP' })];
    await openRecord({ type: 'invoice', extracted: { items } });
    expect(await screen.findByText('£52.80')).toBeVisible();
  });

  test('labels the sum of an invoice’s lines as a sum', async () => {
    const items = ['52.8', '10.15'].map((value) => buildRecordItem({ value, unit: 'GBP' }));
    await openRecord({ type: 'invoice', extracted: { items } });
    expect(await screen.findByText('£62.95')).toBeVisible();
    expect(screen.getByText('Sum of these charges')).toBeVisible();
  });

  test('says that a vaccine’s due date has passed', async () => {
    const vaccine = {
      name: 'Rabies',
      givenOn: '2020-03-01',
      dueOn: '2021-03-01',
      reviewReason: null,
    };
    await openRecord({ type: 'vaccine', vaccines: [vaccine] });
    expect(await screen.findByText(/Was due Mar 1, 2021/)).toBeVisible();
  });

  test('gives the reason that a field is marked', async () => {
    await openRecord({
      reviewReasons: { recordDate: 'ambiguous_date', clinic: null, weightKg: null },
    });
    expect(await screen.findByText(/Date: The day and month could be/)).toBeVisible();
  });

  test('gives the cause of a failed reading', async () => {
    await openRecord({ parseStatus: 'failed', parseFailure: 'encrypted' });
    expect(await screen.findByText(/protected by a password.*Your file is kept/)).toBeVisible();
  });

  test('reads a failed record again on Retry', async () => {
    await openRecord({ parseStatus: 'failed', parseFailure: 'reader_error' });
    await pressControl('Retry');
    expect(await screen.findByText('Reading this record…')).toBeVisible();
  });

  test('polls a pending record while the socket is down', async () => {
    const { record } = await openRecord({ parseStatus: 'pending' });
    await screen.findByText('Reading this record…');
    Object.assign(record, { parseStatus: 'parsed', allergies: ['beef'] });
    expect(await screen.findByText('Beef')).toBeVisible();
  });

  test('adds only the checked facts to the profile', async () => {
    const { app } = await openRecord({ profileOffer: { allergies: ['chicken'], weightKg: 11.5 } });
    await pressControl('Weight: 11.5 kg', 'checkbox');
    await pressControl('Add to profile');
    expect(app.server.getRequests('POST /records/:recordId/profile-offer')[0]?.body).toEqual({
      acceptsAllergies: true,
      acceptsWeight: false,
    });
  });

  test('shows the next page of the original', async () => {
    await openRecord({ fileRef: buildMedia({ mime: 'application/pdf', pageCount: 2 }) });
    await pressControl(/View original/);
    await pressControl('Next page');
    expect(screen.getByText('Page 2 of 2')).toBeVisible();
  });

  test('asks about the record in the chat', async () => {
    const { app, record } = await openRecord();
    await pressControl('Ask about this record');
    await screen.findByText('Thanks for telling me.');
    expect(app.server.getRequests('POST /pets/:petId/messages')[0]?.body).toMatchObject({
      recordId: record.id,
    });
  });

  test('deletes the record after confirmation', async () => {
    const { app } = await openRecord();
    await pressControl('Delete record');
    await pressControl('Delete');
    await advanceTime(100);
    expect(app.server.state.records).toEqual([]);
  });

  test('is read-only for an archived pet', async () => {
    await openRecord({}, { status: 'archived' });
    await screen.findByText(/Luna is archived/);
    expect(screen.queryByRole('button', { name: /Edit|Delete|Ask/ })).toBeNull();
  });
});

describe('the edit form', () => {
  async function openForm(fields: Partial<RecordResponse> = {}) {
    const { app } = await openRecord(fields);
    await pressControl('Edit record');
    return app;
  }

  async function saveChanges(app: TestApp) {
    await pressControl('Save');
    await advanceTime(100);
    return app.server.getRequests('PATCH /records/:recordId')[0]?.body;
  }

  test('sends only the changed field', async () => {
    const app = await openForm({ weightKg: 11.537, extracted: { items: [highAlt] } });
    await enterText('Clinic', 'Oak Lane Vets ');
    expect(await saveChanges(app)).toEqual({ clinic: 'Oak Lane Vets' });
  });

  test('sends a confirmed field as it is stored', async () => {
    const app = await openForm({
      weightKg: 11.537,
      reviewReasons: { recordDate: 'ambiguous_date', clinic: null, weightKg: 'unit_missing' },
    });
    await pressControl('Weight looks right');
    expect(await saveChanges(app)).toEqual({ weightKg: 11.537 });
  });

  test('keeps the mark of a row that was not checked', async () => {
    const markedItem = buildRecordItem({ name: 'CREA', reviewReason: 'unclear_text' });
    const app = await openForm({ extracted: { items: [highAlt, markedItem] } });
    await pressControl(/^ALT/);
    await pressControl('Remove ALT');
    expect(await saveChanges(app)).toMatchObject({
      items: [{ name: 'CREA', reviewReason: 'unclear_text' }],
    });
  });

  test('accepts a decimal comma in a new row’s range', async () => {
    const app = await openForm();
    await pressControl('Add a row');
    await enterText('Name', 'Creatinine');
    await enterText('Normal to', '1,8');
    expect(await saveChanges(app)).toMatchObject({
      items: [{ name: 'Creatinine', rangeHigh: 1.8 }],
    });
  });

  test('refuses a vaccine without a name', async () => {
    const app = await openForm();
    await pressControl('Add a vaccine');
    expect(await saveChanges(app)).toBeUndefined();
    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  test('shows the saved value on the detail screen', async () => {
    const app = await openForm();
    await enterText('Allergies', 'beef, dairy');
    await saveChanges(app);
    expect(await screen.findByText('Dairy')).toBeVisible();
  });
});
