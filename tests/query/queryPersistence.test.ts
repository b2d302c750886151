import { QueryClient } from '@tanstack/react-query';

import { persistQueries, restoreQueries } from '@/query/queryPersistence';
import { endSession, useSessionStore } from '@/stores/sessionStore';

const USER_ID = 'user-1';
const QUERY_KEY = ['messages', 'pet-1'];

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
const waitForWrites = () => new Promise((resolve) => setTimeout(resolve));

function createPersistedClient() {
  useSessionStore.setState({ session: { token: 'token', userId: USER_ID } });
  const queryClient = createClient();
  persistQueries(queryClient, USER_ID);
  return queryClient;
}

async function readRestoredData(userId = USER_ID) {
  await waitForWrites();
  const queryClient = createClient();
  await restoreQueries(queryClient, userId);
  return queryClient.getQueryData(QUERY_KEY);
}

it('restores what was cached', async () => {
  createPersistedClient().setQueryData(QUERY_KEY, 'cached');

  expect(await readRestoredData()).toBe('cached');
});

it('restores nothing for another account', async () => {
  createPersistedClient().setQueryData(QUERY_KEY, 'cached');

  expect(await readRestoredData('user-2')).toBeUndefined();
});

it('deletes the row of a removed query', async () => {
  const queryClient = createPersistedClient();
  queryClient.setQueryData(QUERY_KEY, 'cached');
  await waitForWrites();

  queryClient.removeQueries({ queryKey: QUERY_KEY });

  expect(await readRestoredData()).toBeUndefined();
});

it('keeps only the first pages that fit in a row', async () => {
  const page = 'a'.repeat(350_000);

  createPersistedClient().setQueryData(QUERY_KEY, {
    pages: [page, page, page],
    pageParams: [null, '1', '2'],
  });

  expect(await readRestoredData()).toMatchObject({ pageParams: [null] });
});

it('stores no response that arrives after sign-out', async () => {
  const queryClient = createPersistedClient();
  endSession();

  queryClient.setQueryData(QUERY_KEY, 'late');

  expect(await readRestoredData()).toBeUndefined();
});
