import { isSynced, markLocal } from '../storage/syncState';

const CHECKPOINT_KEY = 'syncCheckpoint';
const RESEND_BATCH_SIZE = 200;

function queueIfSynced(record) {
  return record && isSynced(record) ? markLocal(record) : record;
}

/**
 * The checkpoint is written after the records that it covers, so a kill repeats work and skips
 * none. `resendAfterId` is set while the device sends everything again after a change of epoch.
 * `damagedIds` are the sessions whose latest copy from the server could not be stored.
 */
export function createPull({ api, storage, profileStore, attestationKeys, ...dependencies }) {
  const { clientStore, sessionStore, clientSync, merger, onProgress } = dependencies;

  async function readCheckpoint() {
    return (await storage.read(CHECKPOINT_KEY)) ?? {};
  }

  async function updateCheckpoint(changes) {
    await storage.write(CHECKPOINT_KEY, { ...(await readCheckpoint()), ...changes });
  }

  /** The server was restored from a backup, and may lack anything that this device holds. */
  async function startResend(epoch) {
    const clientIds = (await clientStore.listStoredClients()).map(({ id }) => id);
    await clientStore.mergeClients(clientIds, queueIfSynced);
    await updateCheckpoint({ epoch, resendAfterId: '', damagedIds: [] });
  }

  /** Queues in batches, to keep the unsynced index small. Returns whether a resend is on. */
  async function queueNextResendBatch() {
    const { resendAfterId } = await readCheckpoint();
    if (resendAfterId === undefined) return false;
    const remainingIds = (await sessionStore.listSessionIds()).filter((id) => id > resendAfterId);
    const batchIds = remainingIds.sort().slice(0, RESEND_BATCH_SIZE);
    await sessionStore.mergeSessions(batchIds, queueIfSynced);
    await updateCheckpoint({ resendAfterId: batchIds[batchIds.length - 1] });
    return true;
  }

  async function fetchPage(cursor) {
    const page = await api.listSessionChanges(cursor);
    const { epoch } = await readCheckpoint();
    if (epoch !== undefined && epoch !== page.epoch) await startResend(page.epoch);
    return page;
  }

  async function savePage({ items, nextCursor, epoch, hasMore }) {
    const pageDamagedIds = await merger.savePulled(items);
    const { isRestored, damagedIds = [] } = await readCheckpoint();
    const otherDamagedIds = damagedIds.filter((id) => !items.some((item) => item.id === id));
    await updateCheckpoint({
      cursor: nextCursor,
      epoch,
      isRestored: isRestored || !hasMore,
      damagedIds: [...otherDamagedIds, ...pageDamagedIds],
    });
    await reportProgress();
  }

  async function getRestoreProgress() {
    const restoredCount = await sessionStore.getSessionCount();
    const totalCount = profileStore.getUser().sessionCount;
    return restoredCount < totalCount ? { restoredCount, totalCount } : null;
  }

  async function reportProgress() {
    const { isRestored, damagedIds = [] } = await readCheckpoint();
    const restore = isRestored ? null : await getRestoreProgress();
    onProgress({ isRestored, restore, damagedCount: damagedIds.length });
  }

  async function pullChanges() {
    await profileStore.saveServerUser(await api.getProfile());
    await reportProgress();
    await attestationKeys.refreshKeys();

    // The epoch is checked between fetching the clients and storing them: the list of a restored
    // server must not remove the clients that were added after its backup.
    const remoteClients = await api.listClients();
    let page = await fetchPage((await readCheckpoint()).cursor);
    await clientSync.replaceClients(remoteClients);

    await savePage(page);
    while (page.hasMore) {
      page = await fetchPage(page.nextCursor);
      await savePage(page);
    }
  }

  return { pullChanges, queueNextResendBatch, reportProgress };
}
