import { respondWith, respondWithError, respondWithList } from './fakeResponses';

import { DAY_MS, toInstant } from '@/domain/time';

const ARCHIVE_BYTES = new Uint8Array(2048);

/** Finishes the queued job `id`, as the server's worker does. `changes` override its fields. */
export function completeArchiveJob(database, id, changes) {
  database.exportJobs.set(id, {
    ...database.exportJobs.get(id),
    status: 'ready',
    sessionCount: 1,
    completedCount: 1,
    mismatchCount: 0,
    fileUri: `/exports/${id}/archive`,
    fileName: 'VisitSeal-archive.zip',
    sizeBytes: ARCHIVE_BYTES.length,
    expiresAt: toInstant(Date.now() + 7 * DAY_MS),
    ...changes,
  });
}

export function createExportRoutes({ exportJobs }) {
  return {
    'GET /exports': ({ user }) =>
      respondWithList([...exportJobs.values()].filter((job) => job.userId === user.id).reverse()),

    'PUT /exports/:id': ({ user, params: { id }, body }) => {
      const status = body.kind === 'pdf' ? 'ready' : 'queued';
      const defaults = { scope: 'own', createdAt: toInstant(Date.now()), completedCount: 0 };
      if (!exportJobs.has(id)) {
        exportJobs.set(id, { ...defaults, ...body, id, userId: user.id, status });
      }
      return respondWith(exportJobs.get(id));
    },

    'POST /exports/:id/cancel': ({ params: { id } }) => {
      exportJobs.set(id, { ...exportJobs.get(id), status: 'cancelled' });
      return respondWith(exportJobs.get(id));
    },

    'GET /exports/:id/archive': ({ params: { id } }) =>
      exportJobs.get(id).status === 'ready'
        ? respondWith(ARCHIVE_BYTES)
        : respondWithError(410, 'export_expired'),
  };
}
