import { getDateDaysAgo } from '../dev/seed/localTime';

import { exportArchive, listExportJobs } from './support/archives';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';
import { exportPdf } from './support/visits';

import { addDays, getMonthRange } from '@/domain/dateRanges';
import { computeSha256 } from '@test/factories';

const CLIENTS = [{ name: 'Kirra Walker' }, { name: 'Thanh Nguyen' }];
const LAST_MONTH = getMonthRange(getDateDaysAgo(0), -1);
const LAST_MONTH_SESSION = { date: LAST_MONTH.fromDate };

/** Opens Export for last month, and for `clientName` if given. */
async function selectLastMonth(page, { clientName, expectedCount }) {
  await openTab(page, 'Export');
  await getButton(page, /^Date range/).click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  if (clientName) await page.getByRole('checkbox', { name: clientName }).click();
  await getButton(page, `Use ${expectedCount} session`).click();
}

test('acceptance 9: the NDIS sector says Participant on screen and in the PDF', async ({
  page,
  device,
  signInAs,
}) => {
  await signInAs({ sector: 'ndis', clients: CLIENTS, sessions: [LAST_MONTH_SESSION] });

  await openTab(page, 'Participants');
  await expect(page.getByRole('heading', { name: 'Participants', exact: true })).toBeVisible();
  await selectLastMonth(page, { expectedCount: 1 });
  const pdf = await exportPdf(device);

  expect(pdf.text).toContain('Participant');
  expect(pdf.text).not.toMatch(/client/i);
  for (const pageText of pdf.pages) expect(pageText).toContain('NDIA audit format');
});

test("acceptance 10: a pack holds only one client's sessions of last month", async ({
  page,
  device,
  signInAs,
}) => {
  const { fromDate, toDate } = LAST_MONTH;
  await signInAs({
    clients: CLIENTS,
    sessions: [
      { date: addDays(fromDate, -1), startTime: '23:30', notes: 'Note: month before.' },
      { date: fromDate, startTime: '08:00', notes: 'Note: first day.' },
      { date: addDays(fromDate, 9), clientIndex: 1, notes: 'Note: other person.' },
      { date: toDate, startTime: '23:30', durationMin: 20, notes: 'Note: last day.' },
      { date: addDays(toDate, 1), startTime: '00:00', durationMin: 1, notes: 'Note: month after.' },
    ],
  });

  await selectLastMonth(page, { clientName: 'Kirra Walker', expectedCount: 2 });
  const pdf = await exportPdf(device);

  expect(pdf.fileName).toBe(`Evidence pack - ${fromDate} to ${toDate} - Kirra Walker.pdf`);
  expect(pdf.text.match(/Note: [a-z ]+/g)).toEqual(['Note: first day', 'Note: last day']);
  expect(pdf.text).not.toContain('Thanh');
});

test('a pack exported offline is recorded on the server after reconnecting', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs({ clients: CLIENTS, sessions: [LAST_MONTH_SESSION] });
  await selectLastMonth(page, { clientName: 'Kirra Walker', expectedCount: 1 });
  await device.updateSettings({ network: 'offline' });

  await exportPdf(device);
  await device.updateSettings({ network: 'online' });

  await expect
    .poll(() => listExportJobs(account))
    .toMatchObject([
      { kind: 'pdf', ...LAST_MONTH, clientIds: [account.clients[0].id], sessionCount: 1 },
    ]);
});

test('an archive is prepared, downloaded and shared through the app', async ({
  page,
  device,
  signInAs,
}) => {
  const sessions = [{ ...LAST_MONTH_SESSION, photos: ['meal'] }];
  const account = await signInAs({ clients: CLIENTS, sessions });
  await selectLastMonth(page, { expectedCount: 1 });

  const archive = await exportArchive(device);

  const [job] = await listExportJobs(account);
  expect(job).toMatchObject({ sessionCount: 1, mismatchCount: 0, fileName: archive.fileName });
  expect(computeSha256(archive.bytes)).toBe(job.sha256);
  expect(archive.bytes.includes('sessions.csv')).toBe(true);
});
