import { html } from './html';
import { listMarks, renderMarkTag } from './marks';
import { listLogColumns } from './supportLogColumns';
import { formatAbnLabel, formatFundingType, translate } from './wording';

import { calculateClaimTotals } from '@/domain/claimLine';
import { calculateTotals } from '@/domain/sessionSummary';

/** A recipient's account does not name the provider. */
function getProvider({ worker, visitingWorkerName }) {
  return visitingWorkerName ? null : { name: worker.businessName || worker.name, abn: worker.abn };
}

// Each session holds its own snapshots of the client and the provider. A changed snapshot gets a
// separate table, so that a table's heading is true of all its rows.
function groupByParties(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const { clientId, client } = entry.session;
    const provider = getProvider(entry.session);
    const key = JSON.stringify([
      clientId,
      client.name,
      client.fundingType,
      client.fundingRef,
      provider,
    ]);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return [...groups.values()];
}

function renderParty(label, name, details) {
  return html`<div>
    <p class="label">${label}</p>
    <p class="strong">${name}</p>
    <p class="muted small">${details.filter(Boolean).join(' · ')}</p>
  </div>`;
}

function renderParties(session) {
  const { name, fundingType, fundingRef } = session.client;
  const provider = getProvider(session);
  const clientDetails = [
    `${translate('session.funding')}: ${formatFundingType(fundingType)}`,
    fundingRef && `${translate(`fundingRef.${fundingType}`)}: ${fundingRef}`,
  ];
  // `String`, because tampering can change the type.
  const providerDetails = [provider?.abn && formatAbnLabel(String(provider.abn))];
  return html`<div class="columns">
    ${renderParty(translate('session.client'), name, clientDetails)}
    ${provider && renderParty(translate('log.provider'), provider.name, providerDetails)}
  </div>`;
}

function renderColumnWidths(columns) {
  const totalWeight = columns.reduce((total, { weight }) => total + weight, 0);
  return columns.map(({ weight }) => html`<col style="width: ${(100 * weight) / totalWeight}%" />`);
}

function renderHeaderCell({ key, className }) {
  return html`<th class="${className}">${translate(`log.${key}`)}</th>`;
}

function renderRows(entry, columns) {
  const marks = listMarks(entry);
  const cells = columns.map(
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
        <td colspan="${columns.length - 1}">${marks.map(renderMarkTag)}</td>
      </tr>`
    }
  </tbody>`;
}

function describeTotal(summaries, sessionCount) {
  const count = summaries.filter(({ noShowKind, isVoided }) => noShowKind && !isVoided).length;
  const total = translate('log.total', { count: sessionCount });
  return count > 0 ? translate('log.totalWithNoShows', { total, count }) : total;
}

function renderTotalRow(entries, columns) {
  const summaries = entries.map(({ summary }) => summary);
  const totals = { ...calculateTotals(summaries), ...calculateClaimTotals(summaries) };
  const firstTotalIndex = columns.findIndex((column) => column.renderTotal);
  const cells = columns
    .slice(firstTotalIndex)
    .map(
      ({ className, renderTotal }) => html`<td class="${className}">${renderTotal?.(totals)}</td>`,
    );
  return html`<tbody class="total">
    <tr>
      <td colspan="${firstTotalIndex}">${describeTotal(summaries, totals.sessionCount)}</td>
      ${cells}
    </tr>
  </tbody>`;
}

function renderTable(entries) {
  const columns = listLogColumns(entries);
  return html`<table class="grid log">
    ${renderColumnWidths(columns)}
    <thead>
      <tr>
        <td class="log-heading" colspan="${columns.length}">
          ${renderParties(entries[0].session)}
        </td>
      </tr>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    ${entries.map((entry) => renderRows(entry, columns))} ${renderTotalRow(entries, columns)}
  </table>`;
}

export function renderSupportLog(entries) {
  return html`<div class="masthead">
      <h2 class="masthead-title">${translate('log.title')}</h2>
      <p class="muted small">${translate('log.note')}</p>
    </div>
    ${groupByParties(entries).map(renderTable)}`;
}
