import { isRefusal } from '../api/apiErrors';
import { isSynced, markFailed, markSynced, omitSyncState } from '../storage/syncState';

import { buildClientSnapshot } from '@/domain/evidenceRecord';
import { pickPresentFields } from '@/domain/objects';
import { canEditClient } from '@/domain/providers';

const LOST_ACCESS_CODES = ['forbidden', 'membership_ended'];

/** Holds only a session's snapshot of `client`, dated so that any real copy replaces it. */
function buildStub(client) {
  return {
    ...buildClientSnapshot(client),
    ...pickPresentFields(client, ['id', 'ownerId', 'providerId']),
    isSelf: false,
    archived: true,
    updatedAt: new Date(0).toISOString(),
  };
}

function toRequestBody(client) {
  const { isDeleted, ...fields } = omitSyncState(client);
  return { ...fields, archived: fields.archived || Boolean(isDeleted) };
}

export function createClientSync({ api, profileStore, clientStore, sessionStore }) {
  /** An edit made since `sent` was read stays queued. */
  function settleClient(sent, getNext) {
    return clientStore.mergeClients([sent.id], (local) =>
      local?.updatedAt === sent.updatedAt ? getNext(local) : local,
    );
  }

  async function pushClient(client) {
    try {
      if (client.isDeleted) {
        await api.deleteClient(client);
        await settleClient(client, () => null);
      } else {
        const echo = await api.putClient(toRequestBody(client));
        await settleClient(client, () => markSynced(echo));
      }
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The deletion is later than this edit. The next pull removes the client.
      if (error.code === 'client_deleted') await settleClient(client, markSynced);
      else await settleClient(client, (local) => markFailed(local, error.code));
    }
  }

  /**
   * Gives the server a client for `session`. If the device's copy is gone or refused, the session's
   * snapshot stands in. A deleted client returns as that snapshot alone, archived.
   */
  async function resendClient(session) {
    const storedClients = await clientStore.listStoredClients();
    const client = storedClients.find(({ id }) => id === session.clientId);
    const stub = {
      ...buildStub({ ...session.client, id: session.clientId }),
      providerId: (client ?? session).providerId,
      isSelf: client?.isSelf ?? false,
    };
    const isSendable = client && client.syncState !== 'failed';
    try {
      await api.putClient(isSendable ? toRequestBody(client) : { ...stub, archived: !client });
    } catch (error) {
      if (error.code !== 'client_deleted') throw error;
      const updatedAt = new Date(Date.parse(error.details.deletedAt) + 1).toISOString();
      await api.putClient({ ...stub, updatedAt });
    }
  }

  /** A former member keeps no date of birth, address or notes of the provider's client. */
  function retainClient(client) {
    return canEditClient(profileStore.getUser(), client) ? client : markSynced(buildStub(client));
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
        const hasLostAccess = LOST_ACCESS_CODES.includes(local?.syncErrorCode);
        if (local && !isSynced(local) && !hasLostAccess) return local;
        if (remoteById.has(id)) return markSynced(remoteById.get(id));
        return local && requiredIds.has(id) ? retainClient(local) : null;
      },
    );
  }

  return { pushClient, resendClient, replaceClients };
}
