import { createLazyValue } from '../storage/createLazyValue';

import { buildSearchText } from '@/domain/sessionSummary';
import { createSearchMatcher } from '@/domain/text';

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

  /** Resolves with a predicate over summaries. An empty `query` matches all, and loads nothing. */
  async function createMatcher(query) {
    if (!query) return () => true;
    await loading.get();
    const isMatch = createSearchMatcher(query);
    return ({ id }) => isMatch(textById.get(id) ?? '');
  }

  return { load: loading.get, updateSessions, createMatcher };
}
