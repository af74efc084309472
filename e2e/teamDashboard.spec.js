import { addTeamSession, createTeam } from '../dev/seed/createTeam';

import { exportArchive, listExportJobs, prepareArchive } from './support/archives';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { openDashboard } from './support/teams';
import { exportPdf, TODAY } from './support/visits';

import { computeSha256 } from '@test/factories';

const LIVE_UPDATE_TIMEOUT_MS = 2000;
const TEAM = {
  clients: [{ name: 'Aroha Ngata' }, { name: 'Samir Haddad' }],
  workers: [
    { name: 'Mei Chen', sessions: [{ ...TODAY, isSigned: true, photos: ['meal'] }] },
    {
      name: 'Liam Carter',
      sessions: [{ ...TODAY, clientIndex: 1, isSigned: true, location: 'denied' }],
    },
  ],
};

async function signInToDashboard(device, stack) {
  const team = await createTeam(stack, TEAM);
  await device.signIn(team.admin.email);
  await openDashboard(device.page);
  await getButton(device.page, /^Mei Chen, 1 session/).waitFor();
  return team;
}

/** From the dashboard, for a worker with one session. */
async function openExportOfWorker(page, name) {
  await getButton(page, 'Export all workers').click();
  await getButton(page, /^Workers/).click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Use 1 session').click();
}

test('the open dashboard shows a new session within 2 s', async ({ page, device, stack }) => {
  const { admin, workers } = await signInToDashboard(device, stack);

  await addTeamSession(admin, workers[0], { ...TODAY, startTime: '00:02' });

  await expect(getButton(page, /^Mei Chen, 2 sessions/)).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});

test('a compliance count opens its sessions, down to a verified Detail', async ({
  page,
  device,
  stack,
}) => {
  await signInToDashboard(device, stack);

  await getButton(page, 'No location: 1 session').click();

  await expect(page.getByRole('heading', { name: 'No location' })).toBeVisible();
  await expect(getButton(page, /Finalised/)).toHaveText([/Samir Haddad.*Liam Carter/s]);
  await getButton(page, /Finalised/).click();
  await expect(getShownText(page, 'Verified')).toBeVisible();
});

test('one pack holds every worker’s sessions under the provider’s name', async ({
  page,
  device,
  stack,
}) => {
  await signInToDashboard(device, stack);
  await getButton(page, 'Export all workers').click();

  const { pages, text } = await exportPdf(device);

  expect(pages[0]).toContain('Banksia Supports ABN 51 824 753 556');
  expect(text).toContain('Mei Chen');
  expect(text).toContain('Liam Carter');
});

test('a pack of chosen workers holds nobody else’s sessions', async ({ page, device, stack }) => {
  await signInToDashboard(device, stack);
  await openExportOfWorker(page, 'Liam Carter');

  const { text } = await exportPdf(device);

  expect(text).toContain('Samir Haddad');
  expect(text).not.toMatch(/Mei Chen|Aroha Ngata/);
});

test('an archive of chosen workers holds nobody else’s sessions', async ({
  page,
  device,
  stack,
}) => {
  const { admin, workers } = await signInToDashboard(device, stack);
  await openExportOfWorker(page, 'Liam Carter');

  await prepareArchive(page);

  const jobs = await listExportJobs(admin);
  expect(jobs).toMatchObject([{ workerIds: [workers[1].user.id], sessionCount: 1 }]);
});

test('one archive holds every worker’s sessions', async ({ page, device, stack }) => {
  const { admin } = await signInToDashboard(device, stack);
  await getButton(page, 'Export all workers').click();

  const { bytes } = await exportArchive(device);

  const jobs = await listExportJobs(admin);
  expect(jobs).toMatchObject([{ scope: 'provider', sessionCount: 2, mismatchCount: 0 }]);
  expect(computeSha256(bytes)).toBe(jobs[0].sha256);
});
