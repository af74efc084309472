import { checkRecord } from './checkRecord';

import { buildEvidenceRecord } from '@/domain/evidenceRecord';
import {
  appendAmendment,
  attestationSigner,
  attestSession,
  buildFinalisedSession,
  buildInvoice,
  buildPhoto,
  buildSignature,
  computeSha256,
} from '@test/factories';

const dependencies = {
  crypto: { hashText: async (text) => computeSha256(text) },
  attestationKeys: { listKeys: async () => [attestationSigner.key], refreshKeys: async () => {} },
};

// It has every optional field, although a real session never has them all at once.
const finalised = buildFinalisedSession({
  prevHash: computeSha256('previous'),
  client: { name: 'Margaret Wilson', fundingType: 'ndis', fundingRef: '430123456' },
  worker: { name: 'Priya Sharma', businessName: 'Sharma Care', abn: '51824753556' },
  visitingWorkerName: 'Tom Baker',
  startMocked: true,
  endMocked: true,
  startLocationError: 'timeout',
  endLocationError: 'denied',
  clockMovedBack: true,
  photos: [buildPhoto({ lat: -33.88, lng: 151.15, utcOffsetMin: 660 })],
  signature: buildSignature({ utcOffsetMin: 660 }),
  unsignedReason: 'Asleep',
  invoice: buildInvoice({ invoiceNumber: '1042', amountCents: 123_450 }),
});
const session = attestSession(appendAmendment(finalised), { flags: ['clock_skew'] });

function listLeafPaths(value, prefix = []) {
  if (typeof value !== 'object') return [prefix.join('.')];
  return Object.entries(value).flatMap(([key, child]) => listLeafPaths(child, [...prefix, key]));
}

function alterValue(value) {
  if (typeof value === 'boolean') return !value;
  return typeof value === 'number' ? value - 1 : `${value}0`;
}

function changeField(path, getValue) {
  const copy = JSON.parse(JSON.stringify(session));
  const keys = path.split('.');
  const lastKey = keys.pop();
  const parent = keys.reduce((object, key) => object[key], copy);
  parent[lastKey] = getValue(parent[lastKey]);
  return copy;
}

const { amendments, attestation, contentHash } = session;
const PROTECTED_PATHS = [
  ...listLeafPaths({ ...buildEvidenceRecord(session), amendments, attestation, contentHash }),
  'signature.svgPath',
];

it('verifies the unchanged session', async () => {
  expect(await checkRecord(session, 'server', dependencies)).toMatchObject({ status: 'verified' });
});

it('leaves only bookkeeping fields unprotected', () => {
  const unprotectedPaths = listLeafPaths(session).filter((path) => !PROTECTED_PATHS.includes(path));

  expect(unprotectedPaths.sort()).toEqual([
    'deviceId',
    'revision',
    'status',
    'syncState',
    'updatedAt',
  ]);
});

it.each(PROTECTED_PATHS)('reports a mismatch when %s is altered or removed', async (path) => {
  const copies = [changeField(path, alterValue), changeField(path, () => undefined)];

  const results = await Promise.all(
    copies.map((copy) => checkRecord(copy, 'server', dependencies)),
  );

  expect(results.map(({ status }) => status)).toEqual(['mismatch', 'mismatch']);
});
