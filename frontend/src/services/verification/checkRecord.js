import { checkAttestationSignature } from './checkAttestationSignature';
import { findContentProblems } from './findContentProblems';

import { listAmendments } from '@/domain/amendments';
import { isAttestationForSession } from '@/domain/attestation';
import { FORMAT_VERSION } from '@/domain/evidenceRecord';
import { buildMismatch, UNCHECKED, UPDATE_REQUIRED, VERIFIED } from '@/domain/verification';

function findAttestationProblems(session, isFullyAttested) {
  const { attestation } = session;
  if (!attestation) return isFullyAttested ? ['attestation'] : [];
  if (!isAttestationForSession(attestation, session)) return ['attestation'];
  if (!Array.isArray(attestation.amendmentHashes)) return ['attestation'];

  const heldHashes = listAmendments(session).map(({ hash }) => hash);
  const attestedCount = isFullyAttested ? heldHashes.length : attestation.amendmentHashes.length;
  const isListEqual =
    heldHashes.slice(0, attestedCount).join() === attestation.amendmentHashes.join();
  return isListEqual ? [] : ['amendments'];
}

/**
 * Verifies one copy (`device` or `server`) of a finalised session, without its files. Only a device
 * copy that awaits sync may lack an attestation, or hold amendments after the attested ones.
 */
export async function checkRecord(session, copy, { crypto, attestationKeys }) {
  if (session.formatVersion > FORMAT_VERSION) return UPDATE_REQUIRED;

  const contentProblems = await findContentProblems(session, crypto);
  if (contentProblems.length > 0) return buildMismatch(copy, contentProblems);

  const isFullyAttested = copy === 'server' || session.syncState === 'synced';
  const attestationProblems = findAttestationProblems(session, isFullyAttested);
  if (attestationProblems.length > 0) return buildMismatch(copy, attestationProblems);
  if (!session.attestation) return VERIFIED;

  const signatureState = await checkAttestationSignature(session.attestation, attestationKeys);
  if (signatureState === 'invalid') return buildMismatch(copy, ['attestation']);
  return signatureState === 'valid' ? VERIFIED : UNCHECKED;
}
