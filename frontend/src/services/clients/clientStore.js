import { createEmitter } from '../createEmitter';
import { createAppError } from '../errors';
import { cleanFields } from '../storage/cleanFields';
import { createLazyValue } from '../storage/createLazyValue';
import { createLock } from '../storage/createLock';
import { markLocal } from '../storage/syncState';

import { openClientRecords } from './clientRecords';

import { omitAbsentFields } from '@/domain/objects';
import { foldForSearch } from '@/domain/text';

/** The server keeps the copy with the later `updatedAt`, so it must increase despite the clock. */
function createNextVersion(stored, changes) {
  const updatedAtMs = Math.max(Date.now(), stored ? Date.parse(stored.updatedAt) + 1 : 0);
  const updatedAt = new Date(updatedAtMs).toISOString();
  return markLocal(omitAbsentFields({ ...stored, ...changes, updatedAt }));
}

function sortByName(clients) {
  return clients
    .map((client) => [foldForSearch(client.name), client])
    .sort(([left], [right]) => (left < right ? -1 : Number(left > right)))
    .map(([, client]) => client);
}

/**
 * The clients that one account records for. A deleted client stays stored, with `isDeleted`, until
 * the server confirms. Subscribers receive `{isLocalEdit}`.
 */
export function createClientStore({ storage, userId, createUuid, hasClientSessions }) {
  const records = createLazyValue(() => openClientRecords(storage));
  const runExclusive = createLock();
  const { subscribe, emit } = createEmitter();

  async function listStoredClients() {
    return (await records.get()).listClients();
  }

  /** By name, archived clients included. */
  async function listClients() {
    return sortByName((await listStoredClients()).filter(({ isDeleted }) => !isDeleted));
  }

  async function getClient(id) {
    const client = (await records.get()).getClient(id);
    return client?.isDeleted ? null : client;
  }

  /** `getNext(stored, id)` returns `stored` itself to leave it unchanged, or `null` to remove it. */
  function writeClients(ids, getNext, { isLocalEdit }) {
    return runExclusive(async () => {
      const clientRecords = await records.get();
      let hasChanged = false;
      for (const id of ids) {
        const stored = clientRecords.getClient(id);
        const next = getNext(stored, id);
        if (JSON.stringify(next) === JSON.stringify(stored)) continue;
        await (next ? clientRecords.writeClient(next) : clientRecords.removeClient(id));
        hasChanged = true;
      }
      if (hasChanged) emit({ isLocalEdit });
      return ids.map(clientRecords.getClient);
    });
  }

  async function editClient(id, getNext) {
    const [client] = await writeClients([id], getNext, { isLocalEdit: true });
    return client;
  }

  function changeClient(id, changes) {
    return editClient(id, (stored) => {
      if (!stored) throw createAppError('client_not_found', `Client ${id} is not stored.`);
      return createNextVersion(stored, changes);
    });
  }

  /** Creates a client, or updates the one named by `fields.id`. An empty string clears a field. */
  function saveClient(fields) {
    const id = fields.id ?? createUuid();
    const defaults = { ownerId: userId, isSelf: false, archived: false };
    return editClient(id, (stored) =>
      createNextVersion(stored, { ...(!stored && defaults), ...cleanFields(fields), id }),
    );
  }

  /** Resolves with `archived` when the client has sessions, and otherwise with `deleted`. */
  async function deleteClient(id) {
    const hasSessions = await hasClientSessions(id);
    await changeClient(id, hasSessions ? { archived: true } : { isDeleted: true });
    return hasSessions ? 'archived' : 'deleted';
  }

  function restoreClient(id) {
    return changeClient(id, { archived: false, isDeleted: null });
  }

  /** For the sync engine alone. */
  function mergeClients(ids, merge) {
    return writeClients(ids, merge, { isLocalEdit: false });
  }

  return {
    listClients,
    listStoredClients,
    getClient,
    saveClient,
    deleteClient,
    restoreClient,
    mergeClients,
    subscribe,
  };
}
