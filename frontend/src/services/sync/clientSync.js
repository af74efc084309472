import { isRefusal } from '../api/apiErrors';
import { isSynced, markFailed, markSynced, omitSyncState } from '../storage/syncState';

function toRequestBody(client) {
  const { isDeleted, ...fields } = omitSyncState(client);
  return { ...fields, archived: fields.archived || Boolean(isDeleted) };
}

export function createClientSync({ api, clientStore, sessionStore }) {
  /** An edit made since `sent` was read stays queued. */
  function settleClient(sent, getNext) {
    return clientStore.mergeClients([sent.id], (local) =>
      local?.updatedAt === sent.updatedAt ? getNext(local) : local,
    );
  }

  async function pushClient(client) {
    try {
      if (client.isDeleted) {
        await api.deleteClient(client.id);
        await settleClient(client, () => null);
      } else {
        const echo = await api.putClient(toRequestBody(client));
        await settleClient(client, () => markSynced(echo));
      }
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await settleClient(client, (local) => markFailed(local, error.code));
    }
  }

  /**
   * Gives the server a client for `session`. If the device's copy is gone or refused, the session's
   * snapshot stands in, dated so that any real copy replaces it.
   */
  async function resendClient(session) {
    const storedClients = await clientStore.listStoredClients();
    const client = storedClients.find(({ id }) => id === session.clientId);
    if (client && client.syncState !== 'failed') {
      await api.putClient(toRequestBody(client));
      return;
    }
    await api.putClient({
      ...session.client,
      id: session.clientId,
      isSelf: client?.isSelf ?? false,
      archived: !client,
      updatedAt: new Date(0).toISOString(),
    });
  }

  /** Replaces the stored clients with the server's, but keeps those that unfinished work needs. */
  async function replaceClients(remoteClients) {
    const remoteById = new Map(remoteClients.map((client) => [client.id, client]));
    const storedIds = (await clientStore.listStoredClients()).map(({ id }) => id);
    const unfinishedSessions = [
      ...(await sessionStore.listUnsyncedSummaries()),
      ...(await sessionStore.listOpenSessions()),
    ];
    const requiredIds = new Set(unfinishedSessions.map(({ clientId }) => clientId));

    await clientStore.mergeClients(
      [...new Set([...storedIds, ...remoteById.keys()])],
      (local, id) => {
        const hasLostAccess = local?.syncErrorCode === 'forbidden';
        if (local && !isSynced(local) && !hasLostAccess) return local;
        if (remoteById.has(id)) return markSynced(remoteById.get(id));
        return requiredIds.has(id) ? local : null;
      },
    );
  }

  return { pushClient, resendClient, replaceClients };
}
