import { readFileSync } from 'node:fs';

import { buildRefusal, expect, test } from './fixtures';

import { MAX_INVOICE_BYTES } from '@/domain/limits';
import { buildFinalisedSession, buildInvoice, computeSha256 } from '@test/factories';

const BYTES_BY_MIME = {
  pdf: createPdfBytes(1000),
  jpeg: readFileSync(require.resolve('../demo/photos/meal.jpg')),
  png: readFileSync(require.resolve('../../frontend/assets/icon.png')),
};

function createPdfBytes(sizeBytes) {
  return Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes));
}

function buildInvoicedSession(account) {
  const bytes = BYTES_BY_MIME.pdf;
  const invoice = buildInvoice({ storageKey: computeSha256(bytes), sizeBytes: bytes.length });
  return buildFinalisedSession({ ...account.ids, invoice });
}

for (const [mime, bytes] of Object.entries(BYTES_BY_MIME)) {
  test(`a ${mime} file is recognised from its bytes`, async ({ account }) => {
    const { data } = await account.putFile(bytes);

    expect(data).toEqual({ storageKey: computeSha256(bytes), mime, sizeBytes: bytes.length });
  });
}

test('a replayed upload succeeds', async ({ account }) => {
  await account.putFile(BYTES_BY_MIME.pdf);

  expect((await account.putFile(BYTES_BY_MIME.pdf)).status).toBe(200);
});

test('a file of exactly 15 MB is accepted', async ({ account }) => {
  expect((await account.putFile(createPdfBytes(MAX_INVOICE_BYTES))).status).toBe(200);
});

test('a file over 15 MB is refused', async ({ account }) => {
  const response = await account.putFile(createPdfBytes(MAX_INVOICE_BYTES + 1));

  expect(response).toMatchObject(buildRefusal(413, 'file_too_large'));
});

test('a file of another type is refused', async ({ account }) => {
  const response = await account.putFile(Buffer.from('GIF89a'));

  expect(response).toMatchObject(buildRefusal(415, 'unsupported_file_type'));
});

test('a file whose hash is not its storage key is refused', async ({ account }) => {
  const response = await account.putFile(BYTES_BY_MIME.pdf, '0'.repeat(64));

  expect(response).toMatchObject(buildRefusal(422, 'hash_mismatch'));
});

test('a session is accepted after its files', async ({ server, account }) => {
  await server.grantProPlan(account.email);
  await account.putFile(BYTES_BY_MIME.pdf);

  expect((await account.putSession(buildInvoicedSession(account))).status).toBe(200);
});

test('a file that only another account uploaded is reported missing', async ({
  server,
  account,
  otherAccount,
}) => {
  await server.grantProPlan(account.email);
  await otherAccount.putFile(BYTES_BY_MIME.pdf);
  const session = buildInvoicedSession(account);

  expect(await account.putSession(session)).toMatchObject({
    status: 409,
    data: { code: 'files_missing', details: { storageKeys: [session.invoice.storageKey] } },
  });
});
