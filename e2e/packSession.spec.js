import { expect, test } from './support/fixtures';
import { scanQrCode } from './support/renderedPdf';
import { exportPdf } from './support/visits';

test('a new phone exports a session with its photos and a QR code that opens its page', async ({
  page,
  browser,
  device,
  signInAs,
}) => {
  const { sessions } = await signInAs({
    clients: [{ name: 'Thanh Nguyen' }],
    sessions: [{ daysAgo: 0, startTime: '00:00', durationMin: 1, photos: ['meal', 'garden'] }],
  });
  await page.getByRole('button', { name: /Thanh Nguyen.*Personal care/ }).click();

  const pdf = await exportPdf(device);

  expect(pdf.text).toContain('Hash status Verified');
  expect(pdf.text).toContain('PHOTOS (2)');
  expect(pdf.text).not.toContain('was not available');
  const scannerPage = await browser.newPage();
  await scannerPage.goto(await scanQrCode(scannerPage, pdf.bytes, 2));
  await expect(scannerPage.getByRole('heading', { name: 'Verified' })).toBeVisible();
  await expect(scannerPage.getByText(sessions[0].id)).toBeVisible();
  await scannerPage.close();
});
