import { fireEvent, screen } from '@testing-library/react-native';

import type { PetResponse, TimelineEntryResponse } from '@/network/generated';
import { usePreferenceStore } from '@/stores/preferenceStore';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { buildTimelineEntry } from '../../dev/standInServer/handlers/timeline';
import { advanceTime, enterText, pressControl, TestApp } from '../support/TestApp';

const WEIGHTS = [
  { weightKg: 11.5, occurredOn: '2024-12-12' },
  { weightKg: 11.2, occurredOn: '2024-10-03' },
];
const SYMPTOM = { id: 'symptom-id', kind: 'symptom', title: 'Smelly ear', triage: 'soon' } as const;

function createApp(entries: Partial<TimelineEntryResponse>[] = [], pet: Partial<PetResponse> = {}) {
  const app = new TestApp();
  app.signIn();
  const petId = app.addPet(pet).id;
  app.server.state.timelineEntries.push(
    ...entries.map((fields) => buildTimelineEntry({ petId, ...fields })),
  );
  return Object.assign(app, { petId });
}

describe('the timeline', () => {
  test('groups entries by month', async () => {
    await createApp(WEIGHTS).launch('/pawfolio');
    expect(
      await screen.findAllByRole('heading', { name: /^(December|October) 2024$/ }),
    ).toHaveLength(2);
  });

  test('shows only the selected type', async () => {
    await createApp([...WEIGHTS, SYMPTOM]).launch('/pawfolio');
    await pressControl('Symptoms', 'radio');
    await screen.findByText('Smelly ear');
    expect(screen.queryByText('Weight · 11.5 kg')).toBeNull();
  });

  test('fetches the next page at the end of the list', async () => {
    const app = createApp(Array.from({ length: 31 }, (_, index) => ({ weightKg: 10 + index })));
    await app.launch('/pawfolio');
    fireEvent(await screen.findByText('Weight · 10 kg'), 'endReached');
    await advanceTime(100);
    expect(app.server.getRequests('GET /pets/:petId/timeline')).toHaveLength(2);
  });

  test('shows a server error, not an empty timeline', async () => {
    const app = createApp();
    app.server.failRoute('GET /pets/:petId/timeline');
    await app.launch('/pawfolio');
    expect(await screen.findByText('That didn’t load')).toBeVisible();
  });

  test('is readable offline after a restart', async () => {
    const app = createApp([SYMPTOM]);
    await app.launch('/pawfolio');
    await screen.findByText('Smelly ear');
    await app.setOnline(false);
    await app.restart('/pawfolio');
    expect(await screen.findByText('Smelly ear')).toBeVisible();
  });

  test('counts the entries that the free plan hides', async () => {
    const app = createApp(WEIGHTS);
    app.server.state.hiddenRowCount = 1;
    await app.launch('/pawfolio');
    expect(await screen.findByText(/1 older entry is safely kept/)).toBeVisible();
  });

  test('opens a symptom with the owner’s replies', async () => {
    const app = createApp([SYMPTOM]);
    const message = buildMessage({ petId: app.petId });
    app.server.state.symptoms.push({
      ...SYMPTOM,
      petId: app.petId,
      description: 'Her left ear smells',
      replies: [{ question: 'Since when?', reply: 'Two days' }],
      attachments: [],
      message,
      messageId: message.id,
      createdAt: message.createdAt,
    });
    await app.launch('/pawfolio');
    await pressControl(/Smelly ear/);
    expect(await screen.findByText('Two days')).toBeVisible();
  });
});

describe('weight', () => {
  test('shows the change since an earlier weight', async () => {
    await createApp(WEIGHTS).launch('/pawfolio');
    expect(await screen.findByText('+0.3 since Oct 2024')).toBeVisible();
  });

  test('is added with a decimal comma', async () => {
    await createApp().launch('/pawfolio');
    await pressControl('Add weight');
    await enterText('Luna’s weight', '4,2');
    await pressControl('Save');
    expect(await screen.findByText('Weight · 4.2 kg')).toBeVisible();
  });

  test('is converted when it is entered in pounds', async () => {
    await createApp().launch('/pawfolio');
    await pressControl('Add weight');
    await enterText('Luna’s weight', '22');
    await pressControl('lb', 'radio');
    await pressControl('Save');
    expect(await screen.findByText('Weight · 9.98 kg')).toBeVisible();
  });

  test('is not rounded by saving it unchanged in pounds', async () => {
    usePreferenceStore.setState({ weightUnit: 'lb' });
    const app = createApp(WEIGHTS);
    await app.launch('/pawfolio');
    await pressControl(/Weight · 25.4 lb/);
    await pressControl('Save');
    expect(app.server.getRequests('PUT /weights/:weightId')[0]?.body).toMatchObject({ kg: 11.5 });
  });

  test('is saved once when it is retried after a lost response', async () => {
    const app = createApp([]);
    app.server.loseNextResponse('POST /pets/:petId/weights');
    await app.launch('/weight');
    await enterText('Luna’s weight', '12');
    await pressControl('Save');
    await screen.findByRole('alert');
    await pressControl('Save');
    expect(app.server.getRequests('POST /pets/:petId/weights')).toHaveLength(2);
    expect(app.server.state.timelineEntries).toHaveLength(1);
  });

  test('stays in the form when the server refuses it', async () => {
    const app = createApp();
    app.server.failRoute('POST /pets/:petId/weights', 422, 'weight_implausible');
    await app.launch('/weight');
    await enterText('Luna’s weight', '420');
    await pressControl('Save');
    await screen.findByText(/That weight seems unlikely/);
    expect(screen.getByLabelText('Luna’s weight')).toHaveDisplayValue('420');
  });

  test('is deleted after confirmation', async () => {
    await createApp(WEIGHTS).launch('/pawfolio');
    await pressControl(/Weight · 11.5 kg/);
    await pressControl('Delete weight');
    await pressControl('Delete');
    await advanceTime(1000);
    await screen.findByText('Weight · 11.2 kg');
    expect(screen.queryByText('Weight · 11.5 kg')).toBeNull();
  });

  test('cannot be changed for an archived pet', async () => {
    await createApp(WEIGHTS, { status: 'archived' }).launch('/pawfolio');
    await screen.findByText('Weight · 11.5 kg');
    expect(screen.queryByRole('button', { name: /Add weight|Weight ·/ })).toBeNull();
  });
});
