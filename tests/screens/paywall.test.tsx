import { screen } from '@testing-library/react-native';

import type { UserResponse } from '@/network/generated';
import { storelessBilling } from '@/platform/native/storelessBilling';
import type { PlatformServices } from '@/platform/PlatformServices';

import { fakeBilling, useFakeStore } from '../../dev/billing/fakeBilling';
import { buildPetDraft } from '../../dev/standInServer/handlers/pets';
import { advanceTime, pressControl, sendChatText, TestApp } from '../support/TestApp';

const BUY_SOLO = 'Get Solo for $39.99';
const BUY_FAMILY = 'Get Family for $59.99';
const START_TRIAL = 'Start 7-day free trial';

function createApp(user: Partial<UserResponse> = {}, services: Partial<PlatformServices> = {}) {
  const app = new TestApp(services);
  app.signIn({ trialUsed: true, ...user });
  app.addPet();
  return app;
}

async function selectTool(name: RegExp) {
  await pressControl('Tools');
  await pressControl(name);
  await advanceTime(500);
}

beforeEach(() => useFakeStore.setState({ outcome: 'succeed' }));

describe('the premium gate', () => {
  it('marks a locked tool in the menu', async () => {
    await createApp().launch();
    await pressControl('Tools');
    expect(await screen.findByRole('button', { name: /360° Check/ })).toHaveTextContent(/Premium/);
  });

  it('opens the paywall with its reason on the free plan', async () => {
    await createApp().launch();
    await selectTool(/360° Check/);
    expect(await screen.findByText('The 360° Check comes with Solo and Family.')).toBeOnTheScreen();
  });

  it('opens the tool at once on a paid plan', async () => {
    await createApp({ plan: 'solo' }).launch();
    await selectTool(/360° Check/);
    expect(await screen.findByText(/Step 1 of 6/)).toBeOnTheScreen();
  });

  it('resumes the tool after a purchase', async () => {
    await createApp().launch();
    await selectTool(/360° Check/);
    await pressControl(BUY_SOLO);
    await pressControl('Continue');
    expect(await screen.findByText(/Step 1 of 6/)).toBeOnTheScreen();
  });

  it('returns to the chat when the paywall is closed', async () => {
    await createApp().launch();
    await selectTool(/360° Check/);
    await pressControl('Close');
    expect(screen).toHavePathname('/');
  });

  it('offers only Family at the pet limit', async () => {
    await createApp({ plan: 'solo' }).launch();
    await selectTool(/Add Pet/);
    expect(await screen.findByRole('radio', { name: /Family/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Solo/ })).toBeDisabled();
  });

  it('saves the kept pet draft after an upgrade', async () => {
    const app = createApp({ plan: 'solo' });
    const draft = buildPetDraft({ name: 'Milo', species: 'cat' });
    app.server.state.scriptedDraftReplies.push({ draft });
    app.server.failRoute('POST /pets', 402, 'pet_limit_reached');
    await app.launch('/add-pet');
    await sendChatText('Milo, cat');
    await pressControl('Save Milo');
    await pressControl(BUY_FAMILY);
    app.server.restoreRoute('POST /pets');
    await pressControl('Continue');
    expect(await screen.findByText('How is Milo today?')).toBeOnTheScreen();
  });
});

describe('the trial', () => {
  it('starts without a purchase', async () => {
    const app = createApp({ trialUsed: false });
    await app.launch('/paywall');
    await pressControl(START_TRIAL);
    expect(await screen.findByText(/Free trial until/)).toBeOnTheScreen();
    expect(app.server.getRequests('POST /subscription/receipts')).toEqual([]);
  });

  it('is not offered once used', async () => {
    await createApp().launch('/paywall');
    await screen.findByRole('button', { name: BUY_SOLO });
    expect(screen.queryByText(/free trial|Free until/)).toBeNull();
  });

  it('is not offered for a lifetime plan', async () => {
    await createApp({ trialUsed: false }).launch('/paywall');
    await pressControl('Lifetime', 'radio');
    expect(screen.getByRole('button', { name: 'Get Solo for $99.99' })).toBeEnabled();
  });

  it('can move from Solo to Family while it runs', async () => {
    const app = createApp({ plan: 'solo' });
    app.server.state.subscription = { isTrial: true, expiresAt: '2099-01-17T12:00:00Z' };
    await app.launch('/paywall?reason=petLimit');
    await pressControl('Switch trial to Family');
    expect(await screen.findByText('You’re on Family')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('shows that it is pending', async () => {
    const billing = { ...fakeBilling, purchase: () => new Promise<never>(() => undefined) };
    await createApp({}, { billing }).launch('/paywall');
    await pressControl(BUY_SOLO);
    expect(await screen.findByRole('button', { name: 'Confirming…' })).toBeDisabled();
  });

  it.each([
    ['cancel', 'Purchase canceled. You weren’t charged.'],
    ['fail', 'The store couldn’t finish that. Please try again.'],
  ] as const)('explains the outcome "%s"', async (outcome, expectedText) => {
    useFakeStore.setState({ outcome });
    await createApp().launch('/paywall');
    await pressControl(BUY_SOLO);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('can be restored when the server missed it', async () => {
    const app = createApp();
    app.server.failRoute('POST /subscription/receipts');
    await app.launch('/paywall');
    await pressControl(BUY_SOLO);
    await screen.findByText(/If you were charged/);
    app.server.restoreRoute('POST /subscription/receipts');
    await pressControl('Restore purchases');
    expect(await screen.findByText('You’re on Solo')).toBeOnTheScreen();
  });

  it('reaches the server at the next launch when the server missed it', async () => {
    const app = createApp();
    app.server.failRoute('POST /subscription/receipts');
    await app.launch('/paywall');
    await pressControl(BUY_SOLO);
    await screen.findByText(/If you were charged/);
    app.server.restoreRoute('POST /subscription/receipts');
    await app.restart('/subscription');
    expect(await screen.findByText(/Renews on/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await createApp().launch('/paywall');
    await pressControl('Restore purchases');
    expect(await screen.findByText('There’s no active purchase to restore.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const app = createApp();
    await app.launch('/paywall');
    await screen.findByRole('button', { name: BUY_SOLO });
    await app.setOnline(false);
    expect(screen.getByRole('button', { name: BUY_SOLO })).toBeDisabled();
  });

  it('can be tried again after the plans failed to load', async () => {
    const getPlans = jest.fn(fakeBilling.getPlans).mockRejectedValue(new Error('Store is down'));
    await createApp({}, { billing: { ...fakeBilling, getPlans } }).launch('/paywall');
    await screen.findByText('That didn’t load');
    getPlans.mockImplementation(fakeBilling.getPlans);
    await pressControl('Try again');
    expect(await screen.findByRole('button', { name: BUY_SOLO })).toBeEnabled();
  });
});

describe('a build without a store', () => {
  it('offers the trial and shows no price', async () => {
    await createApp({ trialUsed: false }, { billing: storelessBilling }).launch('/paywall');
    expect(await screen.findByRole('button', { name: START_TRIAL })).toBeEnabled();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('says that paid plans are unavailable', async () => {
    await createApp({}, { billing: storelessBilling }).launch('/paywall');
    expect(await screen.findByText(/Paid plans can’t be bought/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Not available to buy yet' })).toBeDisabled();
  });
});
