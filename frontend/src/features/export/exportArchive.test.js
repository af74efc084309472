import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { USER_ID } from '@test/factories';
import { completeArchiveJob } from '@test/fakes/fakeExportRoutes';
import { respondWithError } from '@test/fakes/fakeResponses';
import { createFakeServer } from '@test/fakes/fakeServer';
import { pressButton, pressByRole } from '@test/renderApp';
import { buildVisit, renderExport, THANH } from '@test/renderExport';

const POLL_INTERVAL_MS = 1500;

async function selectArchive(options) {
  const services = await renderExport(options);
  await pressByRole('radio', /^Archive/);
  return services;
}

/** `finishJob(changes)` updates the requested job on the server and lets the app poll it. */
async function requestArchive() {
  const services = await selectArchive();
  const { database } = services.server;
  await pressButton('Prepare archive');
  await screen.findByText(/^Waiting to start/);

  async function finishJob(changes) {
    completeArchiveJob(database, [...database.exportJobs.keys()][0], changes);
    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
  }
  return { ...services, finishJob };
}

function createServerWithJob(changes) {
  const server = createFakeServer();
  const job = { id: randomUUID(), userId: USER_ID, kind: 'archive', scope: 'own' };
  server.database.exportJobs.set(job.id, { ...job, createdAt: '2027-02-14T01:00:00.000Z' });
  completeArchiveJob(server.database, job.id, changes);
  return server;
}

it('requests an archive of the selected sessions', async () => {
  const { server } = await requestArchive();

  expect(server.listRequests('PUT /exports/:id')[0].body).toEqual({
    kind: 'archive',
    scope: 'own',
    fromDate: '2027-02-01',
    toDate: '2027-02-28',
    includesIncidents: false,
  });
});

it.each([
  [{ status: 'running', completedCount: 1, sessionCount: 2 }, /^1 of 2 sessions/],
  [{ status: 'ready' }, '1 session, 2 KB. Available until 22 Feb 2027.'],
  [{ mismatchCount: 1 }, /1 session in it shows a mismatch/],
  [{ status: 'failed' }, /^The archive could not be prepared/],
])('shows a job that becomes %j', async (changes, expectedText) => {
  const { finishJob } = await requestArchive();

  await finishJob(changes);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('cancels the job on the server', async () => {
  await requestArchive();

  await pressButton('Cancel');

  expect(await screen.findByText(/Archive cancelled on/)).toBeOnTheScreen();
});

it('downloads and shares a ready archive', async () => {
  const { finishJob, sharing } = await requestArchive();
  await finishJob();

  await pressButton('Download and share');

  expect(sharing.shareDownload).toHaveBeenCalledWith(
    { fileName: 'VisitSeal-archive.zip', mimeType: 'application/zip', sizeBytes: 2048 },
    expect.objectContaining({ url: expect.stringMatching(/\/exports\/.+\/archive$/) }),
  );
});

it('aborts the download on Cancel', async () => {
  const { sharing } = await renderExport({ server: createServerWithJob() });
  sharing.shareDownload.mockReturnValue(new Promise(() => {}));
  await pressButton(/^Download: All clients/);

  await pressButton('Cancel');

  expect(sharing.shareDownload.mock.lastCall[1].signal.aborted).toBe(true);
});

it.each([
  [410, /^That archive has expired/],
  [403, "You don't have access to this."],
])('offers a new archive after a download gets HTTP %i', async (status, expectedText) => {
  const { server } = await renderExport({ server: createServerWithJob() });
  server.stubRoute('GET /exports/:id/archive', { status });

  await pressButton(/^Download: All clients/);

  await screen.findByText(expectedText);
  expect(screen.getByRole('button', { name: 'Prepare archive' })).toBeEnabled();
});

it('follows an archive that was requested before the screen opened', async () => {
  const job = { status: 'running', fromDate: '2027-02-01', toDate: '2027-02-28' };

  await selectArchive({ server: createServerWithJob(job) });

  expect(await screen.findByText('Preparing your archive')).toBeOnTheScreen();
});

it('does not offer an archive of other sessions than those selected', async () => {
  const { finishJob } = await requestArchive();
  await pressButton(/^Date range/);
  await pressByRole('checkbox', THANH.name);
  await pressButton('Use 1 session');

  await finishJob();

  await screen.findByText(/Archive ready until/);
  expect(screen.queryByRole('button', { name: 'Download and share' })).toBeNull();
});

it('requests an expired archive again', async () => {
  const { server } = await renderExport({ server: createServerWithJob({ status: 'expired' }) });

  await pressButton(/^Export again: .*now expired/);

  await waitFor(() => expect(server.listRequests('PUT /exports/:id')).toHaveLength(1));
});

it('explains a refused request', async () => {
  const { server } = await selectArchive();
  server.stubRoute('PUT /exports/:id', respondWithError(409, 'export_limit_reached'));

  await pressButton('Prepare archive');

  expect(await screen.findByText(/^Two archives are already being prepared/)).toBeOnTheScreen();
});

it('needs a connection', async () => {
  await selectArchive({ isOnline: false });

  await screen.findByText("You're offline. An archive needs a connection.");
  expect(screen.getByRole('button', { name: 'Prepare archive' })).toBeDisabled();
});

it('names the unsynced sessions that the archive lacks', async () => {
  await selectArchive({ sessions: [buildVisit(THANH, '02-03')], isOnline: false });

  await screen.findByText('Not synced, so not in the archive');
  expect(screen.getByText('Thanh Nguyen, 3 Feb 2027, 12:00 pm')).toBeOnTheScreen();
});

it('says that an unfiltered archive also holds account data', async () => {
  await selectArchive({ route: { name: ROUTES.EXPORT_SESSIONS, params: {} } });

  expect(await screen.findByText(/also holds your profile/)).toBeOnTheScreen();
});
