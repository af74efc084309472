import canonicalize from 'canonicalize';

import { omitAbsentFields } from './objects';

/** The text that the server signs: every field except `signature`. */
export function serialiseAttestation(attestation) {
  const { signature, ...signedFields } = attestation;
  return canonicalize(omitAbsentFields(signedFields));
}

export function isAttestationForSession(attestation, session) {
  return (
    attestation.type === 'session' &&
    attestation.sessionId === session.id &&
    attestation.workerId === session.workerId &&
    attestation.contentHash === session.contentHash
  );
}
