import { createAccountStorage, runStorageOperation } from '../storage/jsonStorage';

const USER_IDS_KEY = 'accountIds';

/** The accounts that have signed in on this installation, and the erasure of their records. */
export function createStoredAccounts({ deviceStorage, keyValueStore, fileStore }) {
  const getErasureKey = (userId) => `erasure/${userId}`;

  async function listUserIds() {
    return (await deviceStorage.read(USER_IDS_KEY)) ?? [];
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

  return { listUserIds, addUserId, removeUserId, eraseRecords, finishInterruptedErasure };
}
