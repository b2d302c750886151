import { screen } from '@testing-library/react-native';

import type { HealthCheckResponse } from '@/network/generated';

import { buildHealthCheck, EMERGENCY_ANSWER } from '../../dev/standInServer/handlers/healthChecks';
import { advanceTime, pressControl, TestApp } from '../support/TestApp';

const COMPARISON = { checkId: 'earlier', createdAt: '2020-12-07T12:00:00Z', change: 3 };
const SORE_EARS = {
  topic: 'ear',
  score: 5,
  change: -2,
  symptomText: 'Luna has an itchy ear.',
  photoId: 'new',
  previousPhotoId: 'old',
};

async function openResult(fields: Partial<HealthCheckResponse> = { comparison: COMPARISON }) {
  const app = new TestApp();
  app.signIn({ plan: 'solo' });
  const check = buildHealthCheck(
    { petId: app.addPet().id, total: 55, weakestArea: 'ears', ...fields },
    { ears: SORE_EARS },
  );
  app.server.state.healthChecks.push(check);
  await app.launch(`/health-check/${check.id}`);
  await screen.findByLabelText('55 of 60');
  return { app, check };
}

it('shows the change overall and per area', async () => {
  await openResult();
  expect(screen.getByText('Up 3 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ears: 5 of 10, Down 2 points')).toBeOnTheScreen();
});

it('says "First check" without a comparison', async () => {
  await openResult({ comparison: null });
  expect(screen.getByText('First check')).toBeOnTheScreen();
});

it('shows an area’s photo beside the earlier one', async () => {
  await openResult();
  expect(screen.getAllByRole('button', { name: /^Ears, / })).toHaveLength(2);
});

it('shows the emergency banner despite a high total', async () => {
  await openResult({ emergencyAnswer: EMERGENCY_ANSWER });
  expect(screen.getByRole('button', { name: 'Find emergency vet' })).toBeOnTheScreen();
});

it('starts a symptom check from the weakest area', async () => {
  const { app } = await openResult();
  await pressControl('Check Luna’s ear symptoms');
  await advanceTime(500);
  const [request] = app.server.getRequests('POST /pets/:petId/messages');
  expect(request?.body).toMatchObject({ text: 'Luna has an itchy ear.', tool: 'symptom' });
});

it('prefills next month’s reminder', async () => {
  await openResult();
  await pressControl('Remind me next month');
  expect(await screen.findByDisplayValue('Monthly 360° Check')).toBeOnTheScreen();
});

it('deletes the check after a confirmation', async () => {
  const { app } = await openResult();
  await pressControl('Delete this check');
  await pressControl('Delete');
  await advanceTime(100);
  expect(app.server.state.healthChecks).toEqual([]);
});

it('opens offline from the cache', async () => {
  const { app, check } = await openResult();
  await app.setOnline(false);
  await app.restart(`/health-check/${check.id}`);
  expect(await screen.findByLabelText('55 of 60')).toBeOnTheScreen();
});

it('offers Premium for a check outside the history window', async () => {
  const app = new TestApp();
  app.signIn();
  app.server.failRoute('GET /health-checks/:checkId', 402, 'outside_history_window');
  await app.launch('/health-check/old');
  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});
