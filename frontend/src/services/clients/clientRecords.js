const CLIENT_PREFIX = 'client/';
const CLIENT_IDS_KEY = 'index/clientIds';

/**
 * One key per client, all held in memory. The id list spares a scan of every key at start-up; it
 * is written before a new record, so it may name a missing client but never omits a stored one.
 */
export async function openClientRecords(storage) {
  let listedIds = await storage.read(CLIENT_IDS_KEY);
  const ids = listedIds ?? (await storage.listKeySuffixes(CLIENT_PREFIX));
  const storedClients = await storage.readMany(ids.map((id) => CLIENT_PREFIX + id));
  const clientById = new Map(storedClients.filter(Boolean).map((client) => [client.id, client]));

  async function writeClient(client) {
    if (!listedIds?.includes(client.id)) {
      const nextIds = [...new Set([...clientById.keys(), client.id])];
      await storage.write(CLIENT_IDS_KEY, nextIds);
      listedIds = nextIds;
    }
    await storage.write(CLIENT_PREFIX + client.id, client);
    clientById.set(client.id, client);
  }

  async function removeClient(id) {
    await storage.remove(CLIENT_PREFIX + id);
    clientById.delete(id);
  }

  return {
    getClient: (id) => clientById.get(id) ?? null,
    listClients: () => [...clientById.values()],
    writeClient,
    removeClient,
  };
}
