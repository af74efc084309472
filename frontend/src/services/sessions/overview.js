import { isSynced } from '../storage/syncState';

import { isDiscarded, isFinalised, isOpen } from './sessionStatus';

/** Increase it when the fields of a summary or an index change; the indexes are then rebuilt. */
export const INDEX_VERSION = 1;

export const EMPTY_OVERVIEW = Object.freeze({
  version: INDEX_VERSION,
  sessionCount: 0,
  openIds: [],
  invoicedClientIds: [],
  unsyncedDateById: {},
  chainHead: null,
  pendingChanges: [],
});

/** `prevHash` decides first, because the clock can move backwards between two sessions. */
function extendsChain(session, chainHead) {
  return (
    !chainHead ||
    session.prevHash === chainHead.contentHash ||
    (session.finalisedAt > chainHead.finalisedAt && session.contentHash !== chainHead.prevHash)
  );
}

/** Each change is `{id, previousStatus, session, summary}`, and must be applied exactly once. */
export function applyChangesToOverview(overview, changes) {
  const openIds = new Set(overview.openIds);
  const invoicedClientIds = new Set(overview.invoicedClientIds);
  const unsyncedDateById = { ...overview.unsyncedDateById };
  let { sessionCount, chainHead } = overview;

  for (const { id, previousStatus, session, summary } of changes) {
    if (previousStatus && previousStatus !== 'discarded') sessionCount -= 1;
    if (!isDiscarded(session)) sessionCount += 1;

    if (isOpen(session)) openIds.add(id);
    else openIds.delete(id);

    if (isFinalised(session) && summary.hasInvoice) invoicedClientIds.add(session.clientId);

    if (isSynced(session)) delete unsyncedDateById[id];
    else unsyncedDateById[id] = summary.localDate;

    const isNewlyFinalised = isFinalised(session) && previousStatus !== 'finalised';
    if (isNewlyFinalised && extendsChain(session, chainHead)) {
      const { contentHash, prevHash, finalisedAt } = session;
      chainHead = { contentHash, prevHash, finalisedAt };
    }
  }

  return {
    ...EMPTY_OVERVIEW,
    sessionCount,
    openIds: [...openIds],
    invoicedClientIds: [...invoicedClientIds],
    unsyncedDateById,
    chainHead,
  };
}
