import { translate } from './wording';

import { formatDate, formatDuration, formatTimeRange } from '@/locales/format';

// Only a tampered record lacks an end.
function describeTimes({ summary }) {
  return summary.endAt && formatTimeRange(summary);
}

function describeInvoice({ amended: { invoice } }) {
  return invoice && (invoice.invoiceNumber ?? translate('log.invoiceAttached'));
}

/**
 * The support log's columns. `key` names the heading under `pack.log`, `weight` is the relative
 * width, `renderCell` takes an entry, and `renderTotal` takes the result of `calculateTotals`.
 */
export const LOG_COLUMNS = [
  { key: 'number', weight: 5, renderCell: ({ number }) => number },
  { key: 'date', weight: 11, renderCell: ({ summary }) => formatDate(summary.localDate) },
  { key: 'times', weight: 16, renderCell: describeTimes },
  { key: 'service', weight: 15, renderCell: ({ summary }) => summary.serviceType },
  {
    key: 'worker',
    weight: 13,
    renderCell: ({ summary }) => summary.visitingWorkerName ?? summary.workerName,
  },
  {
    key: 'signedBy',
    weight: 13,
    renderCell: ({ session }) => session.signature?.signerName ?? translate('session.notSigned'),
  },
  { key: 'invoice', weight: 9, renderCell: describeInvoice },
  {
    key: 'score',
    weight: 6.5,
    className: 'number',
    renderCell: ({ summary }) => summary.proofScore,
  },
  {
    key: 'duration',
    weight: 12,
    className: 'number',
    renderCell: ({ summary }) => formatDuration(summary.durationMs),
    renderTotal: ({ durationMs }) => formatDuration(durationMs),
  },
];
