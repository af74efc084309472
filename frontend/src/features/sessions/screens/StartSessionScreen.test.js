import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { buildClient, buildFinalisedSession, buildSession, buildUser } from '@test/factories';
import { fillField, pressButton, renderSignedInApp } from '@test/renderApp';
import { readOpenSessions } from '@test/renderSession';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T03:00:00.000Z') }));

function renderStart(options) {
  const route = { name: ROUTES.START_SESSION };
  return renderSignedInApp({ route, clients: [buildClient()], isOnline: false, ...options });
}

function buildClients(names) {
  return names.map((name, index) => buildClient({ id: `client-${index}`, name }));
}

async function selectService(value) {
  await screen.findByText('This visit');
  if (Platform.OS === 'ios') await pressButton(/^Service type/);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
}

async function startAndReadSessions(services) {
  await pressButton('Start Session');
  await screen.findByRole('button', { name: 'End Session' });
  return readOpenSessions(services);
}

it('starts the chosen service for the chosen client', async () => {
  const services = await renderStart({ clients: buildClients(['Kirra Walker', 'Mei Chen']) });

  await pressButton(/Mei Chen/);
  await selectService('Meals');

  const expectedSession = { client: { name: 'Mei Chen' }, serviceType: 'Meals' };
  expect(await startAndReadSessions(services)).toMatchObject([expectedSession]);
});

it.each(['Respite', 'Dog walking'])('repeats the last service type, %s', async (serviceType) => {
  const services = await renderStart({ sessions: [buildFinalisedSession({ serviceType })] });

  expect(await startAndReadSessions(services)).toMatchObject([{ serviceType }]);
});

it('starts a typed service type', async () => {
  const services = await renderStart();

  await selectService('other');
  await fillField('Describe the service', ' Dog walking ');

  expect(await startAndReadSessions(services)).toMatchObject([{ serviceType: 'Dog walking' }]);
});

it.each([
  ['Choose a client.', { clients: buildClients(['Kirra Walker', 'Mei Chen']) }],
  ['Choose a service type.', {}],
  ['Enter the name of the worker who came.', { user: buildUser({ role: 'recipient' }) }],
])('asks for what is missing: %s', async (expectedMessage, options) => {
  await renderStart(options);

  await pressButton('Start Session');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('finds one of many clients without typing accents', async () => {
  await renderStart({ clients: buildClients([...'ABCDEFG', 'Thanh Nguyễn']) });

  await fillField('Search clients', 'nguyen');

  expect(screen.getByRole('button', { name: /Thanh Nguyễn/ })).toBeOnTheScreen();
});

it('offers to add a client when the search matches none', async () => {
  await renderStart({ clients: buildClients([...'ABCDEFG']) });
  await fillField('Search clients', 'Zoe');

  await pressButton('Add Client');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

it('offers to add a client when every client is archived', async () => {
  await renderStart({ clients: [buildClient({ archived: true })] });

  expect(await screen.findByRole('button', { name: 'Add Client' })).toBeOnTheScreen();
});

it("records a recipient's visit with the visiting worker's name", async () => {
  const clients = [...buildClients(['Arthur Bell']), buildClient({ isSelf: true })];
  const services = await renderStart({ user: buildUser({ role: 'recipient' }), clients });

  await fillField("Support worker's name", 'Liam Carter');
  await selectService('Meals');

  expect(await startAndReadSessions(services)).toMatchObject([
    { client: { name: 'Margaret Wilson' }, visitingWorkerName: 'Liam Carter' },
  ]);
});

it('reports a session that could not be saved', async () => {
  const { keyValueStore } = await renderStart();
  await selectService('Meals');
  keyValueStore.failWritesAfter(0);

  await pressButton('Start Session');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
});

describe('while a session is running', () => {
  const running = buildSession();

  it('ends it before starting the next', async () => {
    const services = await renderStart({ sessions: [running] });

    await pressButton('Start Session');
    await pressButton('End it and start');

    await screen.findByRole('button', { name: 'End Session' });
    expect(await readOpenSessions(services)).toMatchObject([
      { status: 'active' },
      { id: running.id, status: 'ended' },
    ]);
  });

  it('changes nothing when the prompt is declined', async () => {
    const services = await renderStart({ sessions: [running] });

    await pressButton('Start Session');
    await pressButton('Cancel');

    expect(await readOpenSessions(services)).toEqual([running]);
  });

  it('ends each of two running sessions before starting the next', async () => {
    const services = await renderStart({ sessions: [running, buildSession({ id: 'copy' })] });

    await pressButton('Start Session');
    await pressButton('End it and start');
    await pressButton('End it and start');

    await screen.findByRole('button', { name: 'End Session' });
    const statuses = (await readOpenSessions(services)).map(({ status }) => status);
    expect(statuses).toEqual(['active', 'ended', 'ended']);
  });

  it("does not offer to end it while another device's session blocks the start", async () => {
    const startAt = '2027-01-11T20:00:00.000Z';
    const earlier = buildSession({ id: 'earlier', deviceId: 'other-device', startAt });
    await renderStart({ sessions: [running, earlier] });

    await pressButton('Start Session');

    expect(await screen.findByRole('button', { name: 'Open that session' })).toBeOnTheScreen();
  });

  it('opens it instead when another device started it', async () => {
    await renderStart({ sessions: [{ ...running, deviceId: 'other-device' }] });

    await pressButton('Start Session');
    await pressButton('Open that session');

    expect(await screen.findByText('Started on another phone')).toBeOnTheScreen();
  });
});
