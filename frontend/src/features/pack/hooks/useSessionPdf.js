import { toPrintableSession } from '../toPrintableSession';

import { usePackExport } from './usePackExport';

import { summariseSession } from '@/domain/sessionSummary';

/** Prints one finalised session as an evidence pack and opens the share sheet. */
export function useSessionPdf() {
  const { exportPack, isExporting, error } = usePackExport();

  function exportPdf(session, scope = 'own') {
    const summary = summariseSession(toPrintableSession(session));
    const { id, localDate, clientId, clientName, fundingType } = summary;
    const filter = {
      scope,
      fromDate: localDate,
      toDate: localDate,
      clientIds: [clientId],
      clientNames: [clientName],
      fundingType,
      sessionIds: [id],
    };
    return exportPack({ loadSessions: async () => [session], filter });
  }

  return { exportPdf, isExporting, error };
}
