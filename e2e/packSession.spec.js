import { expect, test } from './support/fixtures';
import { scanQrCode } from './support/renderedPdf';
import { CLIENT, exportPdf, openFinalisedSession, TODAY } from './support/visits';

test('a new phone exports a verified session with its photos', async ({
  page,
  device,
  signInAs,
}) => {
  await signInAs({ clients: [CLIENT], sessions: [{ ...TODAY, photos: ['meal', 'garden'] }] });
  await openFinalisedSession(page);

  const pdf = await exportPdf(device);

  expect(pdf.text).toContain('Hash status Verified');
  expect(pdf.text).toContain('PHOTOS (2)');
  expect(pdf.text).not.toContain('was not available');
});

test('the QR code on a rendered pack page opens the page of that session', async ({
  page,
  browser,
  device,
  signInAs,
}) => {
  const { sessions } = await signInAs({
    clients: [CLIENT],
    sessions: [{ daysAgo: 1 }, { ...TODAY, serviceType: 'Meals', photos: ['meal', 'garden'] }],
  });
  await page.getByRole('button', { name: new RegExp(`${CLIENT.name}.*Meals`) }).click();
  const pdf = await exportPdf(device);

  const auditorPage = await browser.newPage();
  await auditorPage.goto(await scanQrCode(auditorPage, pdf.bytes, 2));

  await expect(auditorPage.getByRole('heading', { level: 1 })).toHaveText('Verified');
  await expect(auditorPage.getByRole('heading', { name: 'Meals' })).toBeVisible();
  await expect(auditorPage.getByText(sessions[1].id)).toBeVisible();
  await auditorPage.close();
});
