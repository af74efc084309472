import { randomUUID } from 'node:crypto';

import { createSignedInAccount, openSignedInAccount } from '@test/fakes/createSignedInServices';
import { respondWithError } from '@test/fakes/fakeResponses';

const ROUTE = 'PUT /exports/:id';

function buildExport(filter = {}) {
  return { id: randomUUID(), filter, sessionCount: 3 };
}

async function saveOffline(exports) {
  const account = await createSignedInAccount({ isOnline: false });
  for (const pdfExport of exports) await account.pdfExportLog.saveJob(pdfExport);
  await account.pdfExportLog.reportPendingJobs();
  account.services.network.setOnline(true);
  return { ...account, server: account.services.server };
}

it('reports a job that was saved offline in the first sync after a restart', async () => {
  const pdfExport = buildExport({ fundingType: 'ndis' });
  const { services, server } = await saveOffline([pdfExport]);
  const { syncEngine } = await openSignedInAccount(services);

  await syncEngine.start();
  syncEngine.stop();

  expect(server.database.exportJobs.get(pdfExport.id)).toMatchObject({
    kind: 'pdf',
    fundingType: 'ndis',
    sessionCount: 3,
  });
});

it('neither stores nor sends the names that the cover prints', async () => {
  const { pdfExportLog, server } = await saveOffline([buildExport({ clientNames: ['Kirra'] })]);

  await pdfExportLog.reportPendingJobs();

  expect(JSON.stringify([await pdfExportLog.listJobs(), server.requests])).not.toContain('Kirra');
});

it.each([
  ['own', 1],
  ['shared', 0],
  ['provider', 0],
])('keeps, of a reported job with the scope %s, %i copies', async (scope, expectedCount) => {
  const { pdfExportLog } = await saveOffline([buildExport({ scope })]);

  await pdfExportLog.reportPendingJobs();

  expect(await pdfExportLog.listJobs()).toHaveLength(expectedCount);
});

it('keeps one job for the parts of one pack', async () => {
  const pdfExport = buildExport();

  const { pdfExportLog } = await saveOffline([pdfExport, pdfExport]);

  expect(await pdfExportLog.listJobs()).toHaveLength(1);
});

it.each([
  [503, 2],
  [422, 1],
])('after HTTP %i, sends a job %i times in two reports', async (status, expectedCount) => {
  const { pdfExportLog, server } = await saveOffline([buildExport()]);
  server.stubRoute(ROUTE, respondWithError(status, 'failed'));

  await pdfExportLog.reportPendingJobs();
  await pdfExportLog.reportPendingJobs();

  expect(server.listRequests(ROUTE)).toHaveLength(expectedCount);
});

it('drops an old job only after the server has it', async () => {
  const { pdfExportLog, server } = await saveOffline(
    Array.from({ length: 25 }, () => buildExport()),
  );

  await pdfExportLog.reportPendingJobs();

  expect(server.database.exportJobs.size).toBe(25);
  expect(await pdfExportLog.listJobs()).toHaveLength(20);
});
