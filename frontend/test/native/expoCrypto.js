import { createHash, randomFillSync, randomUUID } from 'node:crypto';

/** The functions of expo-crypto's native module, on Node's crypto. */
export const nativeCrypto = {
  randomUUID,
  getRandomValues: randomFillSync,
  digest(algorithm, output, bytes) {
    output.set(createHash(algorithm).update(bytes).digest());
  },
  async digestStringAsync(algorithm, text, { encoding }) {
    return createHash(algorithm).update(text).digest(encoding);
  },
};
