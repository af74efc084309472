import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNow } from './useNow';

import { useAccount } from '@/context/AccountContext';
import { getFix } from '@/domain/locationFix';
import { canRetryLocation, getLocationStatus } from '@/domain/locationStatus';
import { QUERY_KEYS } from '@/services/queryKeys';

const RETRY_CHECK_INTERVAL_MS = 5000;

function describeLocation(session, edge, attempt) {
  const accuracyM = getFix(session, edge)?.accuracyM ?? null;
  return { status: getLocationStatus(session, edge, attempt), accuracyM };
}

/** Follows the fix at `edge`. `status` is a result of `getLocationStatus`. */
export function useLocationCapture(session, edge) {
  const { recorder, sessionStore } = useAccount();
  const nowMs = useNow(RETRY_CHECK_INTERVAL_MS);
  const capture = useMutation({ mutationFn: () => recorder.captureLocation(session.id, edge) });

  const { data, refetch } = useQuery({
    queryKey: [...QUERY_KEYS.session, session.id, 'location', edge],
    queryFn: async () => {
      // Read in this order: a finished attempt beside an older session would look like a failure.
      const attempt = recorder.getLocationAttempt(session.id, edge);
      return describeLocation(await sessionStore.getSession(session.id), edge, attempt);
    },
    initialData: () => describeLocation(session, edge, 'locating'),
    gcTime: 0,
  });
  useEffect(() => recorder.subscribe(() => refetch()), [recorder, refetch]);

  return {
    ...data,
    canRetry: canRetryLocation(session, edge, nowMs),
    retry: capture.mutate,
    error: capture.error,
  };
}
