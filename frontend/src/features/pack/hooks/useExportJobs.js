import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { listExportJobs } from '@/services/exports/exportsApi';

export const SERVER_JOBS_KEY = ['exportJobs', 'server'];
export const DEVICE_JOBS_KEY = ['exportJobs', 'device'];

const POLL_INTERVAL_MS = 1500;

export function isUnfinished({ status }) {
  return status === 'queued' || status === 'running';
}

/** The server's ExportJobs, polled while an archive is being prepared. */
export function useServerJobs() {
  const { api } = useAccount();
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: SERVER_JOBS_KEY,
    queryFn: () => listExportJobs(api),
    enabled: isFocused && isOnline,
    refetchInterval: ({ state }) => (state.data?.some(isUnfinished) ? POLL_INTERVAL_MS : false),
  });
}

/** The account's exports, newest first. Those of this device never wait for the server's. */
export function useRecentExports() {
  const { pdfExportLog } = useAccount();
  const { data: serverJobs = [], refetch } = useServerJobs();
  const { data: deviceJobs = [] } = useQuery({
    queryKey: DEVICE_JOBS_KEY,
    queryFn: pdfExportLog.listJobs,
  });

  const jobsById = new Map([...serverJobs, ...deviceJobs].map((job) => [job.id, job]));
  const jobs = [...jobsById.values()].sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
  return { jobs, refresh: refetch };
}
