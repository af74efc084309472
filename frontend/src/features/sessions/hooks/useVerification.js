import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { combineVerifications, UNCHECKED } from '@/domain/verification';

// A result describes one exact copy at one moment, so none outlives its screen.
const QUERY_OPTIONS = { gcTime: 0, placeholderData: keepPreviousData };

const CHECKING = { status: 'checking' };

/** Checks the device's copy at once, and the server's copy whenever the device is online. */
export function useVerification(session) {
  const { verifier } = useAccount();
  const { isOnline } = useSyncStatus();
  const canCheckServer = isOnline && Boolean(session.attestation);

  const deviceQuery = useQuery({
    queryKey: ['verification', 'device', session],
    queryFn: () => verifier.verifyLocalCopy(session),
    ...QUERY_OPTIONS,
  });
  const serverQuery = useQuery({
    queryKey: ['verification', 'server', session],
    queryFn: () => verifier.verifyServerCopy(session),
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
