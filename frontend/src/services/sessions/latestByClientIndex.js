import { createLazyValue } from '../storage/createLazyValue';

const LATEST_BY_CLIENT_KEY = 'index/latestByClient';

/** A no-show or a voided session is the latest only when there is no delivered visit. */
function hasHigherRank(summary, latest) {
  if (!latest || latest.id === summary.id) return true;
  if (summary.isVoided !== latest.isVoided) return latest.isVoided;
  if (Boolean(summary.noShowKind) !== Boolean(latest.noShowKind)) return !summary.noShowKind;
  return summary.startAt > latest.startAt;
}

function addSummaries(latestByClientId, summaries) {
  const result = { ...latestByClientId };
  for (const summary of summaries) {
    if (summary.status === 'finalised' && hasHigherRank(summary, result[summary.clientId])) {
      result[summary.clientId] = summary;
    }
  }
  return result;
}

/** The summary of each client's latest finalised session, by client id. */
export function createLatestByClientIndex(storage, dayIndex) {
  const storedValue = createLazyValue(async () => (await storage.read(LATEST_BY_CLIENT_KEY)) ?? {});
  let changedValue = null;
  let hasUnsavedChanges = false;

  async function getAll() {
    return changedValue ?? storedValue.get();
  }

  function replaceAll(latestByClientId) {
    changedValue = latestByClientId;
    hasUnsavedChanges = true;
  }

  /** Call it after `dayIndex` holds `summaries`. */
  async function update(summaries) {
    if (!summaries.some(({ status }) => status === 'finalised')) return;
    const latestByClientId = await getAll();
    const hasLostRank = summaries.some(({ id, clientId, isVoided, startAt }) => {
      const latest = latestByClientId[clientId];
      return latest?.id === id && (isVoided !== latest.isVoided || startAt < latest.startAt);
    });
    replaceAll(
      hasLostRank
        ? addSummaries({}, await dayIndex.listSummaries({}))
        : addSummaries(latestByClientId, summaries),
    );
  }

  async function flush() {
    if (hasUnsavedChanges) await storage.write(LATEST_BY_CLIENT_KEY, changedValue);
    hasUnsavedChanges = false;
  }

  return { getAll, update, clear: () => replaceAll({}), flush };
}
