import { getAttentionReason } from './attention';
import { isDateInRange } from './dateRanges';
import { getScoreBand } from './proofScore';

export const HISTORY_STATUSES = Object.freeze(['active', 'ended', 'finalised', 'voided']);

function isSelected(selectedValues, value) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

function getHistoryStatus(summary) {
  return summary.isVoided ? 'voided' : summary.status;
}

/** A no-show has no band, because its score measures no visit. */
function getSummaryBand({ noShowKind, proofScore }) {
  return noShowKind ? null : getScoreBand(proofScore);
}

/**
 * Keeps the summaries that pass every filter; an absent or empty filter passes all. Dates are the
 * session's own local start date. Only `needsAttention` reads `invoicedClientIds`.
 */
export function filterSummaries(summaries, filters, invoicedClientIds = []) {
  const { clientIds = [], fundingTypes = [], statuses = [], bands = [], needsAttention } = filters;
  return summaries.filter(
    (summary) =>
      summary.status !== 'discarded' &&
      isDateInRange(summary.localDate, filters) &&
      isSelected(clientIds, summary.clientId) &&
      isSelected(fundingTypes, summary.fundingType) &&
      isSelected(statuses, getHistoryStatus(summary)) &&
      isSelected(bands, getSummaryBand(summary)) &&
      (!needsAttention || getAttentionReason(summary, invoicedClientIds) !== null),
  );
}

/** Returns `{localDate, summaries}` groups, latest date first, keeping the order within a date. */
export function groupSummariesByDate(summaries) {
  const groups = new Map();
  for (const summary of summaries) {
    const { localDate } = summary;
    if (!groups.has(localDate)) groups.set(localDate, { localDate, summaries: [] });
    groups.get(localDate).summaries.push(summary);
  }
  return [...groups.values()].sort((first, second) =>
    first.localDate < second.localDate ? 1 : -1,
  );
}
