import {
  addPhotos,
  attachInvoice,
  captureSignature,
  createInvoiceFile,
  createOversizedPdf,
  pickInvoice,
} from './support/evidence';
import { expect, test } from './support/fixtures';
import { getButton, getNotesField, getShownText } from './support/locators';
import { pickTime } from './support/pickers';
import { listServerSessions, waitForServerSession } from './support/serverSessions';
import {
  CLIENT,
  endSession,
  finaliseSession,
  NOTES,
  openFinalisedSession,
  openNewestSession,
  startSession,
} from './support/visits';

import { listStorageKeys } from '@/domain/sessionFiles';
import { MINUTE_MS } from '@/domain/time';
import { computeSha256 } from '@test/factories';

/** From Home to Review, with every kind of evidence. Returns the invoice's file. */
async function recordAllEvidence(device, notes = NOTES) {
  await startSession(device.page);
  await getNotesField(device.page).fill(notes);
  await captureSignature(device);
  await addPhotos(device.page, 2);
  const invoiceFile = await attachInvoice(device);
  await endSession(device.page);
  return invoiceFile;
}

async function amendNotes(page, notes) {
  await getButton(page, /^Amend$/).click();
  await getNotesField(page).fill(notes);
  await page.getByRole('radio', { name: 'Left out a detail' }).click();
  await getButton(page, 'Save amendment').click();
  await page.getByRole('heading', { name: 'Amendment log' }).waitFor();
}

async function hashServerFile(account, session, storageKey) {
  const url = `/sessions/${session.id}/files/${storageKey}`;
  const { data } = await account.api.get(url, { responseType: 'arraybuffer' });
  return computeSha256(Buffer.from(data));
}

/** The hash of each photo that Session Detail displays. */
async function hashDisplayedPhotos(page, photoCount) {
  const images = getButton(page, /^View photo/).locator('img');
  await expect(images).toHaveCount(photoCount);
  const files = await images.evaluateAll((elements) =>
    Promise.all(
      elements.map(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]),
    ),
  );
  return files.map((bytes) => computeSha256(Buffer.from(bytes)));
}

test('acceptance 5: notes, a signature, a photo, an invoice and two accurate fixes score 100, Strong', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs({ clients: [CLIENT] });

  await recordAllEvidence(device, 'Showered, dressed and ate a big lunch ok');

  await expect(page.getByRole('img', { name: 'Proof Score 100, Strong' })).toBeVisible();
  await finaliseSession(page);
  const session = await waitForServerSession(account, { status: 'finalised', proofScore: 100 });
  expect(session.notes).toHaveLength(40);
  expect(session.invoice).toMatchObject({ invoiceNumber: 'INV-1042', amountCents: 123_450 });
});

test('acceptance 8: a 20 MB PDF is rejected with a size message', async ({
  page,
  device,
  signInAs,
}) => {
  await signInAs({ clients: [CLIENT] });
  await startSession(page);
  await getButton(page, 'Attach Invoice').click();

  await pickInvoice(device, createOversizedPdf());

  await expect(page.getByRole('alert')).toHaveText('This file is too large. The limit is 15 MB.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Attach Invoice, +10 points')).toBeVisible();
});

test('acceptance 7 with files: photos and an invoice recorded offline sync on reconnecting', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs({ clients: [CLIENT] });
  await getButton(page, 'Start Session').waitFor();
  await device.updateSettings({ network: 'offline' });
  await recordAllEvidence(device);
  await finaliseSession(page);
  await expect(getShownText(page, 'Not synced')).toBeVisible();
  expect(await listServerSessions(account)).toEqual([]);

  await device.updateSettings({ network: 'online' });

  await expect(getShownText(page, 'Not synced')).toBeHidden({ timeout: MINUTE_MS });
  const [session] = await listServerSessions(account);
  const storageKeys = listStorageKeys(session);
  expect(storageKeys).toHaveLength(3);
  expect(
    await Promise.all(storageKeys.map((key) => hashServerFile(account, session, key))),
  ).toEqual(storageKeys);
});

