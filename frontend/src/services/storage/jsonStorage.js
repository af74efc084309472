import { createAppError } from '../errors';

/** Rejects with `storage_failed` when `operation` fails. */
export async function runStorageOperation(operation) {
  try {
    return await operation();
  } catch (cause) {
    throw createAppError('storage_failed', 'A device storage operation failed.', { cause });
  }
}

/**
 * Stores JSON values under `prefix`. A missing key reads as `null`. A write of one key is atomic;
 * `writeMany` is not.
 */
export function createJsonStorage(keyValueStore, prefix) {
  function read(key) {
    return runStorageOperation(async () => JSON.parse(await keyValueStore.getItem(prefix + key)));
  }

  async function readMany(keys) {
    if (keys.length === 0) return [];
    return runStorageOperation(async () => {
      const texts = new Map(await keyValueStore.multiGet(keys.map((key) => prefix + key)));
      return keys.map((key) => JSON.parse(texts.get(prefix + key) ?? null));
    });
  }

  function write(key, value) {
    return runStorageOperation(() => keyValueStore.setItem(prefix + key, JSON.stringify(value)));
  }

  async function writeMany(entries) {
    if (entries.length === 0) return;
    await runStorageOperation(() =>
      keyValueStore.multiSet(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)])),
    );
  }

  function remove(key) {
    return runStorageOperation(() => keyValueStore.removeItem(prefix + key));
  }

  /** Returns what follows `keyPrefix` in each key that has it. Scans every key on the device. */
  async function listKeySuffixes(keyPrefix) {
    const fullPrefix = prefix + keyPrefix;
    const keys = await runStorageOperation(() => keyValueStore.getAllKeys());
    return keys
      .filter((key) => key.startsWith(fullPrefix))
      .map((key) => key.slice(fullPrefix.length));
  }

  async function removeAll() {
    const keys = (await listKeySuffixes('')).map((key) => prefix + key);
    if (keys.length > 0) await runStorageOperation(() => keyValueStore.multiRemove(keys));
  }

  return { read, readMany, write, writeMany, remove, removeAll, listKeySuffixes };
}

export function createAccountStorage(keyValueStore, userId) {
  return createJsonStorage(keyValueStore, `account/${userId}/`);
}
