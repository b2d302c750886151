import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../dev/standInServer/handlers/accounts';
import { advanceTime, enterText, pressControl, TestApp } from '../support/TestApp';

async function requestCode(email = 'sam@example.com') {
  await pressControl('Continue with email');
  await enterText('Email', email);
  await pressControl('Send code');
}

describe('Welcome', () => {
  it('shows the disclaimer to a signed-out owner', async () => {
    await new TestApp().launch();

    expect(await screen.findByText(/doesn’t replace a licensed veterinarian/)).toBeOnTheScreen();
  });

  it('opens the full disclaimer', async () => {
    await new TestApp().launch();

    await pressControl(/Read more/, 'link');

    expect(await screen.findByText('A companion, not a veterinarian')).toBeOnTheScreen();
  });

  it('signs in with the Google ID token', async () => {
    const app = new TestApp();
    await app.launch();

    await pressControl('Continue with Google');

    expect(await screen.findByText(/What’s your pet’s name/)).toBeOnTheScreen();
    expect(app.server.getRequests('POST /auth/google')).toMatchObject([
      { body: { idToken: 'google-id-token' } },
    ]);
  });

  it('offers email when Google sign-in fails', async () => {
    const requestIdToken = () => Promise.reject(new Error('no client id'));
    await new TestApp({ googleSignIn: { requestIdToken } }).launch();

    await pressControl('Continue with Google');

    expect(await screen.findByText(/You can continue with email/)).toBeOnTheScreen();
  });
});

describe('email sign-in', () => {
  it('signs in as soon as a pasted code is complete', async () => {
    await new TestApp().launch();
    await requestCode();

    await enterText('6-digit code', `${SIGN_IN_CODE.slice(0, 3)} ${SIGN_IN_CODE.slice(3)}`);

    expect(await screen.findByText(/What’s your pet’s name/)).toBeOnTheScreen();
  });

  it('trims and lowercases the address', async () => {
    const app = new TestApp();
    await app.launch();

    await requestCode(' Sam@Example.com ');

    expect(await screen.findByText(/code to sam@example.com\./)).toBeOnTheScreen();
  });

  it('rejects a malformed address without calling the server', async () => {
    const app = new TestApp();
    await app.launch();

    await requestCode('sam.example.com');

    expect(await screen.findByRole('alert', { name: /Enter an email address/ })).toBeOnTheScreen();
    expect(app.server.getRequests('POST /auth/email/start')).toEqual([]);
  });

  it('explains a rate limit', async () => {
    const app = new TestApp();
    app.server.failRoute('POST /auth/email/start', 429, 'rate_limited');
    await app.launch();

    await requestCode();

    expect(await screen.findByRole('alert', { name: /Wait a few minutes/ })).toBeOnTheScreen();
  });

  it('explains an incorrect code', async () => {
    await new TestApp().launch();
    await requestCode();

    await enterText('6-digit code', '000000');

    expect(await screen.findByRole('alert', { name: /code isn’t right/ })).toBeOnTheScreen();
  });

  it('sends a new code after the delay', async () => {
    const app = new TestApp();
    await app.launch();
    await requestCode();
    await screen.findByRole('button', { name: /Send a new code in/, disabled: true });

    await advanceTime(30_000);
    await pressControl('Send a new code');

    expect(app.server.getRequests('POST /auth/email/start')).toHaveLength(2);
  });
});
