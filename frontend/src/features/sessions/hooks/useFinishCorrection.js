import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { parseAmendment } from '@/domain/amendments';

/**
 * The real finish time (`{finishedAt, reason}`) that was given for an ended session. It becomes an
 * amendment when the session is finalised, and until then is stored on this device only.
 */
export function useFinishCorrection(session) {
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const storageKey = `finishCorrection/${session.id}`;
  const queryKey = [storageKey];

  const readCorrection = () => storage.read(storageKey);
  const query = useQuery({ queryKey, queryFn: readCorrection });
  const correction = query.data;

  async function saveCorrection(nextCorrection) {
    await storage.write(storageKey, nextCorrection);
    queryClient.setQueryData(queryKey, nextCorrection);
  }

  async function removeCorrection() {
    await storage.remove(storageKey);
    queryClient.setQueryData(queryKey, null);
  }

  return {
    query,
    correctedSession: correction
      ? { ...session, ...parseAmendment({ field: 'endAt', newValue: correction.finishedAt }) }
      : session,
    readCorrection,
    saveCorrection,
    removeCorrection,
  };
}
