import { usePackExport } from './usePackExport';

import { summariseSession } from '@/domain/sessionSummary';

/** Prints one finalised session as an evidence pack and opens the share sheet. */
export function useSessionPdf() {
  const { exportPack, isExporting, error } = usePackExport();

  function exportPdf(session) {
    const { localDate, clientName, fundingType } = summariseSession(session);
    const filter = {
      fromDate: localDate,
      toDate: localDate,
      clientNames: [clientName],
      fundingType,
      isSingleSession: true,
    };
    return exportPack({ sessions: [session], filter });
  }

  return { exportPdf, isExporting, error };
}
