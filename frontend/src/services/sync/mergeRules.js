import { isDiscarded, isFinalised, isOpen } from '../sessions/sessionStatus';
import { isSynced, markFailed, markSynced } from '../storage/syncState';

import { listAmendments } from '@/domain/amendments';

// Each rule returns what the device stores; returning `local` itself means no change.

export const STATUS_RANKS = { active: 0, ended: 1, discarded: 2, finalised: 3 };

const CONFLICT_CODES = { discarded: 'discarded_elsewhere', finalised: 'finalised_elsewhere' };

function adoptRemote(remote) {
  return markSynced({ ...remote, amendments: listAmendments(remote) });
}

export function isNewer(remote, local) {
  const rankDifference = STATUS_RANKS[remote.status] - STATUS_RANKS[local.status];
  return (rankDifference || remote.revision - local.revision) > 0;
}

/** Whether `remote` attests the same content, and every amendment that `local` has had attested. */
export function extendsAttestation(remote, local) {
  if (!remote.attestation || remote.contentHash !== local.contentHash) return false;
  const knownHashes = local.attestation?.amendmentHashes ?? [];
  const remoteHashes = listAmendments(remote).map(({ hash }) => hash);
  return knownHashes.every((hash) => remoteHashes.includes(hash));
}

/** Takes the server's attestation and order of amendments. The device's own content always stays. */
export function mergeAttestation(local, remote) {
  const remoteAmendments = listAmendments(remote);
  const remoteIds = new Set(remoteAmendments.map(({ id }) => id));
  const localById = new Map(local.amendments.map((amendment) => [amendment.id, amendment]));
  const amendments = [
    ...remoteAmendments.map((amendment) => localById.get(amendment.id) ?? amendment),
    ...local.amendments.filter(({ id }) => !remoteIds.has(id)),
  ];
  return { ...local, providerId: remote.providerId, attestation: remote.attestation, amendments };
}

export function listUnsentAmendments(local, remote) {
  const remoteHashes = new Set(listAmendments(remote).map(({ hash }) => hash));
  return local.amendments.filter(({ hash }) => !remoteHashes.has(hash));
}

/** Settles `local` with the server's answer to an upload of `sent`. */
export function mergeEcho(local, { sent, echo }) {
  if (local.revision !== sent.revision) return local;

  if (isFinalised(local)) {
    if (echo.contentHash !== local.contentHash) return markFailed(local, 'finalised_elsewhere');
    if (listUnsentAmendments(local, echo).length > 0) return local;
    const isAttested = local.attestation?.amendmentHashes.length === local.amendments.length;
    return isAttested ? markSynced(local) : markFailed(local, 'attestation_invalid');
  }
  if (isDiscarded(local)) return adoptRemote(echo);
  if (echo.status === local.status && echo.revision === local.revision) {
    return markSynced({ ...local, providerId: echo.providerId });
  }
  // The server kept another copy. This one stays until the worker finalises or discards it.
  return markFailed(local, CONFLICT_CODES[echo.status] ?? 'changed_elsewhere');
}

/** Never replaces a finalised session, or an open one that holds anything the server lacks. */
export function mergePulled(local, { remote, deviceId }) {
  if (!local) return adoptRemote(remote);
  if (isFinalised(local) || !isNewer(remote, local)) return local;
  if (isOpen(local) && !isSynced(local)) return local;

  const hasUnseenEdits = local.deviceId === deviceId && remote.revision <= local.revision;
  if (isDiscarded(remote) && isOpen(local) && hasUnseenEdits) {
    return markFailed(local, CONFLICT_CODES.discarded);
  }
  return adoptRemote(remote);
}
