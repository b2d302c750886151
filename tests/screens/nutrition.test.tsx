import { screen } from '@testing-library/react-native';

import type { Citation, NutritionScanResponse } from '@/network/generated';

import {
  buildIngredient,
  buildNutritionScan,
  LABEL_PHOTO_TEXT,
} from '../../dev/standInServer/handlers/nutrition';
import { enterText, pressControl, TestApp } from '../support/TestApp';

const CREATE_ROUTE = 'POST /pets/:petId/nutrition-scans';
const RESULT_HEADING = { name: 'A good fit for Luna' };

const panelCitation: Citation = {
  index: 1,
  kind: 'record',
  label: 'Allergy panel, Oct 14',
  title: 'Allergy panel',
  sourceRef: 'record-id',
  excerpt: 'Chicken: positive',
  status: 'available',
  publication: null,
};

function createApp() {
  const app = new TestApp();
  app.signIn({ plan: 'solo' });
  return { app, pet: app.addPet() };
}

function createAppWithScan(fields: Partial<NutritionScanResponse> = {}) {
  const { app, pet } = createApp();
  const scan = buildNutritionScan({ petId: pet.id, ...fields });
  app.server.state.nutritionScans.push(scan);
  return { app, pet, scanUrl: `/nutrition/${scan.id}` };
}

async function openForm(app: TestApp) {
  await app.launch();
  await pressControl('Tools');
  await pressControl(/^Nutrition/);
  await screen.findByRole('heading', { name: 'Is this food right for Luna?' });
}

