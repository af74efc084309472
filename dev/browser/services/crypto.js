import { bytesToHex } from '@noble/hashes/utils.js';

async function hashBytes(bytes) {
  return bytesToHex(new Uint8Array(await window.crypto.subtle.digest('SHA-256', bytes)));
}

export const crypto = {
  createUuid: () => window.crypto.randomUUID(),
  createRandomHex: (byteCount) =>
    bytesToHex(window.crypto.getRandomValues(new Uint8Array(byteCount))),
  hashText: (text) => hashBytes(new TextEncoder().encode(text)),
  hashBytes,
};
