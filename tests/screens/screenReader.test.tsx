import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMessage } from '../../dev/standInServer/handlers/messages';
import { enterText, pressControl, sendChatText, TestApp } from '../support/TestApp';

async function submitEmail(app: TestApp, email: string) {
  await app.launch('/sign-in');
  await enterText('Email', email);
  await pressControl(/Send/);
  return screen.findByRole('alert');
}

it('announces a field’s error', async () => {
  const alert = await submitEmail(new TestApp(), 'sam');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(alert.props.children);
});

it('announces a failed submission', async () => {
  const app = new TestApp();
  app.server.failRoute('POST /auth/email/start');

  const alert = await submitEmail(app, 'sam@example.com');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(alert.props.children);
});

it('announces an emergency in the add-pet conversation', async () => {
  const app = new TestApp();
  app.signIn();
  const emergencyAnswer = buildMessage({ petId: '', triage: 'emergency', text: 'Go now.' });
  app.server.state.scriptedDraftReplies.push({ triage: 'emergency', emergencyAnswer });
  await app.launch();

  await sendChatText('my dog is having a seizure');

  await screen.findByText('Go now.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Go now.');
});
