import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { CLIENT_ID } from '@test/factories';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';
import {
  buildRemoteSession,
  buildSharedClient,
  buildViewer,
  createViewerServer,
} from '@test/sharing';

const SEARCH_ROUTE = 'POST /sessions/search';
const PARAMS = {
  title: 'Margaret Wilson',
  scope: 'shared',
  fixedFilter: { clientIds: [CLIENT_ID] },
};

async function renderList(sessions = [buildRemoteSession()]) {
  const shared = { clients: [buildSharedClient()], sessions };
  const services = await renderSignedInApp({
    user: buildViewer(),
    server: createViewerServer(shared),
    route: { name: ROUTES.REMOTE_SESSIONS, params: PARAMS },
  });
  await screen.findByText(sessions.length > 0 ? /^Personal care/ : 'No sessions here yet');
  return { ...services, shared };
}

function notifyChange({ sockets }, topic) {
  return act(async () => sockets.at(-1).emitMessage({ type: 'changed', topic }));
}

function expectLastSearch(server, expectedFields) {
  return waitFor(() =>
    expect(server.listRequests(SEARCH_ROUTE).at(-1).body).toMatchObject(expectedFields),
  );
}

it('shows a new session after a notification', async () => {
  const services = await renderList([]);
  services.shared.sessions = [buildRemoteSession()];

  await notifyChange(services, 'sessions');

  expect(await screen.findByText(/^Personal care/)).toBeOnTheScreen();
});

it('sends the search text with the fixed filter', async () => {
  const { server } = await renderList();

  await fillField('Search notes or names', ' shower ');

  await expectLastSearch(server, { scope: 'shared', clientIds: [CLIENT_ID], query: 'shower' });
});

it('sends a chosen filter', async () => {
  const { server } = await renderList();

  await pressButton('Filters');
  await pressByRole('checkbox', 'Weak');

  await expectLastSearch(server, { bands: ['weak'] });
});

it('appends the next page at the end of the list', async () => {
  const services = await renderList();
  const nextPage = { items: [buildRemoteSession({ serviceType: 'Transport' })], hasMore: false };
  const firstPage = { items: services.shared.sessions, hasMore: true, nextCursor: 'page-2' };
  services.server.stubRoute(SEARCH_ROUTE, ({ body }) => ({
    body: body.cursor === 'page-2' ? nextPage : firstPage,
  }));
  await notifyChange(services, 'sessions');
  await screen.findByLabelText('Loading more sessions');

  await fireEventAsync(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached');

  await screen.findByText(/^Transport/);
  expect(screen.getByText(/^Personal care/)).toBeOnTheScreen();
});

it('lists a session whose client snapshot was removed by tampering', async () => {
  await renderList([{ ...buildRemoteSession(), client: undefined }]);

  expect(screen.getByRole('button', { name: /Personal care/ })).toBeOnTheScreen();
});

it('replaces the list and its title with an explanation after a 403', async () => {
  const services = await renderList();
  services.shared.clients = [];

  await notifyChange(services, 'access');

  await screen.findByText('No longer shared with you');
  expect(screen.queryByText(/Margaret/)).toBeNull();
});
