import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { appendAmendment, buildClient, buildFinalisedSession } from '@test/factories';
import { fillField, pressButton, renderSignedInApp } from '@test/renderApp';

const otherClient = buildClient({ id: randomUUID(), name: 'Kirra Walker' });

async function openClient({ client = buildClient(), sessions } = {}) {
  const clients = [client, otherClient];
  await renderSignedInApp({ tab: ROUTES.CLIENTS, clients, sessions, isOnline: false });
  await pressButton(new RegExp(client.name));
}

it("shows the client's details", async () => {
  await openClient({ client: buildClient({ dob: '1941-03-09', address: '14 Wattle Street' }) });

  expect(await screen.findByText('9 Mar 1941')).toBeOnTheScreen();
  expect(screen.getByText('14 Wattle Street')).toBeOnTheScreen();
});

it("totals only this client's sessions, without voided ones", async () => {
  const sessions = [
    buildFinalisedSession(),
    buildFinalisedSession({ startAt: '2027-01-11T12:00:00.000Z' }),
    appendAmendment(buildFinalisedSession(), { field: 'void', newValue: 'true' }),
    buildFinalisedSession({ clientId: otherClient.id }),
  ];
  await openClient({ sessions });

  expect(await screen.findByText('14 h')).toBeOnTheScreen();
});

it('starts a session with the client selected', async () => {
  await openClient();

  await pressButton('Start Session');

  await screen.findByRole('heading', { name: 'Start Session' });
  expect(screen.getByText(buildClient().name)).toBeOnTheScreen();
  expect(screen.queryByText(otherClient.name)).toBeNull();
});

it('shows an edit after saving it', async () => {
  await openClient();
  await pressButton('Edit Client');

  await fillField('Full name', 'Margaret Lee');
  await pressButton('Save Client');

  expect(await screen.findByRole('heading', { name: 'Margaret Lee' })).toBeOnTheScreen();
});

it('returns to the list once the client is deleted', async () => {
  await openClient();
  await pressButton('Edit Client');

  await pressButton('Delete Client');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Clients' })).toBeOnTheScreen();
});

it('offers Start Session again after restoring an archived client', async () => {
  const client = buildClient({ archived: true });
  const route = { name: ROUTES.CLIENT_DETAIL, params: { clientId: client.id } };
  await renderSignedInApp({ route, clients: [client], isOnline: false });
  await screen.findByText('This client is archived.');
  expect(screen.queryByRole('button', { name: 'Start Session' })).toBeNull();

  await pressButton('Restore');

  expect(await screen.findByRole('button', { name: 'Start Session' })).toBeOnTheScreen();
});
