import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useCancellableTask } from './useCancellableTask';
import { isUnfinished, SERVER_JOBS_KEY, useServerJobs } from './useExportJobs';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import {
  cancelExportJob,
  isSameExportFilter,
  pickExportFilter,
  putExportJob,
  shareArchive,
} from '@/services/exports/exportsApi';

/**
 * Requests, follows, cancels and downloads an export archive. Pass the result to `ArchiveActions`.
 *
 * `job` is the archive last requested or opened, or one that the server was already preparing. It
 * always matches `filter`, so that nobody shares other records than the screen describes. The
 * filter `{}` selects all of the account's own data.
 */
export function useExportArchive(filter) {
  const { crypto, sharing } = useServices();
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { data: jobs = [], error: pollError, refetch } = useServerJobs();
  const [jobId, setJobId] = useState(null);

  const matchingJobs = jobs.filter((other) => isSameExportFilter(other, filter));
  const job = matchingJobs.find(({ id }) => id === jobId) ?? matchingJobs.find(isUnfinished);
  if (job && job.id !== jobId) setJobId(job.id);

  async function storeJob(savedJob) {
    await queryClient.cancelQueries({ queryKey: SERVER_JOBS_KEY });
    queryClient.setQueryData(SERVER_JOBS_KEY, (cachedJobs = []) => [
      savedJob,
      ...cachedJobs.filter(({ id }) => id !== savedJob.id),
    ]);
    setJobId(savedJob.id);
  }

  const change = useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSuccess: storeJob,
    // The server may have accepted a request whose response was lost.
    onError: () => void refetch(),
  });

  const download = useCancellableTask(async (readyJob, options) => {
    try {
      await shareArchive({ api, sharing }, readyJob, options);
    } catch (error) {
      if (error.code === 'export_expired') await storeJob({ ...readyJob, status: 'expired' });
      else throw error;
    }
  });

  /** Follows `nextJob`; without one, lets go of a finished job. */
  function openJob(nextJob) {
    change.reset();
    download.cancel();
    setJobId(nextJob ? nextJob.id : null);
  }

  function requestArchive(archiveFilter = filter) {
    const request = {
      ...pickExportFilter(archiveFilter),
      id: crypto.createUuid(),
      kind: 'archive',
    };
    openJob(null);
    change.mutate(() => putExportJob(api, request));
  }

  function downloadArchive(readyJob) {
    openJob(readyJob);
    return download.start(readyJob);
  }

  return {
    job,
    openJob,
    requestArchive,
    cancelArchive: () => change.mutate(() => cancelExportJob(api, job.id)),
    isSending: change.isPending,
    downloadArchive,
    cancelDownload: download.cancel,
    isDownloading: download.isRunning,
    downloadedBytes: download.progress ?? 0,
    error: change.error ?? download.error ?? (job && isUnfinished(job) ? pollError : null),
  };
}
