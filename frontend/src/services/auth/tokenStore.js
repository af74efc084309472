import { runStorageOperation } from '../storage/jsonStorage';

import { DAY_MS } from '@/domain/time';

const TOKEN_KEY = 'accountToken';
const RENEWAL_INTERVAL_MS = DAY_MS;

/** The token is stored with its `userId`, so it can never be used for another account's records. */
export function createTokenStore(secureStore) {
  let savedAtMs = 0;

  async function readToken(userId) {
    // Android can lose the Keystore key. The user then signs in again, and keeps their records.
    const stored = JSON.parse(await secureStore.getItem(TOKEN_KEY).catch(() => null));
    savedAtMs = stored?.savedAtMs ?? 0;
    return stored?.userId === userId ? stored.token : null;
  }

  async function writeToken(userId, token) {
    const stored = { userId, token, savedAtMs: Date.now() };
    await runStorageOperation(() => secureStore.setItem(TOKEN_KEY, JSON.stringify(stored)));
    savedAtMs = stored.savedAtMs;
  }

  /** The difference is negative after the clock has been set back. */
  function isRenewalDue() {
    return Math.abs(Date.now() - savedAtMs) >= RENEWAL_INTERVAL_MS;
  }

  function removeToken() {
    return runStorageOperation(() => secureStore.removeItem(TOKEN_KEY));
  }

  return { readToken, writeToken, isRenewalDue, removeToken };
}
