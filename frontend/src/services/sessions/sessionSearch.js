import { createLazyValue } from '../storage/createLazyValue';

import { buildSearchText } from '@/domain/sessionSummary';
import { foldForSearch, listSearchTerms } from '@/domain/text';

/** An in-memory index of notes and client names, read from the records on first use. */
export function createSessionSearch(records) {
  const textById = new Map();
  let isLoadStarted = false;

  const loading = createLazyValue(() => {
    isLoadStarted = true;
    return records.scanSessions((sessions) => {
      // An entry that is already present came from a write, which is at least as new as the scan.
      updateSessions(sessions.filter(({ id }) => !textById.has(id)));
    });
  });

  function updateSessions(sessions) {
    if (!isLoadStarted) return;
    sessions.forEach((session) => textById.set(session.id, buildSearchText(session)));
  }

  /**
   * Resolves with a predicate over summaries. An empty `query` matches all, and loads nothing.
   * A session keeps the client's name as it was recorded, so `clientNameById` adds the current one.
   */
  async function createMatcher(query, clientNameById = {}) {
    if (!query) return () => true;
    await loading.get();
    const terms = listSearchTerms(query);
    const unmatchedTermsByClientId = new Map(
      Object.entries(clientNameById).map(([clientId, name]) => {
        const foldedName = foldForSearch(name);
        return [clientId, terms.filter((term) => !foldedName.includes(term))];
      }),
    );
    return ({ id, clientId }) => {
      const text = textById.get(id) ?? '';
      return (unmatchedTermsByClientId.get(clientId) ?? terms).every((term) => text.includes(term));
    };
  }

  return { load: loading.get, updateSessions, createMatcher };
}
