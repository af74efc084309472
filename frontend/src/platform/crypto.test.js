import { crypto } from './crypto';

jest.mock('expo-crypto/build/ExpoCrypto', () => require('@test/native/expoCrypto').nativeCrypto);

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

it('hashes text to hexadecimal SHA-256', async () => {
  expect(await crypto.hashText('abc')).toBe(ABC_SHA256);
});

it('hashes bytes to hexadecimal SHA-256', async () => {
  expect(await crypto.hashBytes(Uint8Array.of(97, 98, 99))).toBe(ABC_SHA256);
});

it('creates two hexadecimal digits per random byte', () => {
  expect(crypto.createRandomHex(16)).toMatch(/^[0-9a-f]{32}$/);
});

it('creates a different random value each time', () => {
  expect(crypto.createRandomHex(16)).not.toBe(crypto.createRandomHex(16));
});
