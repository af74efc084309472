import { isRefusal } from '../api/apiErrors';
import { createLock } from '../storage/createLock';

import { pickExportFilter, putExportJob } from './exportsApi';

const STORAGE_KEY = 'pdfExports';
const MAX_REPORTED_JOB_COUNT = 20;

/** A job of others' sessions must not outlast the access to them, so only the server keeps it. */
function isRetained({ isPending, scope }, index) {
  return isPending || (scope === 'own' && index < MAX_REPORTED_JOB_COUNT);
}

/** The ExportJobs of the packs printed on this device, kept at least until the server has them. */
export function createPdfExportLog({ storage, api }) {
  const runUpdate = createLock();
  const runReport = createLock();

  /** Newest first. */
  async function listJobs() {
    return (await storage.read(STORAGE_KEY)) ?? [];
  }

  function updateJobs(getNextJobs) {
    return runUpdate(async () => {
      const jobs = getNextJobs(await listJobs());
      await storage.write(STORAGE_KEY, jobs.filter(isRetained));
    });
  }

  async function reportJob(job) {
    await putExportJob(api, job).catch((error) => {
      // Sending a refused job again cannot succeed, and would hold up the others.
      if (!isRefusal(error)) throw error;
    });
    await updateJobs((jobs) =>
      jobs.map((other) => (other.id === job.id ? { ...other, isPending: false } : other)),
    );
  }

  /** Never rejects: a job that cannot be sent now stays pending for the next sync. */
  function reportPendingJobs() {
    return runReport(async () => {
      for (const job of await listJobs()) {
        if (job.isPending) await reportJob(job);
      }
    }).catch(() => {});
  }

  /** Resolves once the job is stored; reporting it continues in the background. Idempotent. */
  async function saveJob({ id, filter, sessionCount }) {
    const job = {
      scope: 'own',
      ...pickExportFilter(filter),
      id,
      kind: 'pdf',
      status: 'ready',
      createdAt: new Date().toISOString(),
      sessionCount,
      isPending: true,
    };
    await updateJobs((jobs) => (jobs.some((other) => other.id === id) ? jobs : [job, ...jobs]));
    reportPendingJobs();
  }

  return { listJobs, saveJob, reportPendingJobs };
}
