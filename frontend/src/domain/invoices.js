import { DomainError } from './errors';
import { MAX_AMOUNT_CENTS, MAX_INVOICE_BYTES, MAX_LENGTH } from './limits';
import { omitAbsentFields, pickPresentFields } from './objects';
import { cleanText, truncateText } from './text';
import { parseOptionalText } from './textFields';

// PDF readers accept other bytes before the header, and some invoicing software writes them, so
// that pattern is unanchored and is tried last.
export const INVOICE_FORMATS = Object.freeze({
  jpeg: { header: /^\xFF\xD8\xFF/, extension: 'jpg', mediaType: 'image/jpeg' },
  png: { header: /^\x89PNG\r\n\x1A\n/, extension: 'png', mediaType: 'image/png' },
  pdf: { header: /%PDF-/, extension: 'pdf', mediaType: 'application/pdf' },
});

export const INVOICE_FILE_FIELDS = Object.freeze(['fileName', 'mime', 'sizeBytes', 'storageKey']);

const HEIC_HEADER = /^[\s\S]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/;

export function requireInvoiceSize(sizeBytes) {
  if (sizeBytes === 0) throw new DomainError('file_empty');
  if (sizeBytes > MAX_INVOICE_BYTES) throw new DomainError('file_too_large', { sizeBytes });
}

/** Returns `pdf`, `jpeg` or `png` from a file's first bytes; a picker's name and type can be wrong. */
export function detectInvoiceMime(headerBytes) {
  const header = String.fromCharCode(...headerBytes);
  const mime = Object.keys(INVOICE_FORMATS).find((key) => INVOICE_FORMATS[key].header.test(header));
  if (mime) return mime;
  throw new DomainError(HEIC_HEADER.test(header) ? 'file_is_heic' : 'unsupported_file_type');
}

export function normaliseInvoiceFileName(fileName, mime) {
  const name = truncateText(cleanText(fileName), MAX_LENGTH.fileName);
  return name || `invoice.${INVOICE_FORMATS[mime].extension}`;
}

function isValidAmount(amountCents) {
  return Number.isInteger(amountCents) && amountCents >= 0 && amountCents <= MAX_AMOUNT_CENTS;
}

/** Returns an invoice without its `id`, from an imported file and the details that were typed. */
export function parseInvoice({ invoiceNumber, amountCents, ...file }) {
  if (amountCents != null && !isValidAmount(amountCents)) throw new DomainError('invalid_amount');
  return omitAbsentFields({
    ...pickPresentFields(file, INVOICE_FILE_FIELDS),
    invoiceNumber: parseOptionalText(invoiceNumber, MAX_LENGTH.invoiceNumber),
    amountCents,
  });
}

export function isSameInvoice(first, second) {
  return ['storageKey', 'invoiceNumber', 'amountCents'].every((key) => first[key] === second[key]);
}

/** Whether the session of `summary` is finalised, still counts, and has no invoice. */
export function isAwaitingInvoice({ status, isVoided, hasInvoice }) {
  return status === 'finalised' && !isVoided && !hasInvoice;
}
