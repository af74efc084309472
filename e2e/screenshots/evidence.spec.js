import { getDateDaysAgo } from '../../dev/seed/localTime';
import {
  createInvoiceFile,
  createOversizedPdf,
  fillInvoiceDetails,
  pickInvoice,
  takePhoto,
} from '../support/evidence';
import { test } from '../support/fixtures';
import { captureLoadStates, getSkeleton, holdRequests } from '../support/interception';
import { getButton, getNotesField, openTab } from '../support/locators';
import { endSession, NOTES, openNewestSession, startSession } from '../support/visits';

import { MAX_PHOTO_COUNT } from '@/domain/limits';

const clients = [{ name: 'Margaret O’Connell' }];

test('location pending', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ clients });
  await device.updateSettings({ location: 'timeout' });
  await startSession(page);
  await captureScreen('live-locating');

  await getButton(page, 'End Session').click();
  await getButton(page, /^Finalise$/).click();
  await getButton(page, 'Wait for it').waitFor();
  await captureScreen('review-locating');
});

test('photos', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ clients });
  await startSession(page);
  await getNotesField(page).fill(NOTES);
  await device.updateSettings({ camera: 'denied' });
  await getButton(page, 'Add Photo').click();
  await captureScreen('camera-denied');

  await getButton(page, 'Back').click();
  await device.updateSettings({ camera: 'unavailable' });
  await getButton(page, 'Add Photo').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('camera-unavailable');

  await device.updateSettings({ camera: 'allowed' });
  await getButton(page, 'Retry').click();
  await takePhoto(page);
  await captureScreen('camera');

  await getButton(page, 'Take photo').click();
  await captureScreen('camera-preview');

  await getButton(page, 'Use photo').click();
  await page.getByText('2 of 20 added').waitFor();
  await getButton(page, 'Done').click();
  await captureScreen('live');

  await getButton(page, 'Remove photo 2').click();
  await captureScreen('photo-remove');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'View photo 2').click();
  await captureScreen('viewer');

  await getButton(page, 'Back').click();
  await getButton(page, 'Add Photo').click();
  for (let count = 2; count < MAX_PHOTO_COUNT; count++) await takePhoto(page);
  await page.getByText('20 photos added').waitFor();
  await captureScreen('camera-limit');
});

test('signature', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ clients });
  await startSession(page);
  await getButton(page, 'Capture Signature').click();
  await captureScreen('signature-blank');

  await getButton(page, 'Back').click();
  await getButton(page, 'Stay here').waitFor();
  await captureScreen('signature-leave');
  await getButton(page, 'Stay here').click();

  await getButton(page, 'Change who is signing').click();
  await page.getByRole('radio', { name: 'Representative' }).click();
  await page.getByRole('textbox', { name: "Signer's name" }).fill('Siobhan O’Connell');
  await captureScreen('signer');

  await getButton(page, 'Continue').click();
  await device.drawSignature(1);
  await getButton(page, 'Accept').click();
  await captureScreen('signature-incomplete');

  await getButton(page, 'Clear').click();
  await device.drawSignature();
  await getButton(page, 'Accept').click();
  await captureScreen('signature-saved');

  await getButton(page, 'Done').click();
  await endSession(page);
  await captureScreen('review');

  await getButton(page, /^Signature: /).click();
  await getButton(page, "Can't sign").click();
  await page.getByRole('radio', { name: 'Asleep or resting' }).click();
  await captureScreen('cannot-sign');
});

test('invoice', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ clients });
  await startSession(page);
  await getButton(page, 'Attach Invoice').click();
  await captureScreen('invoice-blank');

  await pickInvoice(device, createOversizedPdf());
  await page.getByRole('alert').waitFor();
  await captureScreen('invoice-refused');

  await getButton(page, 'Use camera').click();
  await captureScreen('invoice-camera');

  await takePhoto(page);
  await fillInvoiceDetails(page);
  await getButton(page, 'Save invoice').click();
  await getButton(page, 'Attach Invoice, Attached').click();
  await captureScreen('invoice-attached');

  await getButton(page, 'Remove invoice').click();
  await captureScreen('invoice-remove');
});

test('link invoice', async ({ page, device, signInAs, captureScreen }) => {
  // Older than the days that Home reads, so that only Link Invoice waits for it.
  const invoicedSession = { daysAgo: 60, invoice: { invoiceNumber: 'INV-1' } };
  const sessions = [invoicedSession, ...[9, 5, 2].map((daysAgo) => ({ daysAgo }))];
  await signInAs({ clients, sessions });
  await getButton(page, '3 sessions have no invoice').waitFor();
  await captureScreen('home-reminder');

  await getButton(page, '3 sessions have no invoice').click();
  await pickInvoice(device, await createInvoiceFile());
  await fillInvoiceDetails(page);
  await page.getByRole('checkbox').last().click();
  await captureScreen('link-invoice');

  await captureLoadStates({ page, captureScreen }, 'link-invoice', {
    keyPart: `index/day/${getDateDaysAgo(invoicedSession.daysAgo)}`,
    open: () => getButton(page, '3 sessions have no invoice').click(),
  });
});

test('photo still downloading', async ({ page, signInAs, captureScreen }) => {
  await holdRequests(page, '**/sessions/*/files/*');
  await signInAs({ clients, sessions: [{ photos: ['meal'] }] });
  await openNewestSession(page);
  await getButton(page, 'View photo 1').click();
  await getSkeleton(page).waitFor();
  await captureScreen('viewer-loading');
});

test('detail', async ({ page, device, signInAs, captureScreen }) => {
  const evidence = {
    isSigned: true,
    photos: ['meal', 'lounge', 'garden'],
    invoice: { invoiceNumber: 'INV-1042', amountCents: 14716 },
  };
  await signInAs({ clients, sessions: [evidence] });
  await openTab(page, 'History');
  await getButton(page, 'Finalised').waitFor();
  await device.updateSettings({ network: 'offline' });
  await openNewestSession(page);
  await getButton(page, 'View photo 1').click();
  await captureScreen('viewer-offline');

  await getButton(page, 'Back').click();
  await getButton(page, /^Open invoice/).click();
  await captureScreen('detail-offline');

  await device.updateSettings({ network: 'online' });
  await getButton(page, 'Back').click();
  await openNewestSession(page);
  await getButton(page, 'View photo 3').locator('img').waitFor();
  await captureScreen('detail');
});
