import { useTranslation } from 'react-i18next';

import { listExportableIncidents } from '../createIncidentSource';
import { toPrintableSession } from '../toPrintableSession';

import { usePackExport } from './usePackExport';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useAccount } from '@/context/AccountContext';
import { isIncidentOfSession } from '@/domain/incidents';
import { summariseSession } from '@/domain/sessionSummary';

/** Prints one finalised session as an evidence pack and opens the share sheet. */
export function useSessionPdf() {
  const { exportPack, isExporting, error } = usePackExport();
  const { t } = useTranslation();
  const account = useAccount();
  const requestConfirmation = useConfirmation();

  /** Asks only when the session has incidents. An admin who is offline exports without them. */
  async function confirmIncidents(session, filter) {
    const incidents = await listExportableIncidents(account, filter).catch(() => []);
    if (!incidents.some((incident) => isIncidentOfSession(incident, session))) return false;
    return requestConfirmation({
      title: t('incidents.export.sessionTitle'),
      message: t('incidents.export.sessionMessage'),
      confirmLabel: t('incidents.export.label'),
      cancelLabel: t('incidents.export.exclude'),
    });
  }

  async function exportPdf(session, scope = 'own') {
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
    const includesIncidents = await confirmIncidents(session, filter);
    return exportPack({
      loadSessions: async () => [session],
      filter: { ...filter, includesIncidents },
    });
  }

  return { exportPdf, isExporting, error };
}