describe('form', () => {
  it('shows the result of typed ingredients', async () => {
    const { app } = createApp();
    await openForm(app);

    await enterText('Ingredients', ' Lamb, rice ');
    await pressControl('Check this food');

    expect(await screen.findByRole('heading', RESULT_HEADING)).toBeOnTheScreen();
    expect(app.server.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({
      ingredientsText: 'Lamb, rice',
    });
  });

  it('asks for ingredients when the field is empty', async () => {
    await openForm(createApp().app);

    await pressControl('Check this food');

    expect(await screen.findByText(/or type its ingredients/)).toBeOnTheScreen();
  });

  it('adds a photo’s text after what was typed', async () => {
    await openForm(createApp().app);

    await enterText('Ingredients', 'Duck');
    await pressControl('Photograph the label');

    expect(await screen.findByDisplayValue(`Duck, ${LABEL_PHOTO_TEXT}`)).toBeOnTheScreen();
  });

  it('says what to do when a photo is unreadable', async () => {
    const { app } = createApp();
    app.server.failRoute('POST /label-readings', 422, 'label_unreadable');
    await openForm(app);

    await pressControl('Choose a photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/closer, sharper photo/);
  });

  it('keeps the text when the check fails', async () => {
    const { app } = createApp();
    app.server.failRoute(CREATE_ROUTE);
    await openForm(app);

    await enterText('Ingredients', 'Lamb');
    await pressControl('Check this food');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByDisplayValue('Lamb')).toBeOnTheScreen();
  });

  it('saves one check when it is retried after a lost response', async () => {
    const { app } = createApp();
    app.server.loseNextResponse(CREATE_ROUTE);
    await openForm(app);
    await enterText('Ingredients', 'Lamb');
    await pressControl('Check this food');
    await screen.findByRole('alert');

    await pressControl('Check this food');

    await screen.findByRole('heading', RESULT_HEADING);
    expect(app.server.state.nutritionScans).toHaveLength(1);
  });

  it('adds a chat card that opens the result', async () => {
    await openForm(createApp().app);
    await enterText('Ingredients', 'Lamb');
    await enterText('Food name (optional)', 'Lamb dinner');
    await pressControl('Check this food');
    await screen.findByRole('heading', RESULT_HEADING);

    await pressControl('Back');
    await pressControl('Lamb dinner');

    expect(await screen.findByRole('heading', RESULT_HEADING)).toBeOnTheScreen();
  });
});

describe('free plan', () => {
  function createFreeApp() {
    const app = new TestApp();
    app.signIn({ plan: 'free' });
    app.addPet();
    return app;
  }

  it('opens the paywall from the menu', async () => {
    await createFreeApp().launch();

    await pressControl('Tools');
    await pressControl(/^Nutrition/);

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  it('offers the plans for a scan outside the history window', async () => {
    const app = createFreeApp();
    app.server.failRoute('GET /nutrition-scans/:scanId', 402, 'outside_history_window');
    await app.launch('/nutrition/old');

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  it('shows no form after a deep link', async () => {
    await createFreeApp().launch('/nutrition');

    await screen.findByRole('button', { name: 'See plans' });

    expect(screen.queryByLabelText('Ingredients')).not.toBeOnTheScreen();
  });
});

describe('result', () => {
  it('lists allergy conflicts first, with their record', async () => {
    const conflict = { rating: 'avoid', hasAllergyConflict: true } as const;
    const { app, scanUrl } = createAppWithScan({
      ingredients: [
        buildIngredient({ name: 'Chicken meal', citationIndexes: [1], ...conflict }),
        buildIngredient({ name: 'Lamb' }),
      ],
      citations: [panelCitation],
    });
    await app.launch(scanUrl);

    const texts = await screen.findAllByText(/Allergy|Chicken meal|Other ingredients|Lamb/);

    expect(texts.map(({ children }) => children.join(''))).toEqual([
      'Allergy conflicts',
      'Chicken meal',
      'Allergy panel, Oct 14',
      'Other ingredients',
      'Lamb',
    ]);
  });

  it('collapses vitamins and minerals until they are pressed', async () => {
    const ingredients = [buildIngredient({ name: 'Biotin', isSupplement: true })];
    const { app, scanUrl } = createAppWithScan({ ingredients });
    await app.launch(scanUrl);
    await screen.findByText('1 good');
    expect(screen.queryByText('Biotin')).not.toBeOnTheScreen();

    await pressControl(/^Vitamins and minerals/);

    expect(screen.getByText('Biotin')).toBeOnTheScreen();
  });

  it('never collapses a supplement with a caution', async () => {
    const fields = { name: 'Phosphate', isSupplement: true, rating: 'caution' } as const;
    const { app, scanUrl } = createAppWithScan({ ingredients: [buildIngredient(fields)] });
    await app.launch(scanUrl);

    expect(await screen.findByText('Phosphate')).toBeOnTheScreen();
  });

  it('links a toxic food to emergency help', async () => {
    const { app, scanUrl } = createAppWithScan({ verdict: 'toxic' });
    await app.launch(scanUrl);

    await pressControl('Already eaten? Get help');

    expect(await screen.findByText('Get to a vet now')).toBeOnTheScreen();
  });

  it('opens its label for editing', async () => {
    const { app, scanUrl } = createAppWithScan({ ingredientsText: 'Lamb, rcie' });
    await app.launch(scanUrl);

    await pressControl('Edit and check again');

    expect(await screen.findByDisplayValue('Lamb, rcie')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const { app, scanUrl } = createAppWithScan();
    await app.launch(scanUrl);

    await pressControl('Delete this check');
    await pressControl('Delete');

    expect(await screen.findByRole('button', { name: 'Tools' })).toBeOnTheScreen();
    expect(app.server.state.nutritionScans).toEqual([]);
  });

  it('is read-only for an archived pet', async () => {
    const { app, pet, scanUrl } = createAppWithScan();
    pet.status = 'archived';
    await app.launch(scanUrl);

    await screen.findByRole('heading', RESULT_HEADING);

    expect(screen.queryByRole('button', { name: 'Delete this check' })).not.toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    const { app, scanUrl } = createAppWithScan();
    app.server.failRoute('GET /nutrition-scans/:scanId');
    await app.launch(scanUrl);
    await screen.findByRole('heading', { name: 'That didn’t load' });

    app.server.restoreRoute('GET /nutrition-scans/:scanId');
    await pressControl('Try again');

    expect(await screen.findByRole('heading', RESULT_HEADING)).toBeOnTheScreen();
  });

  it('can be read offline after a restart', async () => {
    const { app, scanUrl } = createAppWithScan();
    await app.launch(scanUrl);
    await screen.findByRole('heading', RESULT_HEADING);

    await app.setOnline(false);
    await app.restart(scanUrl);

    expect(await screen.findByRole('heading', RESULT_HEADING)).toBeOnTheScreen();
  });
});

describe('earlier checks', () => {
  it('shows the empty state when there is no check', async () => {
    await createApp().app.launch('/nutrition/history');

    expect(await screen.findByRole('button', { name: 'Check a food' })).toBeOnTheScreen();
  });

  it('opens a check', async () => {
    await createAppWithScan({ productName: 'Lamb dinner' }).app.launch('/nutrition/history');

    await pressControl(/^Lamb dinner/);

    expect(await screen.findByRole('heading', RESULT_HEADING)).toBeOnTheScreen();
  });
});
