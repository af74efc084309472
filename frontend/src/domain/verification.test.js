import {
  buildMismatch,
  combineVerifications,
  UNCHECKED,
  UPDATE_REQUIRED,
  VERIFIED,
} from './verification';

const DEVICE_MISMATCH = buildMismatch('device', ['content_hash']);
const SERVER_MISMATCH = buildMismatch('server', ['attestation']);

it.each([
  ['a pending server check', VERIFIED, undefined, VERIFIED],
  ['an unreachable server', VERIFIED, UNCHECKED, VERIFIED],
  ['a server mismatch', VERIFIED, SERVER_MISMATCH, SERVER_MISMATCH],
  ['a server mismatch of a newer format', UPDATE_REQUIRED, SERVER_MISMATCH, SERVER_MISMATCH],
  ['a device mismatch', DEVICE_MISMATCH, VERIFIED, DEVICE_MISMATCH],
  ['two mismatches of one copy', DEVICE_MISMATCH, DEVICE_MISMATCH, DEVICE_MISMATCH],
  [
    'a mismatch of each copy',
    DEVICE_MISMATCH,
    SERVER_MISMATCH,
    buildMismatch('both', ['content_hash', 'attestation']),
  ],
])('combines %s', (_name, localResult, serverResult, expected) => {
  expect(combineVerifications(localResult, serverResult)).toEqual(expected);
});
