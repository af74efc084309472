import { expect, test } from '../support/fixtures';
import { captureLoadStates, failRequests, holdRequests } from '../support/interception';
import { getButton, getShownText, openTab } from '../support/locators';
import { recordVisit } from '../support/visits';

import { DAY_MS, toInstant } from '@/domain/time';

const CLIENTS = [
  { name: 'Kirra Walker', fundingType: 'ndis' },
  { name: 'Margaret O’Connell', fundingType: 'hcp' },
  { name: 'Maria Guadalupe Papadopoulos-Wickramasinghe de la Cruz Smith', fundingType: 'private' },
];
const TODAY = { daysAgo: 0, startTime: '00:00', durationMin: 50 };

function buildArchiveJob(id, status, fields) {
  const createdAt = toInstant(Date.now() - id * DAY_MS);
  const expiresAt = toInstant(Date.now() + 6 * DAY_MS);
  const file = { fileUri: '/exports/1/archive', fileName: 'archive.zip', sizeBytes: 48_500_000 };
  const job = { id: String(id), kind: 'archive', scope: 'own', status, createdAt, expiresAt };
  return { ...job, ...file, sessionCount: 120, completedCount: 48, ...fields };
}

test('nothing to export', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await openTab(page, 'Export');
  await expect(getShownText(page, 'Nothing to export yet')).toBeVisible();
  await captureScreen('empty');
});

test('pack', async ({ page, device, signInAs, captureScreen }) => {
  const sessions = [
    { ...TODAY, isSigned: true, photos: ['meal', 'garden'] },
    { ...TODAY, clientIndex: 1 },
    { ...TODAY, clientIndex: 2 },
    { ...TODAY, status: 'ended' },
  ];
  await signInAs({ sector: 'ndis', clients: CLIENTS, sessions });
  await openTab(page, 'Export');
  await expect(getShownText(page, '3 sessions included')).toBeVisible();
  await captureScreen('choices');

  await getButton(page, /^Date range/).click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByRole('checkbox', { name: 'Kirra Walker' }).click();
  await captureScreen('filters');
  await getButton(page, 'No sessions match').click();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeHidden();
  await captureScreen('no-results');

  await getButton(page, /^Date range/).click();
  await page.getByRole('radio', { name: 'All funding types' }).click();
  await getButton(page, 'Use 1 session').click();
  await holdRequests(page, '**/sessions/*/files/*');
  await getButton(page, 'Export PDF').click();
  await captureScreen('progress');

  await getButton(page, 'Cancel').click();
  await device.updateSettings({ network: 'offline' });
  await expect(getShownText(page, /photos can't be downloaded/)).toBeVisible();
  await captureScreen('offline');
});

test('failed pack', async ({ page, stack, signInAs, captureScreen }) => {
  await signInAs({ clients: [CLIENTS[1]], sessions: [TODAY] });
  await openTab(page, 'Export');
  await failRequests(page, `${stack.devToolsUrl}/pdf`);
  await getButton(page, 'Export PDF').click();
  await page.getByRole('alert').waitFor();
  await captureScreen('pack-failed');
});

test("from a client's page", async ({ page, signInAs, captureScreen }) => {
  await signInAs({ clients: [CLIENTS[1], CLIENTS[2]], sessions: [TODAY] });
  await page.getByRole('tab', { name: 'Clients' }).click();
  await getButton(page, /Margaret/).click();
  await expect(getButton(page, 'Export sessions')).toBeVisible();
  await captureScreen('from-client');

  await getButton(page, 'Export sessions').click();
  await expect(getShownText(page, '1 session included')).toBeVisible();
  await captureScreen('preset');

  await captureLoadStates({ page, captureScreen }, 'choices', {
    keyPart: 'index/day/',
    open: () => openTab(page, 'Export'),
  });
});

test('unsynced session', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ clients: [CLIENTS[1]], sessions: [TODAY] });
  await expect(getButton(page, /Margaret.*Finalised/)).toBeVisible();
  await device.updateSettings({ network: 'offline' });
  await recordVisit(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Export');
  await device.captureSharedFile(() => getButton(page, 'Export PDF').click());
  await expect(getShownText(page, 'Pack of 2 sessions created.')).toBeVisible();
  await captureScreen('created');

  await page.getByRole('radio', { name: /^Archive/ }).click();
  await captureScreen('archive-offline');
});

test('archive', async ({ page, signInAs, captureScreen }) => {
  const earlierJobs = [buildArchiveJob(2, 'failed'), buildArchiveJob(9, 'expired')];
  let job = buildArchiveJob(1, 'running');
  await page.route('**/exports', (route) =>
    route.fulfill({ json: { items: [job, ...earlierJobs] } }),
  );
  await signInAs({ clients: [CLIENTS[1]], sessions: [TODAY] });
  await openTab(page, 'Export');
  await getButton(page, /^Show progress/).click();
  await expect(getShownText(page, 'Preparing your archive')).toBeVisible();
  await captureScreen('archive-progress');

  job = buildArchiveJob(1, 'failed');
  await expect(getShownText(page, /could not be prepared/)).toBeVisible();
  await captureScreen('archive-failed');

  job = buildArchiveJob(1, 'ready');
  await page.getByRole('tab', { name: 'Home' }).click();
  await openTab(page, 'Export');
  await expect(getShownText(page, 'Your archive is ready')).toBeVisible();
  await captureScreen('archive-ready');

  await holdRequests(page, '**/exports/1/archive');
  await getButton(page, 'Download and share').click();
  await captureScreen('archive-download');

  await getButton(page, 'Cancel').click();
  await page.route('**/exports/1/archive', (route) => route.fulfill({ status: 410 }));
  await getButton(page, 'Download and share').click();
  await expect(getShownText(page, /That archive has expired/)).toBeVisible();
  await captureScreen('archive-expired');
});
