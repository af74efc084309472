import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { scanQrCode } from './support/renderedPdf';
import { exportPdf } from './support/visits';

async function downloadArchive(api) {
  const url = `/exports/${randomUUID()}`;
  await api.put(url, { kind: 'archive' });
  await expect
    .poll(async () => (await api.get(url)).data.status, { timeout: 60_000 })
    .toBe('ready');
  return (await api.get(`${url}/archive`, { responseType: 'arraybuffer' })).data;
}

test('the QR code on a rendered pack page opens the page of that session', async ({
  page,
  browser,
  device,
  signInAs,
}) => {
  const { sessions } = await signInAs({
    clients: [{ name: 'Thanh Nguyen' }],
    sessions: [
      { daysAgo: 1 },
      { daysAgo: 0, startTime: '00:00', durationMin: 1, serviceType: 'Meals' },
    ],
  });
  await page.getByRole('button', { name: /Thanh Nguyen.*Meals/ }).click();
  const pdf = await exportPdf(device);

  const auditorPage = await browser.newPage();
  await auditorPage.goto(await scanQrCode(auditorPage, pdf.bytes, 2));

  await expect(auditorPage.getByRole('heading', { level: 1 })).toHaveText('Verified');
  await expect(auditorPage.getByRole('heading', { name: 'Meals' })).toBeVisible();
  await expect(auditorPage.getByText(sessions[1].id)).toBeVisible();
  await auditorPage.close();
});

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
