import { screen } from '@testing-library/react-native';

import type { Plan, Subscription } from '@/network/generated';
import { usePlanNoticeStore } from '@/stores/planNoticeStore';

import { advanceTime, pressControl, TestApp } from '../support/TestApp';

const expiresAt = '2099-01-17T12:00:00Z';

function createApp(plan: Plan, subscription: Partial<Subscription> = {}) {
  const app = new TestApp();
  app.signIn({ plan, trialUsed: true });
  app.server.state.subscription = subscription;
  return app;
}

describe('the plan notice', () => {
  beforeEach(() => void usePlanNoticeStore.setState({ dismissedKey: null }));

  async function launchChat(plan: Plan, subscription: Partial<Subscription>) {
    const app = createApp(plan, { expiresAt, ...subscription });
    app.addPet();
    await app.launch();
    return app;
  }

  it('warns before a trial ends', async () => {
    await launchChat('solo', { isTrial: true, isEndingSoon: true });
    expect(await screen.findByText(/Your free trial ends on Jan 17/)).toBeOnTheScreen();
  });

  it('says that a lapse deleted nothing', async () => {
    await launchChat('free', { lapsedPlan: 'solo' });
    expect(await screen.findByText(/Your plan ended.*Nothing was deleted/)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const app = await launchChat('solo', { isEndingSoon: true });
    await pressControl('Got it');
    await app.restart();
    await screen.findByText('How is Luna today?');
    expect(screen.queryByText(/plan ends on/)).toBeNull();
  });

  it('returns for the lapse after the warning was dismissed', async () => {
    const app = await launchChat('solo', { isEndingSoon: true });
    await pressControl('Got it');
    await advanceTime(60_000);
    app.server.state.subscription = {
      expiresAt,
      plan: 'free',
      isPremium: false,
      lapsedPlan: 'solo',
    };
    await app.restart();
    expect(await screen.findByText(/Your plan ended/)).toBeOnTheScreen();
  });
});

describe('after a downgrade', () => {
  async function openChoice() {
    const app = createApp('solo');
    app.addPet();
    app.addPet({ name: 'Milo', species: 'cat' });
    await app.launch();
    await pressControl('Choose a pet');
    return app;
  }

  it('opens the chat of the pet that stays active', async () => {
    await openChoice();
    await pressControl(/Milo/, 'radio');
    await pressControl('Keep Milo active');
    expect(await screen.findByPlaceholderText(/Milo/)).toBeOnTheScreen();
  });

  it('keeps the emergency button available', async () => {
    await openChoice();
    await pressControl(/emergency/i);
    expect(screen).toHavePathname('/emergency');
  });

  it('shows a choice that failed to save', async () => {
    const app = await openChoice();
    app.server.failRoute('POST /subscription/active-pet');
    await pressControl(/Milo/, 'radio');
    await pressControl('Keep Milo active');
    expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong/);
  });

  it('needs no choice once the owner moves to Family', async () => {
    await openChoice();
    await pressControl('Keep them all with Family');
    await pressControl('Get Family for $59.99');
    await pressControl('Continue');
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('an archived pet’s chat', () => {
  it('makes the pet active when the plan’s pet limit allows it', async () => {
    const app = createApp('solo');
    app.addPet({ status: 'archived' });
    await app.launch();
    await pressControl('Make Luna active');
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('offers Family when another pet is active', async () => {
    const app = createApp('solo');
    app.addPet();
    app.addPet({ name: 'Milo', status: 'archived' });
    await app.launch();
    await pressControl('Luna, switch pet');
    await pressControl(/Milo/, 'radio');
    await pressControl('Make Milo active');
    expect(await screen.findByText(/Family covers them all/)).toBeOnTheScreen();
  });
});

describe('the subscription screen', () => {
  it.each([
    ['free', {}, 'One pet and the last 30 days of history'],
    ['solo', { expiresAt, willRenew: true }, 'Renews on Jan 17, 2099'],
    ['solo', { expiresAt }, 'Ends on Jan 17, 2099 and won’t renew'],
    ['family', { planSource: 'lifetime' }, 'Yours for life'],
  ] as const)('describes plan %s with %j', async (plan, subscription, expectedText) => {
    await createApp(plan, subscription).launch('/subscription');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    const app = createApp('solo');
    app.server.failRoute('GET /subscription');
    await app.launch('/subscription');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
