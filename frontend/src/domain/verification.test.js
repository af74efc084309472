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
  ['two mismatches', DEVICE_MISMATCH, SERVER_MISMATCH, DEVICE_MISMATCH],
])('combines %s', (_name, localResult, serverResult, expected) => {
  expect(combineVerifications(localResult, serverResult)).toBe(expected);
});
