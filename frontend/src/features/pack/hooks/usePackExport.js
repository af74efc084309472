import { useQueryClient } from '@tanstack/react-query';

import { createEvidenceSource } from '../createEvidenceSource';
import { createIncidentSource } from '../createIncidentSource';
import { createPack } from '../createPack';

import { useCancellableTask } from './useCancellableTask';
import { DEVICE_JOBS_KEY } from './useExportJobs';

import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useServices } from '@/context/ServicesContext';
import { getBusinessDetails } from '@/domain/providers';

/**
 * Prints evidence packs, records each as an ExportJob, and opens the share sheet for each part.
 *
 * `exportPack({loadSessions, filter})` resolves to `result`, which is
 * `{sessionCount, fileNames}`, or to `null` when it fails (see `error`) or is cancelled. It never
 * learns whether the user sent a file. `filter` is a PackFilter and an ExportFilter in one.
 * `progress` is `{completedCount, sessionCount}`, or `null` before the first session is ready.
 */
export function usePackExport() {
  const { printer, sharing, imageProcessor, crypto } = useServices();
  const account = useAccount();
  const { user } = useAuth();
  const queryClient = useQueryClient();

  async function runExport({ loadSessions, filter }, { signal, onProgress }) {
    const { scope = 'own' } = filter;
    const files = scope === 'own' ? account.files : account.remoteFiles;
    const preparer =
      scope === 'provider' ? { ...user, ...getBusinessDetails(user.provider) } : user;
    const jobId = crypto.createUuid();

    // The job is saved first, because the system can end the app while the share sheet is open.
    async function sharePart(part, sessionCount) {
      await account.pdfExportLog.saveJob({ id: jobId, filter, sessionCount });
      queryClient.invalidateQueries({ queryKey: DEVICE_JOBS_KEY });
      await sharing.shareBytes(part);
    }

    return createPack(
      { sessions: await loadSessions(signal), filter, user: preparer },
      {
        printer,
        evidenceSource: createEvidenceSource({ files, verifier: account.verifier }, imageProcessor),
        loadIncidents: await createIncidentSource(account, filter),
        onPart: sharePart,
        onProgress,
        signal,
      },
    );
  }

  const { start, isRunning, ...task } = useCancellableTask(runExport);
  return { ...task, exportPack: start, isExporting: isRunning };
}
