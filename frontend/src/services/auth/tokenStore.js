import { runStorageOperation } from '../storage/jsonStorage';

const TOKEN_KEY = 'accountToken';

/** The token is stored with its `userId`, so it can never be used for another account's records. */
export function createTokenStore(secureStore) {
  async function readToken(userId) {
    // Android can lose the Keystore key. The user then signs in again, and keeps their records.
    const stored = JSON.parse(await secureStore.getItem(TOKEN_KEY).catch(() => null));
    return stored?.userId === userId ? stored.token : null;
  }

  function writeToken(userId, token) {
    return runStorageOperation(() =>
      secureStore.setItem(TOKEN_KEY, JSON.stringify({ userId, token })),
    );
  }

  function removeToken() {
    return runStorageOperation(() => secureStore.removeItem(TOKEN_KEY));
  }

  return { readToken, writeToken, removeToken };
}
