import { html } from './html';
import { translate } from './wording';

import { METRES_PER_KILOMETRE } from '@/domain/distance';
import { formatCents } from '@/domain/money';
import { getLocalDate } from '@/domain/time';
import { formatClaimType } from '@/locales/claimText';
import {
  formatDate,
  formatDuration,
  formatRange,
  formatTime,
  formatTimeRange,
  preventWrapping,
  ZERO_WIDTH_NO_BREAK_SPACE,
} from '@/locales/format';

/** The row already names the start date, so a session that crosses midnight adds only the end's. */
function describeTimes({ summary }) {
  const { localDate, startAt, startUtcOffsetMin, endAt, endUtcOffsetMin } = summary;
  // Only a tampered record lacks an end.
  if (!endAt) return null;

  const endDate = getLocalDate(endAt, endUtcOffsetMin);
  // The column fits a range, and a zero-width character would hide it from a search of the PDF.
  if (endDate === localDate) return formatTimeRange(summary).replace(ZERO_WIDTH_NO_BREAK_SPACE, '');

  const endText = `${formatDate(endDate, 'dayAndShortMonth')}, ${formatTime(endAt, endUtcOffsetMin)}`;
  return formatRange(formatTime(startAt, startUtcOffsetMin), preventWrapping(endText));
}

function describeInvoice({ amended: { invoice } }) {
  return invoice && (invoice.invoiceNumber ?? translate('log.invoiceAttached'));
}

function describeWorker({ summary }) {
  return summary.visitingWorkerName ?? summary.workerName;
}

function describeSigner({ session: { signature, noShow } }) {
  if (!signature) return !noShow && translate('session.notSigned');
  return translate('log.signer', { name: signature.signerName, context: signature.signerRole });
}

function renderLines(mainLine, ...detailLines) {
  return html`<p>${mainLine}</p>
    ${detailLines.filter(Boolean).map((line) => html`<p class="muted">${line}</p>`)}`;
}

function renderSupport({ summary: { serviceType, claimLine } }) {
  if (!claimLine) return serviceType;
  return renderLines(serviceType, claimLine.itemNumber, formatClaimType(claimLine.claimType));
}

function describeQuantity({ summary: { claimLine } }) {
  return claimLine && translate(`log.quantities.${claimLine.unit}`, claimLine);
}

/** A column of one value of the claim lines. With `hasTotal`, it is also a key of the totals. */
function buildClaimColumn(field, formatValue, { hasTotal, ...column }) {
  const renderValue = (values) => values?.[field] != null && formatValue(values[field]);
  return {
    ...column,
    className: 'number',
    renderCell: ({ summary }) => renderValue(summary.claimLine),
    renderTotal: hasTotal ? renderValue : undefined,
  };
}

const NUMBER_COLUMN = { key: 'number', weight: 4.5, renderCell: ({ number }) => number };
const INVOICE_COLUMN = { key: 'invoice', weight: 9, renderCell: describeInvoice };
const DURATION_COLUMN = {
  key: 'duration',
  weight: 10.5,
  className: 'number',
  renderCell: ({ summary }) => !summary.noShowKind && formatDuration(summary.durationMs),
  renderTotal: ({ durationMs }) => formatDuration(durationMs),
};

const VISIT_COLUMNS = [
  NUMBER_COLUMN,
  {
    key: 'date',
    weight: 11,
    className: 'time',
    renderCell: ({ summary }) => formatDate(summary.localDate),
  },
  { key: 'times', weight: 16.5, className: 'time', renderCell: describeTimes },
  { key: 'service', weight: 15.5, renderCell: ({ summary }) => summary.serviceType },
  { key: 'worker', weight: 13, renderCell: describeWorker },
  { key: 'signedBy', weight: 16, renderCell: describeSigner },
  INVOICE_COLUMN,
  {
    key: 'score',
    weight: 6.5,
    className: 'number',
    renderCell: ({ summary }) => !summary.noShowKind && summary.proofScore,
  },
  DURATION_COLUMN,
];

// To fit A4, related values share a cell, and the score is left to the session's own page.
const CLAIM_COLUMNS = [
  NUMBER_COLUMN,
  {
    key: 'dateAndTimes',
    weight: 17,
    className: 'time',
    renderCell: (entry) =>
      renderLines(formatDate(entry.summary.localDate, 'weekday'), describeTimes(entry)),
  },
  { key: 'support', weight: 16.5, renderCell: renderSupport },
  {
    key: 'workerAndSigner',
    weight: 14,
    renderCell: (entry) => renderLines(describeWorker(entry), describeSigner(entry)),
  },
  INVOICE_COLUMN,
  DURATION_COLUMN,
  { key: 'quantity', weight: 8.5, className: 'number', renderCell: describeQuantity },
  buildClaimColumn('rateCents', formatCents, { key: 'rate', weight: 8.5 }),
  buildClaimColumn('amountCents', formatCents, { key: 'amount', weight: 10.5, hasTotal: true }),
  buildClaimColumn('distanceM', (distanceM) => distanceM / METRES_PER_KILOMETRE, {
    key: 'distance',
    weight: 6,
    hasTotal: true,
  }),
];

/**
 * The columns of a table of `entries`. `key` names the heading under `pack.log`, `weight` is the
 * relative width, `renderCell` takes an entry, and `renderTotal` takes the table's totals.
 */
export function listLogColumns(entries) {
  return entries.some(({ summary }) => summary.claimLine) ? CLAIM_COLUMNS : VISIT_COLUMNS;
}
