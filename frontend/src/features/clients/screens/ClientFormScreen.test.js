import { fireEvent, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { attestSession, buildClient, buildFinalisedSession, buildUser } from '@test/factories';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { fillField, pressButton, renderSignedInApp } from '@test/renderApp';

function renderForm({ client, ...options } = {}) {
  return renderSignedInApp({
    tab: ROUTES.CLIENTS,
    route: { name: ROUTES.CLIENT_FORM, params: client && { clientId: client.id } },
    user: buildUser({ sector: 'ndis' }),
    clients: client ? [client] : [],
    isOnline: false,
    ...options,
  });
}

async function listClientsAfterClose(services) {
  await screen.findByRole('heading', { name: 'Participants' });
  return (await openSignedInAccount(services)).clientStore.listClients();
}

it('shows a new client in the list while offline', async () => {
  await renderForm();

  await fillField('Full name', '  Kirra Walker ');
  await pressButton('Save Participant');

  expect(await screen.findByText('Kirra Walker')).toBeOnTheScreen();
});

it('saves the picked date of birth as a local date', async () => {
  const services = await renderForm({ client: buildClient() });

  await pressButton(/^Date of birth/);
  fireEvent(screen.getByTestId('date-time-dialog'), 'confirm', new Date(1941, 2, 9));
  await pressButton('Save Participant');

  expect(await listClientsAfterClose(services)).toMatchObject([{ dob: '1941-03-09' }]);
});

it.each([
  [' ', 'Enter their name'],
  ['x'.repeat(121), 'Use 120 characters or fewer'],
])('refuses an invalid name (%#)', async (name, expectedMessage) => {
  await renderForm();

  await fillField('Full name', name);
  await pressButton('Save Participant');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('warns about an unusual NDIS number', async () => {
  await renderForm();

  await fillField('NDIS number (optional)', '12 345');

  expect(screen.getByText(/NDIS numbers have 9 digits/)).toBeOnTheScreen();
});

it('keeps the typed text when the save fails', async () => {
  const { keyValueStore } = await renderForm();
  await fillField('Full name', 'Kirra Walker');
  keyValueStore.failWritesAfter(0);

  await pressButton('Save Participant');

  await screen.findByText(/could not be saved on your phone/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Kirra Walker');
});

it('asks before leaving a changed form', async () => {
  await renderForm();
  await fillField('Full name', 'Kirra');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('deletes a client without sessions', async () => {
  const services = await renderForm({ client: buildClient() });

  await pressButton('Delete Participant');
  await pressButton('Delete');

  expect(await listClientsAfterClose(services)).toEqual([]);
});

it('archives a client with sessions', async () => {
  const sessions = [attestSession(buildFinalisedSession())];
  const services = await renderForm({ client: buildClient(), sessions });

  await pressButton('Archive Participant');
  await pressButton('Archive');

  expect(await listClientsAfterClose(services)).toMatchObject([{ archived: true }]);
});

it('keeps the typed text when an archived client is restored', async () => {
  const services = await renderForm({ client: buildClient({ archived: true }) });
  await fillField('Full name', 'Margaret Lee');

  await pressButton('Restore');
  await screen.findByRole('button', { name: 'Delete Participant' });
  await pressButton('Save Participant');

  expect(await listClientsAfterClose(services)).toMatchObject([
    { name: 'Margaret Lee', archived: false },
  ]);
});
