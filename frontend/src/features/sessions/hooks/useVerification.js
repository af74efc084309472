import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { combineVerifications, UNCHECKED } from '@/domain/verification';

// A result describes one exact copy at one moment, so none outlives its screen.
const QUERY_OPTIONS = { gcTime: 0, placeholderData: keepPreviousData };

const CHECKING = { status: 'checking' };

/** Checks the device's copy at once, and the server's copy whenever the device is online. */
export function useRecordVerification(record, verifier) {
  const { isOnline } = useSyncStatus();
  const canCheckServer = isOnline && Boolean(record.attestation);

  const deviceQuery = useQuery({
    queryKey: ['verification', 'device', record],
    queryFn: () => verifier.verifyLocalCopy(record),
    ...QUERY_OPTIONS,
  });
  const serverQuery = useQuery({
    queryKey: ['verification', 'server', record],
    queryFn: () => verifier.verifyServerCopy(record),
    enabled: canCheckServer,
    ...QUERY_OPTIONS,
  });

  const deviceResult = deviceQuery.isError ? UNCHECKED : (deviceQuery.data ?? CHECKING);

  return {
    verification: combineVerifications(deviceResult, serverQuery.data),
    verifyAgain: () =>
      Promise.all([deviceQuery.refetch(), canCheckServer && serverQuery.refetch()]),
  };
}

export function useVerification(session) {
  return useRecordVerification(session, useAccount().verifier);
}
