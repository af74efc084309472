import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { createEvidenceSource } from '../createEvidenceSource';
import { createPack } from '../createPack';

import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useServices } from '@/context/ServicesContext';

/**
 * Prints evidence packs and opens the share sheet for each part.
 *
 * `exportPack({sessions, filter, evidenceSource?})` resolves to `{sessionCount, fileNames}`, or to
 * `null` when it fails (see `error`) or is cancelled. It never learns whether the user sent a file.
 * `progress` is `{completedCount, sessionCount}`, or `null` before the first session is ready.
 */
export function usePackExport() {
  const { printer, sharing, imageProcessor } = useServices();
  const account = useAccount();
  const { user } = useAuth();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  const mutation = useMutation({
    // Otherwise the cache keeps the sessions, which may be someone else's, for five minutes.
    gcTime: 0,
    mutationFn: ({ sessions, filter, evidenceSource, signal }) =>
      createPack(
        { sessions, filter, user },
        {
          printer,
          evidenceSource: evidenceSource ?? createEvidenceSource(account, imageProcessor),
          onPart: sharing.shareBytes,
          onProgress: setProgress,
          signal,
        },
      ),
  });

  // Leaving the screen cancels, so that a share sheet never opens over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancel() {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  function exportPack(request) {
    cancel();
    setProgress(null);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    return mutation.mutateAsync({ ...request, signal }).catch(() => null);
  }

  return { exportPack, cancel, progress, isExporting: mutation.isPending, error: mutation.error };
}
