import { screen } from '@testing-library/react-native';

import { createId } from '../../dev/standInServer/routing';
import { TestApp } from '../support/TestApp';

const DETAIL_ROUTES = [
  ['/records', 'GET /records/:recordId'],
  ['/symptoms', 'GET /symptoms/:symptomId'],
  ['/nutrition', 'GET /nutrition-scans/:scanId'],
  ['/health-check', 'GET /health-checks/:checkId'],
] as const;

function createApp() {
  const app = new TestApp();
  app.signIn();
  app.addPet();
  return app;
}

describe.each(DETAIL_ROUTES)('a link to %s', (path, apiRoute) => {
  it('offers to go back, without a retry, when its id is malformed', async () => {
    const app = createApp();
    app.server.failRoute(apiRoute, 422, 'invalid_request');

    await app.launch(`${path}/abc`);

    expect(await screen.findByText(/no longer here/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('offers the plans when the item is older than the free history', async () => {
    const app = createApp();
    app.server.failRoute(apiRoute, 402, 'outside_history_window');

    await app.launch(`${path}/${createId()}`);

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });
});

it('opens an empty weight form for a link with a malformed entry', async () => {
  await createApp().launch('/weight?id=1&kg=heavy&measuredOn=never');

  expect(await screen.findByRole('heading', { name: 'Add weight' })).toBeOnTheScreen();
});
