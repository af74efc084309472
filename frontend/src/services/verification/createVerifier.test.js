import { createAppError } from '../errors';
import { omitSyncState } from '../storage/syncState';

import { serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { buildMismatch, UNCHECKED, UPDATE_REQUIRED, VERIFIED } from '@/domain/verification';
import {
  appendAmendment,
  attestationSigner,
  attestSession,
  buildFinalisedSession,
  buildPhoto,
  buildSession,
  computeSha256,
  createAttestationSigner,
} from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { openRecordingAccount } from '@test/recording';

const PHOTO_BYTES = createJpegBytes();
const STORAGE_KEY = computeSha256(PHOTO_BYTES);
const otherSigner = createAttestationSigner('02'.repeat(32));

const unsynced = buildFinalisedSession({ photos: [buildPhoto({ storageKey: STORAGE_KEY })] });
const synced = attestSession(unsynced);
const amended = attestSession(appendAmendment(unsynced));
const signedByOtherKey = { ...synced, attestation: otherSigner.signAttestation(synced) };

function rewriteNotes(session) {
  const edited = { ...session, notes: 'Something else happened' };
  return { ...edited, contentHash: computeSha256(serialiseEvidenceRecord(edited)) };
}

async function verifyLocalCopy(session) {
  const { verifier } = await openRecordingAccount();
  return verifier.verifyLocalCopy(session);
}

async function verifyAgainst(session, getServerCopy) {
  const { verifier, api } = await openRecordingAccount();
  jest.spyOn(api, 'getSession').mockImplementation(getServerCopy);
  return verifier.verifyServerCopy(session);
}

function respondWith(session, problems = []) {
  return async () => ({
    ...omitSyncState(session),
    integrity: { isIntact: problems.length === 0, problems },
  });
}

function rejectWith(code) {
  return () => Promise.reject(createAppError(code, code));
}

describe('verifyLocalCopy', () => {
  it.each([
    ['an open session', buildSession(), UNCHECKED],
    ['a record that the server has not seen', unsynced, VERIFIED],
    ['an attested record whose files are not downloaded', amended, VERIFIED],
    ['a shared record', omitSyncState(amended), VERIFIED],
    ['a newer format', { ...synced, formatVersion: 2 }, UPDATE_REQUIRED],
  ])('reports no mismatch for %s', async (_name, session, expected) => {
    expect(await verifyLocalCopy(session)).toEqual(expected);
  });

  it.each([
    ['edited unsynced notes', { ...unsynced, notes: 'Edited' }, 'content_hash'],
    ['a status that was set back', { ...synced, status: 'ended' }, 'content_hash'],
    ['a record with no canonical form', { ...synced, photos: null }, 'content_hash'],
    ['notes edited together with the hash', rewriteNotes(synced), 'attestation'],
    [
      'a synced record without an attestation',
      { ...synced, attestation: undefined },
      'attestation',
    ],
    [
      'the attestation of another session',
      { ...synced, attestation: attestSession(buildFinalisedSession()).attestation },
      'attestation',
    ],
    ['a key that the server does not publish', signedByOtherKey, 'attestation'],
    ['a deleted amendment', { ...amended, amendments: [] }, 'amendments'],
    [
      'a deleted amendment on an unsynced record',
      { ...amended, amendments: [], syncState: 'local' },
      'amendments',
    ],
    ['an unattested amendment on a synced record', appendAmendment(synced), 'amendments'],
  ])('reports the device copy for %s', async (_name, session, problem) => {
    expect(await verifyLocalCopy(session)).toEqual(buildMismatch('device', [problem]));
  });

  it('reports the server copy for a shared record without an attestation', async () => {
    expect(await verifyLocalCopy(omitSyncState(unsynced))).toEqual(
      buildMismatch('server', ['attestation']),
    );
  });

  it.each([
    ['its original bytes', PHOTO_BYTES, VERIFIED],
    ['other bytes', createJpegBytes(), buildMismatch('device', ['file_altered'])],
  ])('checks a held file that has %s', async (_name, bytes, expected) => {
    const { verifier, services, userId } = await openRecordingAccount();
    services.fileStore.getAccountFiles(userId).set(STORAGE_KEY, bytes);

    expect(await verifier.verifyLocalCopy(synced)).toEqual(expected);
  });
});

describe('attestation keys', () => {
  it('verifies offline with a stored key', async () => {
    const { verifier, services } = await openRecordingAccount();
    services.network.setOnline(false);

    expect(await verifier.verifyLocalCopy(synced)).toEqual(VERIFIED);
  });

  it('leaves an unknown key unchecked while offline', async () => {
    const { verifier, services } = await openRecordingAccount();
    services.network.setOnline(false);

    expect(await verifier.verifyLocalCopy(signedByOtherKey)).toEqual(UNCHECKED);
  });

  it.each([
    ['still publishes', [otherSigner.key, attestationSigner.key], 'verified'],
    ['has withdrawn', [otherSigner.key], 'mismatch'],
  ])('checks a record whose retired key the server %s', async (_name, keys, status) => {
    const { verifier, api, attestationKeys } = await openRecordingAccount();
    jest.spyOn(api, 'listAttestationKeys').mockResolvedValue(keys);
    await attestationKeys.refreshKeys();

    expect(await verifier.verifyLocalCopy(synced)).toMatchObject({ status });
  });

  it('fetches a rotated key once', async () => {
    const { verifier, api } = await openRecordingAccount();
    jest
      .spyOn(api, 'listAttestationKeys')
      .mockResolvedValue([attestationSigner.key, otherSigner.key]);

    await verifier.verifyLocalCopy(signedByOtherKey);

    expect(await verifier.verifyLocalCopy(signedByOtherKey)).toEqual(VERIFIED);
    expect(api.listAttestationKeys).toHaveBeenCalledTimes(1);
  });
});

describe('verifyServerCopy', () => {
  it.each([
    ['an equal copy', synced, respondWith(synced), VERIFIED],
    ['a copy that another device amended', synced, respondWith(amended), VERIFIED],
    ['a timeout', synced, rejectWith('network_unavailable'), UNCHECKED],
    ['a server error', synced, rejectWith('server_unavailable'), UNCHECKED],
    ['a record that was never uploaded', unsynced, rejectWith('not_found'), UNCHECKED],
    [
      'a record that was uploaded only while open',
      unsynced,
      respondWith(buildSession()),
      UNCHECKED,
    ],
    ['a revoked share', omitSyncState(synced), rejectWith('forbidden'), UNCHECKED],
  ])('reports no mismatch for %s', async (_name, session, getServerCopy, expected) => {
    expect(await verifyAgainst(session, getServerCopy)).toEqual(expected);
  });

  it.each([
    ['edited notes', respondWith({ ...amended, notes: 'Edited' }), 'content_hash'],
    ['notes edited together with the hash', respondWith(rewriteNotes(synced)), 'attestation'],
    ['a removed attestation', respondWith({ ...amended, attestation: undefined }), 'attestation'],
    ['a deleted amendment', respondWith({ ...amended, amendments: [] }), 'amendments'],
    ['a rollback to an earlier signed state', respondWith(synced), 'amendments_lost'],
    [
      'a file that the server finds altered',
      respondWith(amended, ['file_altered']),
      'file_altered',
    ],
    [
      'a version raised to hide an edit',
      respondWith({ ...amended, formatVersion: 2 }, ['content_hash']),
      'content_hash',
    ],
    ['a deleted record', rejectWith('not_found'), 'record_lost'],
    ['a record moved to another account', rejectWith('forbidden'), 'record_lost'],
    ['a record that is open again', respondWith(buildSession()), 'record_lost'],
  ])('reports the server copy for %s', async (_name, getServerCopy, problem) => {
    expect(await verifyAgainst(amended, getServerCopy)).toEqual(buildMismatch('server', [problem]));
  });

  it('reports a device copy that was rewritten and stripped of its attestation', async () => {
    expect(await verifyAgainst(rewriteNotes(unsynced), respondWith(synced))).toEqual(
      buildMismatch('device', ['content_hash']),
    );
  });
});

describe('isPredecessorMissing', () => {
  const oldSession = buildFinalisedSession({ startAt: '2026-01-11T22:00:00.000Z' });
  const absentHash = computeSha256('absent');

  it.each([
    ['a first session', {}, false],
    ['a recent predecessor', { prevHash: synced.contentHash }, false],
    ['a predecessor from a year ago', { prevHash: oldSession.contentHash }, false],
    ['an absent predecessor', { prevHash: absentHash }, true],
    ['the session of another worker', { prevHash: absentHash, workerId: 'another' }, false],
  ])('judges %s', async (_name, overrides, expected) => {
    const { verifier } = await openRecordingAccount(synced, oldSession);

    expect(await verifier.isPredecessorMissing(buildFinalisedSession(overrides))).toBe(expected);
  });
});
