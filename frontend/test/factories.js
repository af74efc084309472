import { createHash, createPrivateKey, createPublicKey, randomUUID, sign } from 'node:crypto';

import { getAmendedValue, listAmendments, serialiseAmendment } from '@/domain/amendments';
import { serialiseAttestation } from '@/domain/attestation';
import { serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { omitAbsentFields } from '@/domain/objects';
import { calculateProofScore } from '@/domain/proofScore';

// Every builder takes overrides. An override of `undefined` removes that field.

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const CLIENT_ID = '22222222-2222-4222-8222-222222222222';
export const DEVICE_ID = '33333333-3333-4333-8333-333333333333';

const ED25519_PKCS8_PREFIX = '302e020100300506032b657004220420';

/** SHA-256 of a string or bytes, in hexadecimal. */
export function computeSha256(content) {
  return createHash('sha256').update(content).digest('hex');
}

export function buildUser(overrides) {
  return omitAbsentFields({
    id: USER_ID,
    email: 'priya@example.com',
    name: 'Priya Sharma',
    sector: 'aged_care',
    role: 'worker',
    plan: 'pro',
    sessionCount: 0,
    verificationBaseUrl: 'https://visitseal.example.com',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  });
}

export function buildClient(overrides) {
  return omitAbsentFields({
    id: CLIENT_ID,
    ownerId: USER_ID,
    name: 'Margaret Wilson',
    fundingType: 'hcp',
    isSelf: false,
    archived: false,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  });
}

export function buildPhoto(overrides) {
  const id = randomUUID();
  const storageKey = overrides?.storageKey ?? computeSha256(id);
  return omitAbsentFields({
    id,
    takenAt: '2027-01-11T22:30:00.000Z',
    sizeBytes: 240_000,
    storageKey,
    sha256: storageKey,
    ...overrides,
  });
}

export function buildSignature(overrides) {
  const svgPath = overrides?.svgPath ?? 'M20 120L90 40L140 130M160 110L280 70';
  return omitAbsentFields({
    id: randomUUID(),
    signerName: 'Margaret Wilson',
    signerRole: 'client',
    signedAt: '2027-01-11T23:55:00.000Z',
    width: 320,
    height: 180,
    svgPath,
    sha256: computeSha256(svgPath),
    ...overrides,
  });
}

export function buildInvoice(overrides) {
  const id = randomUUID();
  return omitAbsentFields({
    id,
    fileName: 'invoice-1042.pdf',
    mime: 'pdf',
    sizeBytes: 52_000,
    storageKey: computeSha256(id),
    ...overrides,
  });
}

/** An active session, started in Sydney at 9:00 am on 12 January 2027 with an accurate fix. */
export function buildSession(overrides) {
  const session = omitAbsentFields({
    formatVersion: 1,
    id: randomUUID(),
    clientId: CLIENT_ID,
    workerId: USER_ID,
    deviceId: DEVICE_ID,
    status: 'active',
    client: { name: 'Margaret Wilson', fundingType: 'hcp' },
    worker: { name: 'Priya Sharma' },
    serviceType: 'Personal care',
    timeZone: 'Australia/Sydney',
    startAt: '2027-01-11T22:00:00.000Z',
    startUtcOffsetMin: 660,
    startLat: -33.883,
    startLng: 151.157,
    startAccuracyM: 8,
    startFixAt: '2027-01-11T22:00:02.000Z',
    notes: '',
    photos: [],
    amendments: [],
    revision: 1,
    updatedAt: '2027-01-11T22:00:02.000Z',
    syncState: 'local',
    ...overrides,
  });
  return { proofScore: calculateProofScore(session), ...session };
}

/** Ended at 11:00 am with both fixes and scored notes: 55 points. */
export function buildEndedSession(overrides) {
  return buildSession({
    status: 'ended',
    endAt: '2027-01-12T00:00:00.000Z',
    endUtcOffsetMin: 660,
    endLat: -33.8831,
    endLng: 151.1572,
    endAccuracyM: 12,
    endFixAt: '2027-01-12T00:00:02.000Z',
    notes: 'Helped with showering and made lunch together.',
    updatedAt: '2027-01-12T00:00:02.000Z',
    ...overrides,
  });
}

/** Finalised with a real `contentHash`, and not yet synced. */
export function buildFinalisedSession(overrides) {
  const session = buildEndedSession({
    status: 'finalised',
    salt: '0123456789abcdef0123456789abcdef',
    finalisedAt: '2027-01-12T00:02:00.000Z',
    updatedAt: '2027-01-12T00:02:00.000Z',
    ...overrides,
  });
  return { contentHash: computeSha256(serialiseEvidenceRecord(session)), ...session };
}

/** An amendment of `session` with a real `hash`. */
export function buildAmendment(session, overrides) {
  const field = overrides?.field ?? 'notes';
  const amendment = {
    id: randomUUID(),
    sessionId: session.id,
    authorId: session.workerId,
    authorName: session.worker.name,
    at: '2027-01-12T03:00:00.000Z',
    utcOffsetMin: 660,
    reason: 'Left out the walk',
    field,
    oldValue: getAmendedValue(session, field),
    newValue: 'Helped with showering, then walked to the park.',
    ...overrides,
  };
  return { hash: computeSha256(serialiseAmendment(amendment, session.contentHash)), ...amendment };
}

/** Returns `session` with one more amendment. */
export function appendAmendment(session, overrides) {
  const amendments = [...listAmendments(session), buildAmendment(session, overrides)];
  return { ...session, amendments };
}

/** Signs as the server does. `key` is an item of `GET /attestation-keys`. */
export function createAttestationSigner(seedHex = '01'.repeat(32)) {
  const privateKey = createPrivateKey({
    key: Buffer.from(ED25519_PKCS8_PREFIX + seedHex, 'hex'),
    format: 'der',
    type: 'pkcs8',
  });
  const publicKey = Buffer.from(createPublicKey(privateKey).export({ format: 'jwk' }).x, 'base64');
  const keyId = computeSha256(publicKey).slice(0, 16);

  function signDocument(fields) {
    const attestation = { keyId, ...fields };
    const signature = sign(null, Buffer.from(serialiseAttestation(attestation)), privateKey);
    return { ...attestation, signature: signature.toString('base64') };
  }

  function signAttestation(session, overrides) {
    return signDocument({
      type: 'session',
      sessionId: session.id,
      workerId: session.workerId,
      contentHash: session.contentHash,
      amendmentHashes: listAmendments(session).map(({ hash }) => hash),
      firstSeenAt: session.startAt,
      receivedAt: session.finalisedAt,
      flags: [],
      ...overrides,
    });
  }

  return { key: { keyId, publicKey: publicKey.toString('base64') }, signDocument, signAttestation };
}

export const attestationSigner = createAttestationSigner();

/** Returns a finalised `session` as the device holds it after sync: attested and synced. */
export function attestSession(session, attestationOverrides) {
  const attestation = attestationSigner.signAttestation(session, attestationOverrides);
  return { ...session, attestation, syncState: 'synced' };
}
