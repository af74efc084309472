import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildUser, CLIENT_ID } from '@test/factories';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';
import { buildAdmin, buildMember, buildProviderClient, PROVIDER, setServerUser } from '@test/teams';

const PRIVATE_OPTION = /Keep this client private/;

function renderForm({ user = buildMember(), client } = {}) {
  return renderSignedInApp({
    tab: ROUTES.CLIENTS,
    route: { name: ROUTES.CLIENT_FORM, params: client && { clientId: CLIENT_ID } },
    user,
    clients: client ? [client] : [],
    isOnline: false,
  });
}

async function saveNewClient(services) {
  await fillField('Full name', 'Kirra Walker');
  await pressButton('Save Client');
  await screen.findByText('Kirra Walker');
  return (await (await openSignedInAccount(services)).clientStore.listClients())[0];
}

it('gives a member’s new client to the provider', async () => {
  const services = await renderForm();

  expect((await saveNewClient(services)).providerId).toBe(PROVIDER.id);
  expect(screen.getByText('Team')).toBeOnTheScreen();
});

it('keeps a private client from the provider', async () => {
  const services = await renderForm();

  await pressByRole('checkbox', PRIVATE_OPTION);

  expect((await saveNewClient(services)).providerId).toBeUndefined();
  expect(screen.getByText('Not in team')).toBeOnTheScreen();
});

it.each([
  ['an account without a team', { user: buildUser() }],
  ['an existing client', { client: buildProviderClient() }],
])('does not offer the private option for %s', async (_, options) => {
  await renderForm(options);
  await screen.findByLabelText('Full name');

  expect(screen.queryByRole('checkbox', { name: PRIVATE_OPTION })).toBeNull();
});

it('says how to bring a private client into the team', async () => {
  await renderForm({ user: buildAdmin(), client: buildClient() });

  expect(await screen.findByText(/add them again as a team client/)).toBeOnTheScreen();
});

it('tells a private client from the provider’s of the same name on Start Session', async () => {
  await renderSignedInApp({
    route: { name: ROUTES.START_SESSION },
    user: buildMember(),
    clients: [buildClient({ id: randomUUID() }), buildProviderClient()],
    isOnline: false,
  });

  expect(await screen.findByText(/^Team · /)).toBeOnTheScreen();
  expect(screen.getByText(/^Not in team · /)).toBeOnTheScreen();
});

it('does not let a worker remove the provider’s client', async () => {
  await renderForm({ client: buildProviderClient() });
  await screen.findByLabelText('Full name');

  expect(screen.queryByRole('button', { name: /Remove|Delete|Archive/ })).toBeNull();
});

it('warns the admin that removal affects the whole team', async () => {
  await renderForm({ user: buildAdmin(), client: buildProviderClient() });

  await pressButton('Remove Client');

  expect(await screen.findByText('Remove Margaret Wilson for the whole team?')).toBeOnTheScreen();
});

it('tells a worker that only the admin restores an archived client', async () => {
  await renderForm({ client: buildProviderClient({ archived: true }) });

  expect(await screen.findByText(/admin can restore them/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('clears the open form when the member is removed', async () => {
  const services = await renderForm({ client: buildProviderClient() });
  await screen.findByLabelText('Full name');

  setServerUser(services.server, buildUser());
  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('This client is no longer in your list.')).toBeOnTheScreen();
});