test('a new phone restores every record and file, identical and Verified', async ({
  page,
  device,
  signInAs,
  openDevice,
}) => {
  const account = await signInAs({ clients: [CLIENT] });
  const invoiceFile = await recordAllEvidence(device);
  await finaliseSession(page);
  await amendNotes(page, `${NOTES} Then walked to the park.`);
  const { id, photos } = await waitForServerSession(account, { amendments: [{ field: 'notes' }] });
  await expect(getShownText(page, 'Not synced')).toBeHidden();

  const newDevice = await openDevice();
  await newDevice.signIn(account.email);
  await openFinalisedSession(newDevice.page);

  const restoredInvoice = await newDevice.captureSharedFile(() =>
    getButton(newDevice.page, /^Open invoice/).click(),
  );
  expect(restoredInvoice).toEqual({ fileName: invoiceFile.name, bytes: invoiceFile.buffer });
  expect(await hashDisplayedPhotos(newDevice.page, 2)).toEqual(photos.map(({ sha256 }) => sha256));
  expect(await newDevice.readStoredSession(id)).toEqual(await device.readStoredSession(id));
  // Reopened, so that the check also covers the files that are now on the phone.
  await getButton(newDevice.page, 'Back').click();
  await openFinalisedSession(newDevice.page);
  await expect(getShownText(newDevice.page, 'Verified')).toBeVisible();
});

test('one invoice linked offline to three sessions is uploaded once', async ({
  page,
  device,
  signInAs,
}) => {
  const sessions = [3, 2, 1].map((daysAgo) => ({ daysAgo }));
  const invoicedSession = { daysAgo: 9, invoice: { invoiceNumber: 'INV-1' } };
  const account = await signInAs({ clients: [CLIENT], sessions: [invoicedSession, ...sessions] });
  const file = await createInvoiceFile();
  await getButton(page, '3 sessions have no invoice').click();
  await device.updateSettings({ network: 'offline' });
  await pickInvoice(device, file);
  await getButton(page, 'Link to 3 sessions').click();
  await page.getByText('Invoice linked to 3 sessions').waitFor();
  const uploadUrls = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT' && request.url().includes('/files/')) {
      uploadUrls.push(request.url());
    }
  });

  await device.updateSettings({ network: 'online' });

  const linkedSession = { proofScore: 55, amendments: [{ field: 'invoice' }] };
  await expect
    .poll(() => listServerSessions(account))
    .toMatchObject([{ amendments: [] }, linkedSession, linkedSession, linkedSession]);
  expect(uploadUrls).toEqual([expect.stringContaining(computeSha256(file.buffer))]);
});

test('a session amended and voided offline syncs, keeps its original and stays Verified', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs({ clients: [CLIENT], sessions: [{ daysAgo: 1 }] });
  await openNewestSession(page);
  await device.updateSettings({ network: 'offline' });
  await getButton(page, /^Amend$/).click();
  await pickTime(page, 'End time', '10:30');
  await page.getByRole('radio', { name: 'The time was wrong' }).click();
  await getButton(page, 'Save amendment').click();
  await getButton(page, 'Void this session').click();
  await page.getByRole('radio', { name: 'Recorded twice' }).click();
  await getButton(page, 'Void Session').click();
  await getButton(page, 'Yes, void it').click();
  await page.getByText('This session is left out of totals').waitFor();

  await device.updateSettings({ network: 'online' });

  await waitForServerSession(account, {
    endAt: account.sessions[0].endAt,
    amendments: [{ field: 'endAt' }, { field: 'void' }],
  });
  await expect(getShownText(page, 'Not synced')).toBeHidden();
  await expect(getShownText(page, 'End 10:30 am')).toBeVisible();
  await expect(getShownText(page, 'Verified')).toBeVisible();
});
