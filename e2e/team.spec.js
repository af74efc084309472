import { createUniqueEmail } from '../dev/seed/createAccount';
import { addTeamSession, createTeam } from '../dev/seed/createTeam';

import { addClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { getButton, getShownText, openTab } from './support/locators';
import { waitForServerSession } from './support/serverSessions';
import { openTeam, submitInvitation } from './support/teams';
import { CLIENT, recordVisit } from './support/visits';

const ADDRESS = '14 Wattle Street, Haberfield';
const ONE_WORKER_TEAM = { clients: [{ ...CLIENT, address: ADDRESS }], workers: [{}] };

async function getProvider(admin) {
  return (await admin.api.get('/provider')).data;
}

async function listTeamSessions(admin) {
  return (await admin.api.post('/sessions/search', { scope: 'provider' })).data.items;
}

async function recordVisitOffline(device) {
  await getButton(device.page, `Start a visit with ${CLIENT.name}`).waitFor();
  await device.updateSettings({ network: 'offline' });
  await recordVisit(device.page);
  await expect(getShownText(device.page, 'Not synced')).toBeVisible();
}

test('acceptance 12: a sixth worker is refused with a limit message', async ({
  page,
  device,
  stack,
}) => {
  const { admin } = await createTeam(stack, { workers: Array(5).fill({}) });
  await device.signIn(admin.email);
  await openTeam(page);

  await submitInvitation(page, createUniqueEmail());

  await expect(page.getByRole('alert')).toContainText('reached its limit of 5 workers');
  expect((await getProvider(admin)).invitations).toEqual([]);
});

test('an admin sets up a provider, and the invited worker joins and gets its client', async ({
  page,
  signInAs,
  createAccount,
  openDevice,
}) => {
  const [worker] = await Promise.all([
    createAccount({ plan: 'free' }),
    signInAs({ name: 'Ruth Okafor', plan: 'provider' }),
  ]);
  await openTab(page, 'Settings');
  await getButton(page, /^Set up a team/).click();
  await page.getByRole('textbox', { name: 'Provider name' }).fill('Banksia Supports');
  await page.getByRole('textbox', { name: 'ABN' }).fill('51 824 753 556');
  await getButton(page, 'Create team').click();
  await openTab(page, 'Clients');
  await addClient(page, CLIENT);
  await openTeam(page);
  await submitInvitation(page, ` ${worker.email.toUpperCase()} `);

  const workerDevice = await openDevice();
  await workerDevice.signIn(worker.email);
  await getButton(workerDevice.page, 'Review invitation').click();
  await getButton(workerDevice.page, 'Join team').click();

  await expect(getButton(workerDevice.page, `Start a visit with ${CLIENT.name}`)).toBeVisible();
  await expect(getButton(page, /^Priya Sharma/)).toBeVisible();
});

test('a worker records offline for a client that the admin added', async ({ device, stack }) => {
  const { admin, workers } = await createTeam(stack, ONE_WORKER_TEAM);
  await device.signIn(workers[0].email);

  await recordVisitOffline(device);
  await device.updateSettings({ network: 'online' });

  const worker = { name: 'Priya Sharma', businessName: 'Banksia Supports', abn: '51824753556' };
  await expect.poll(() => listTeamSessions(admin)).toMatchObject([{ status: 'finalised', worker }]);
});

test('a removed worker’s unsynced session arrives flagged, and the client leaves the device', async ({
  page,
  device,
  stack,
}) => {
  const { admin, workers } = await createTeam(stack, ONE_WORKER_TEAM);
  await device.signIn(workers[0].email);
  await recordVisitOffline(device);
  expect(await device.readStoreText()).toContain(ADDRESS);

  await admin.api.delete(`/provider/workers/${workers[0].user.id}`);
  await device.updateSettings({ network: 'online' });

  await expect(getShownText(page, 'Not synced')).toBeHidden();
  await expect
    .poll(() => listTeamSessions(admin))
    .toMatchObject([{ attestation: { flags: ['former_member'] } }]);
  await expect.poll(() => device.readStoreText()).not.toContain(ADDRESS);
});

test('a removed worker on Free can still upload a signed session with photos', async ({
  stack,
}) => {
  const { admin, workers } = await createTeam(stack, ONE_WORKER_TEAM);
  const startAt = new Date().toISOString();
  await admin.api.delete(`/provider/workers/${workers[0].user.id}`);

  await addTeamSession(admin, workers[0], { startAt, isSigned: true, photos: ['meal'] });

  expect(await listTeamSessions(admin)).toHaveLength(1);
});

test('a session with a private client is not visible to the admin', async ({
  page,
  device,
  stack,
}) => {
  const { admin, workers } = await createTeam(stack, { workers: [{}] });
  await device.signIn(workers[0].email);
  await addClient(page, { ...CLIENT, isPrivate: true });

  await recordVisit(page);

  const session = await waitForServerSession(workers[0]);
  expect(session.worker).toEqual({ name: 'Priya Sharma' });
  expect(await listTeamSessions(admin)).toEqual([]);
  expect((await admin.api.get('/clients')).data.items).toEqual([]);
});

test('a worker who leaves loses the provider’s clients', async ({ page, device, stack }) => {
  const { admin, workers } = await createTeam(stack, ONE_WORKER_TEAM);
  await device.signIn(workers[0].email);
  await getButton(page, `Start a visit with ${CLIENT.name}`).waitFor();
  await openTab(page, 'Settings');
  await getButton(page, /^Banksia Supports/).click();

  await getButton(page, 'Leave team').click();
  await getButton(page, 'Yes, leave').click();

  await expect.poll(() => device.readStoreText()).not.toContain(CLIENT.name);
  expect((await getProvider(admin)).workers).toEqual([]);
});
