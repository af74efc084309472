import { createAccountStorage, runStorageOperation } from '../storage/jsonStorage';

import { openProfileStore } from './profileStore';

const USER_IDS_KEY = 'accountIds';

/** The accounts that have signed in on this installation, and the erasure of their records. */
export function createStoredAccounts({ deviceStorage, keyValueStore, fileStore }) {
  const getErasureKey = (userId) => `erasure/${userId}`;

  async function listUserIds() {
    return (await deviceStorage.read(USER_IDS_KEY)) ?? [];
  }

  /** Resolves with the id of the latest account stored for `email`, if any. */
  async function findUserId(email) {
    for (const userId of (await listUserIds()).reverse()) {
      const profileStore = await openProfileStore(createAccountStorage(keyValueStore, userId));
      if (profileStore.getUser().email === email) return userId;
    }
    return undefined;
  }

  async function addUserId(userId) {
    const userIds = await listUserIds();
    if (!userIds.includes(userId)) await deviceStorage.write(USER_IDS_KEY, [...userIds, userId]);
  }

  async function removeUserId(userId) {
    const otherIds = (await listUserIds()).filter((id) => id !== userId);
    await deviceStorage.write(USER_IDS_KEY, otherIds);
  }

  async function eraseRecords(userId) {
    await deviceStorage.write(getErasureKey(userId), true);
    await runStorageOperation(() => fileStore.forAccount(userId).removeAllFiles());
    await createAccountStorage(keyValueStore, userId).removeAll();
    await deviceStorage.remove(getErasureKey(userId));
  }

  /** A half-erased account could keep a sync cursor that skips its missing records. */
  async function finishInterruptedErasure(userId) {
    if (await deviceStorage.read(getErasureKey(userId))) await eraseRecords(userId);
  }

  return {
    listUserIds,
    findUserId,
    addUserId,
    removeUserId,
    eraseRecords,
    finishInterruptedErasure,
  };
}
