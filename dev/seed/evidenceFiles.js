import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';

import { DEV_DIRECTORY } from '../stack/paths';

import { formatCents } from '@/domain/money';
import { buildInvoice, buildPhoto, computeSha256 } from '@test/factories';

/** Two handwriting-like strokes on a 320 by 180 canvas, as lists of points. */
export const SIGNATURE_STROKES = [30, 175].map((left, strokeIndex) =>
  Array.from({ length: 70 }, (_, index) => {
    const angle = index * 0.42 + strokeIndex * 2;
    const amplitude = 9 + 48 * Math.exp(-index / 17);
    return {
      x: Math.round(left + index * 1.7 - Math.cos(angle) * amplitude * 0.3 - Math.sin(angle) * 5),
      y: Math.round(112 - amplitude * 0.4 + Math.sin(angle) * amplitude - index * 0.12),
    };
  }),
);

export const SIGNATURE_SVG_PATH = SIGNATURE_STROKES.map(
  (stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}`,
).join('');

export async function createInvoicePdf({ invoiceNumber = 'INV-1042', amountCents = 14716 } = {}) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText(`Tax invoice ${invoiceNumber}`, { x: 56, y: 760, size: 22 });
  page.drawText(`Support services, GST-free: ${formatCents(amountCents)}`, {
    x: 56,
    y: 720,
    size: 12,
  });
  return Buffer.from(await document.save());
}

export function putFile(api, bytes, storageKey = computeSha256(bytes)) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), storageKey);
  return api.put(`/files/${storageKey}`, form);
}

async function uploadFile(api, bytes) {
  const { storageKey, sizeBytes } = (await putFile(api, bytes)).data;
  return { storageKey, sizeBytes };
}

export function readDemoPhoto(photoName) {
  return readFile(path.join(DEV_DIRECTORY, 'demo/photos', `${photoName}.jpg`));
}

/** `photo` is a JPEG's bytes, or the name of a demo photo: `meal`, `lounge` or `garden`. */
export async function uploadPhoto(api, photo, fields) {
  const bytes = typeof photo === 'string' ? await readDemoPhoto(photo) : photo;
  return buildPhoto({ ...(await uploadFile(api, bytes)), ...fields });
}

export async function uploadInvoice(api, fields) {
  const file = await uploadFile(api, await createInvoicePdf(fields));
  return buildInvoice({ ...file, fileName: `${fields.invoiceNumber ?? 'invoice'}.pdf`, ...fields });
}
