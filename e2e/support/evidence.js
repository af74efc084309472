import { createInvoicePdf } from '../../dev/seed/evidenceFiles';

import { getButton } from './locators';

export async function createInvoiceFile() {
  return { name: 'INV-1042.pdf', mimeType: 'application/pdf', buffer: await createInvoicePdf() };
}

export function createOversizedPdf() {
  const buffer = Buffer.alloc(20 * 1024 * 1024, ' ');
  buffer.write('%PDF-1.7');
  return { name: 'scan.pdf', mimeType: 'application/pdf', buffer };
}

/** On a camera screen. */
export async function takePhoto(page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}

/** From Live Session and back. */
export async function addPhotos(page, photoCount) {
  await getButton(page, 'Add Photo').click();
  for (let index = 0; index < photoCount; index++) await takePhoto(page);
  await getButton(page, 'Done').click();
}

/** From Live Session and back. */
export async function captureSignature(device) {
  await getButton(device.page, 'Capture Signature').click();
  await device.drawSignature();
  await getButton(device.page, 'Accept').click();
  await getButton(device.page, 'Done').click();
}

/** On an invoice form. */
export function pickInvoice(device, file) {
  return device.pickFile(() => getButton(device.page, 'Choose file').click(), file);
}

export async function fillInvoiceDetails(page) {
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('INV-1042');
  await page.getByRole('textbox', { name: 'Total in dollars' }).fill('$1,234.50');
}

/** From Live Session and back. Returns the attached file. */
export async function attachInvoice(device) {
  const file = await createInvoiceFile();
  await getButton(device.page, 'Attach Invoice').click();
  await pickInvoice(device, file);
  await fillInvoiceDetails(device.page);
  await getButton(device.page, 'Save invoice').click();
  await getButton(device.page, 'Attach Invoice, Attached').waitFor();
  return file;
}
