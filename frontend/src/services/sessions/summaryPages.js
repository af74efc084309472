import { splitIntoBatches } from '../storage/splitIntoBatches';

import { filterSummaries } from '@/domain/sessionFilters';

const DATE_BATCH_SIZE = 31;

/**
 * Reads days, latest first, until `minCount` summaries have passed `filters` and `isMatch`. It ends
 * on a whole day, so each day's total is complete. Returns `{summaries, hasMore}`.
 */
export async function readSummaryPage(index, { filters, isMatch, minCount }) {
  const { dayIndex, clientDays } = index;
  const { invoicedClientIds } = index.getOverview();
  const { clientIds = [] } = filters;
  const dates = await (clientIds.length > 0
    ? clientDays.listDates(clientIds, filters)
    : dayIndex.listDates(filters));

  const summaries = [];
  for (const dateBatch of splitIntoBatches(dates, DATE_BATCH_SIZE)) {
    if (summaries.length >= minCount) return { summaries, hasMore: true };
    const candidates = await dayIndex.listSummariesOnDates(dateBatch);
    summaries.push(...filterSummaries(candidates.filter(isMatch), filters, invoicedClientIds));
  }
  return { summaries, hasMore: false };
}
