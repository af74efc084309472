import { bytesToHex } from '@noble/hashes/utils.js';
import * as Crypto from 'expo-crypto';

const { SHA256 } = Crypto.CryptoDigestAlgorithm;

function createRandomHex(byteCount) {
  // Unlike getRandomBytes, getRandomValues never falls back to Math.random.
  return bytesToHex(Crypto.getRandomValues(new Uint8Array(byteCount)));
}

async function hashBytes(bytes) {
  return bytesToHex(new Uint8Array(await Crypto.digest(SHA256, bytes)));
}

export const crypto = {
  createUuid: () => Crypto.randomUUID(),
  createRandomHex,
  hashText: (text) => Crypto.digestStringAsync(SHA256, text),
  hashBytes,
};
