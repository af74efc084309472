import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildUser } from '@test/factories';
import { fillField, pressByRole, renderSignedInApp } from '@test/renderApp';

const clients = [
  buildClient({ id: randomUUID(), name: 'Thanh Nguyễn' }),
  buildClient({ id: randomUUID(), name: 'Margaret O’Connell' }),
  buildClient({ id: randomUUID(), name: 'Kirra Walker', archived: true }),
];

function renderClients(options) {
  return renderSignedInApp({
    tab: ROUTES.CLIENTS,
    user: buildUser({ sector: 'ndis' }),
    ...options,
  });
}

it('offers to add the first client', async () => {
  await renderClients();

  await screen.findByText('No participants yet');
  expect(screen.getByRole('button', { name: 'Add Participant' })).toBeOnTheScreen();
});

it.each([
  ['nguyen', 'Thanh Nguyễn', 'Margaret O’Connell'],
  ["o'connell", 'Margaret O’Connell', 'Thanh Nguyễn'],
])('narrows the list by the query %j', async (query, expectedName, excludedName) => {
  await renderClients({ clients });

  await fillField('Search participants', query);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
  expect(screen.queryByText(excludedName)).toBeNull();
});

it('says when a search matches nobody', async () => {
  await renderClients({ clients });

  await fillField('Search participants', 'zzz');

  expect(screen.getByText('No participants found')).toBeOnTheScreen();
});

it('lists an archived client only under Archived', async () => {
  await renderClients({ clients });
  await screen.findByText('Thanh Nguyễn');
  expect(screen.queryByText('Kirra Walker')).toBeNull();

  await pressByRole('radio', 'Archived');

  expect(screen.getByText('Kirra Walker')).toBeOnTheScreen();
});

it('points to Archived when every client is archived', async () => {
  await renderClients({ clients: [buildClient({ archived: true })] });

  expect(await screen.findByText('No current participants')).toBeOnTheScreen();
});

it('offers a recipient no second client', async () => {
  const client = buildClient({ isSelf: true });
  await renderClients({ user: buildUser({ role: 'recipient' }), clients: [client] });

  await screen.findByText(client.name);

  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
