import { html } from './html';
import { listMarks, renderMarkTag } from './marks';
import { LOG_COLUMNS } from './supportLogColumns';
import { formatFundingType, translate } from './wording';

import { calculateTotals } from '@/domain/sessionSummary';

const FIRST_TOTAL_INDEX = LOG_COLUMNS.findIndex((column) => column.renderTotal);
const TOTAL_WEIGHT = LOG_COLUMNS.reduce((total, { weight }) => total + weight, 0);

// Each session holds its own snapshot of the client. A changed snapshot gets a separate table, so
// that a table's heading is true of all its rows.
function groupByClient(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const { clientId, client } = entry.session;
    const key = JSON.stringify([clientId, client.name, client.fundingType, client.fundingRef]);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return [...groups.values()];
}

function renderClientHeading({ name, fundingType, fundingRef }) {
  const details = [
    `${translate('session.funding')}: ${formatFundingType(fundingType)}`,
    fundingRef && `${translate(`fundingRef.${fundingType}`)}: ${fundingRef}`,
  ];
  return html`<td class="log-heading" colspan="${LOG_COLUMNS.length}">
    <p class="label">${translate('session.client')}</p>
    <p class="strong">${name}</p>
    <p class="muted small">${details.filter(Boolean).join(' · ')}</p>
  </td>`;
}

function renderColumnWidth({ weight }) {
  return html`<col style="width: ${(100 * weight) / TOTAL_WEIGHT}%" />`;
}

function renderHeaderCell({ key, className }) {
  return html`<th class="${className}">${translate(`log.${key}`)}</th>`;
}

function renderRows(entry) {
  const marks = listMarks(entry);
  const cells = LOG_COLUMNS.map(
    ({ className, renderCell }) => html`<td class="${className}">${renderCell(entry)}</td>`,
  );
  return html`<tbody class="entry">
    <tr class="${entry.summary.isVoided && 'voided'}">
      ${cells}
    </tr>
    ${
      marks.length > 0 &&
      html`<tr class="marks">
        <td></td>
        <td colspan="${LOG_COLUMNS.length - 1}">${marks.map(renderMarkTag)}</td>
      </tr>`
    }
  </tbody>`;
}

function renderTotalRow(entries) {
  const totals = calculateTotals(entries.map(({ summary }) => summary));
  const cells = LOG_COLUMNS.slice(FIRST_TOTAL_INDEX).map(
    ({ className, renderTotal }) => html`<td class="${className}">${renderTotal?.(totals)}</td>`,
  );
  return html`<tbody class="total">
    <tr>
      <td colspan="${FIRST_TOTAL_INDEX}">
        ${translate('log.total', { count: totals.sessionCount })}
      </td>
      ${cells}
    </tr>
  </tbody>`;
}

function renderClientTable(entries) {
  return html`<table class="grid log">
    ${LOG_COLUMNS.map(renderColumnWidth)}
    <thead>
      <tr>
        ${renderClientHeading(entries[0].session.client)}
      </tr>
      <tr>
        ${LOG_COLUMNS.map(renderHeaderCell)}
      </tr>
    </thead>
    ${entries.map(renderRows)} ${renderTotalRow(entries)}
  </table>`;
}

export function renderSupportLog(entries) {
  return html`<div class="masthead">
      <h2 class="masthead-title">${translate('log.title')}</h2>
      <p class="muted small">${translate('log.note')}</p>
    </div>
    ${groupByClient(entries).map(renderClientTable)}`;
}
