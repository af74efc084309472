import { createEmitter } from '../createEmitter';
import { createLock } from '../storage/createLock';

import { listSharedClients } from './remoteApi';

/** Reads the clients shared with the account, and tells its subscribers when one has gone. */
export function createShareMonitor(api) {
  const { subscribe, emit } = createEmitter();
  const runExclusive = createLock();
  let knownClientIds = [];
  let hasEndedShare = false;

  async function readSharedClients() {
    const clients = await listSharedClients(api);
    const clientIds = clients.map(({ id }) => id);
    const hasLostClient = knownClientIds.some((id) => !clientIds.includes(id));
    const hasGainedClient = clientIds.some((id) => !knownClientIds.includes(id));
    hasEndedShare = hasLostClient || (hasEndedShare && !hasGainedClient);
    knownClientIds = clientIds;
    if (hasLostClient) emit();
    return { clients, hasEndedShare };
  }

  /** `hasEndedShare` holds from the loss of a client until another one is shared. */
  function loadSharedClients() {
    // Responses that arrived out of order would look like a lost client.
    return runExclusive(readSharedClients);
  }

  /** Notices a revocation while no screen shows the list. After a failure, the next check does. */
  async function checkShares() {
    if (knownClientIds.length > 0) await loadSharedClients().catch(() => {});
  }

  return { loadSharedClients, checkShares, subscribe };
}
