import { selectDates } from './dayIndex';
import { createKeyedIndex } from './keyedIndex';

import { combineSubtotals, calculateSubtotal } from '@/domain/sessionSummary';

/** Each client's subtotals by local date, so that their page reads no other part of the history. */
export function createClientDayIndex(storage, dayIndex) {
  const clients = createKeyedIndex(storage, 'index/clientDays/', {});

  /** The dates in `range` on which any of `clientIds` may have sessions, latest first. */
  async function listDates(clientIds, range) {
    await clients.loadKeys(clientIds);
    const dates = clientIds.flatMap((clientId) => Object.keys(clients.getValue(clientId)));
    return selectDates(new Set(dates), range);
  }

  async function getTotals(clientId) {
    await clients.loadKeys([clientId]);
    return combineSubtotals(Object.values(clients.getValue(clientId)));
  }

  /** Recalculates each `{clientId, localDate}` of `clientDays` from `dayIndex`. */
  async function update(clientDays) {
    await clients.loadKeys(clientDays.map(({ clientId }) => clientId));
    for (const { clientId, localDate } of clientDays) {
      const summaries = await dayIndex.listSummariesOnDates([localDate]);
      const subtotal = calculateSubtotal(summaries.filter((item) => item.clientId === clientId));
      const subtotalByDate = clients.getValue(clientId);
      if (JSON.stringify(subtotal) !== JSON.stringify(subtotalByDate[localDate])) {
        clients.setValue(clientId, { ...subtotalByDate, [localDate]: subtotal });
      }
    }
  }

  return { listDates, getTotals, update, clear: clients.clear, flush: clients.flush };
}
