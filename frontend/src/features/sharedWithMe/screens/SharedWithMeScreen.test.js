import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { CLIENT_ID } from '@test/factories';
import { respondWithError } from '@test/fakes/fakeResponses';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';
import {
  buildRemoteSession,
  buildSharedClient,
  buildViewer,
  createViewerServer,
} from '@test/sharing';

async function renderViewer({ clients = [buildSharedClient()], ...options } = {}) {
  jest.setSystemTime(new Date(2027, 0, 15, 12));
  const shared = { clients, sessions: [buildRemoteSession()] };
  const server = createViewerServer(shared);
  const user = buildViewer();
  return { ...(await renderSignedInApp({ user, server, ...options })), shared, user };
}

function notifyAccessChange({ sockets }) {
  return act(async () => sockets.at(-1).emitMessage({ type: 'changed', topic: 'access' }));
}

it('gives an account that only views three tabs', async () => {
  await renderViewer();

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Shared With Me',
    'Export',
    'Settings',
  ]);
});

it('says which address to have invited while nothing is shared', async () => {
  await renderViewer({ clients: [] });

  expect(await screen.findByText(/amira@example\.com/)).toBeOnTheScreen();
});

it('says who shared each client', async () => {
  const fields = { name: 'Kirra Walker', sharedByName: 'Ana Lee', providerName: 'Banksia' };

  await renderViewer({
    clients: [buildSharedClient(), buildSharedClient({ id: randomUUID(), ...fields })],
  });

  const cards = await screen.findAllByRole('button', { name: /Shared by/ });
  expect(cards[0]).toHaveTextContent(/Margaret Wilson.*Shared by Priya Sharma/);
  expect(cards[1]).toHaveTextContent(/Kirra Walker.*Shared by Ana Lee, Banksia/);
});

it.each([
  [{}, /No visits yet$/],
  [{ lastSessionDate: '2027-01-08', isLastSessionEnteredLater: false }, /Last session 8 Jan 2027$/],
  [{ lastSessionDate: '2027-01-08', isLastSessionEnteredLater: true }, /2027 \(entered later\)$/],
])('describes the last session of %j', async (fields, expectedText) => {
  await renderViewer({ clients: [buildSharedClient(fields)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('searches a long list without accents', async () => {
  const names = ['Thanh Nguyễn', 'Kirra', 'Joan', 'Helen', 'Dimitri'];
  await renderViewer({ clients: names.map((name) => buildSharedClient({ id: name, name })) });

  await fillField('Search by name', 'nguyen');

  expect(screen.getAllByRole('button', { name: /Shared by/ })).toHaveLength(1);
});

it('explains an ended share without naming the client', async () => {
  const services = await renderViewer();
  await screen.findByText('Margaret Wilson');
  services.shared.clients = [];

  await notifyAccessChange(services);

  await screen.findByText('A client is no longer shared with you');
  expect(screen.queryByText(/Margaret/)).toBeNull();
});

it('marks the list as possibly outdated while offline', async () => {
  const { network } = await renderViewer();
  await screen.findByText('Margaret Wilson');

  await act(async () => network.setOnline(false));

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
});

it.each(['Shared With Me', 'Export'])(
  'asks to sign in on %s when the token is revoked',
  async (tab) => {
    const { server, sockets } = await renderViewer();
    await screen.findByText('Margaret Wilson');
    await pressByRole('tab', tab);
    server.stubRoute('GET /shared-clients', respondWithError(401, 'invalid_token'));

    await act(async () => sockets.at(-1).emitClose(4401));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);

it('opens from Home for an account that also records', async () => {
  await renderViewer({ user: buildViewer({ role: 'worker', hasSharedClients: true }) });

  await pressButton(/^Shared With Me/);

  expect(await screen.findByText('Margaret Wilson')).toBeOnTheScreen();
});

describe('Export', () => {
  it('prints the shared sessions on the Free plan', async () => {
    const { sharing } = await renderViewer();
    await pressByRole('tab', 'Export');

    await pressButton('Export PDF');

    await waitFor(() => expect(sharing.shareBytes).toHaveBeenCalled(), { timeout: 20_000 });
  });

  it('lists no earlier export of a client that is no longer shared', async () => {
    const { server, user } = await renderViewer();
    [CLIENT_ID, randomUUID()].forEach((clientId) => {
      const job = { id: randomUUID(), userId: user.id, kind: 'pdf', status: 'ready' };
      const fields = { scope: 'shared', sessionCount: 1, createdAt: '2027-01-14T01:00:00.000Z' };
      server.database.exportJobs.set(job.id, { ...job, ...fields, clientIds: [clientId] });
    });

    await pressByRole('tab', 'Export');

    const rows = await screen.findAllByRole('button', { name: /^Export again/ });
    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveTextContent(/Margaret Wilson/);
  });

  it('has nothing to export once the only share has ended', async () => {
    const services = await renderViewer();
    await pressByRole('tab', 'Export');
    await screen.findByRole('button', { name: 'Export PDF' });
    services.shared.clients = [];

    await notifyAccessChange(services);

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });
});
