import { isFinalised } from '../sessions/sessionStatus';
import { checkRecord } from '../verification/checkRecord';

import {
  extendsAttestation,
  mergeAttestation,
  mergeEcho,
  mergePulled,
  STATUS_RANKS,
} from './mergeRules';

import { listStorageKeys } from '@/domain/sessionFiles';
import { summariseSession } from '@/domain/sessionSummary';
import { getLocalDate } from '@/domain/time';

/** A row that was corrupted on the server must stop neither the pull nor a list of sessions. */
function isIndexable(session) {
  try {
    listStorageKeys(session);
    const { status, endAt, endUtcOffsetMin } = summariseSession(session);
    return status in STATUS_RANKS && (!endAt || Boolean(getLocalDate(endAt, endUtcOffsetMin)));
  } catch {
    return false;
  }
}

/** Applies the server's copies of sessions to the store, by the rules in mergeRules.js. */
export function createSessionMerger({ services, sessionStore, attestationKeys, deviceId }) {
  // A merge holds the store's write lock, so it must never wait for the network.
  const storedKeys = { listKeys: attestationKeys.listKeys, refreshKeys: async () => {} };

  async function fetchUnknownKeys(remoteSessions) {
    const knownKeyIds = (await attestationKeys.listKeys()).map(({ keyId }) => keyId);
    const hasUnknownKey = ({ attestation }) =>
      attestation && !knownKeyIds.includes(attestation.keyId);
    if (remoteSessions.some(hasUnknownKey)) await attestationKeys.refreshKeys();
  }

  /** A forged row on the server must not displace a good attestation or add an amendment. */
  async function updateAttestation(local, remote) {
    if (!local || !isFinalised(local) || !extendsAttestation(remote, local)) return local;
    if (remote.attestation.signature === local.attestation?.signature) return local;

    const merged = mergeAttestation(local, remote);
    const verifierOptions = { crypto: services.crypto, attestationKeys: storedKeys };
    const { status } = await checkRecord(merged, 'device', verifierOptions);
    return status === 'verified' ? merged : local;
  }

  async function saveEcho(sent, echo) {
    await fetchUnknownKeys([echo]);
    await sessionStore.mergeSessions([sent.id], async (local) =>
      mergeEcho(await updateAttestation(local, echo), { sent, echo }),
    );
  }

  /** Resolves with the ids of the sessions that are too damaged to store. */
  async function savePulled(pulledSessions) {
    const remoteSessions = pulledSessions.filter(isIndexable);
    await fetchUnknownKeys(remoteSessions);
    const ids = remoteSessions.map(({ id }) => id);
    await sessionStore.mergeSessions(ids, async (local, position) => {
      const remote = remoteSessions[position];
      return mergePulled(await updateAttestation(local, remote), { remote, deviceId });
    });
    return pulledSessions.map(({ id }) => id).filter((id) => !ids.includes(id));
  }

  return { saveEcho, savePulled };
}
