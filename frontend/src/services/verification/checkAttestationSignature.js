import { ed25519 } from '@noble/curves/ed25519.js';

import { serialiseAttestation } from '@/domain/attestation';

function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function isSignedBy(attestation, { publicKey }) {
  try {
    const message = new TextEncoder().encode(serialiseAttestation(attestation));
    return ed25519.verify(decodeBase64(attestation.signature), message, decodeBase64(publicKey));
  } catch {
    // A signature of the wrong length or encoding throws.
    return false;
  }
}

/** Returns `valid`, `invalid`, or `unknown` when its key is not stored and cannot be fetched. */
export async function checkAttestationSignature(attestation, attestationKeys) {
  async function findKey() {
    return (await attestationKeys.listKeys()).find(({ keyId }) => keyId === attestation.keyId);
  }

  let key = await findKey();
  if (!key) {
    try {
      await attestationKeys.refreshKeys();
    } catch {
      return 'unknown';
    }
    key = await findKey();
  }
  return key && isSignedBy(attestation, key) ? 'valid' : 'invalid';
}
