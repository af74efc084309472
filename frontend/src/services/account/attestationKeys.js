const KEYS_KEY = 'attestationKeys';

/** The server's public keys, kept so that a record can be verified offline. */
export function createAttestationKeys({ storage, api }) {
  async function listKeys() {
    return (await storage.read(KEYS_KEY)) ?? [];
  }

  async function refreshKeys() {
    const keys = await api.listAttestationKeys();
    if (JSON.stringify(keys) !== JSON.stringify(await listKeys())) {
      await storage.write(KEYS_KEY, keys);
    }
    return keys;
  }

  return { listKeys, refreshKeys };
}
