import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { ARCHIVE_TIMEOUT_MS } from './support/archives';
import { expect, test } from './support/fixtures';

async function downloadArchive(api) {
  const url = `/exports/${randomUUID()}`;
  await api.put(url, { kind: 'archive' });
  await expect
    .poll(async () => (await api.get('/exports')).data.items[0].status, {
      timeout: ARCHIVE_TIMEOUT_MS,
    })
    .toBe('ready');
  return (await api.get(`${url}/archive`, { responseType: 'arraybuffer' })).data;
}

test('an archive built by Celery verifies with the server stopped', async ({
  stack,
  createAccount,
}, testInfo) => {
  const { api } = await createAccount({
    clients: [{ name: 'Nguyễn Thị Hoa' }],
    sessions: [
      { daysAgo: 2, isSigned: true, photos: ['meal'], invoice: { invoiceNumber: 'INV-1042' } },
      { amendments: [{ field: 'serviceType', newValue: 'Transport', reason: 'Wrong service' }] },
    ],
  });
  const archivePath = testInfo.outputPath('archive.zip');
  await writeFile(archivePath, await downloadArchive(api));
  const [{ publicKey }] = (await api.get('/attestation-keys')).data.items;

  await Promise.all([stack.stopApi(), stack.stopCelery()]);
  try {
    const output = await stack.runCli('verify-archive', archivePath, '--public-key', publicKey);

    expect(output).toContain('Verified. Sessions: 2.');
  } finally {
    stack.startCelery();
    await stack.startApi();
  }
});
