/** Maximum lengths, in code points. The server enforces the same values. */
export const MAX_LENGTH = Object.freeze({
  name: 120,
  businessName: 120,
  email: 254,
  fundingRef: 60,
  address: 300,
  clientNotes: 2000,
  serviceType: 80,
  notes: 10_000,
  reason: 500,
  fileName: 255,
  invoiceNumber: 60,
  itemNumber: 40,
  svgPath: 50_000,
});

export const MAX_PHOTO_COUNT = 20;
export const MAX_AMENDMENT_COUNT = 100;
export const MAX_INVOICE_BYTES = 15 * 1024 * 1024;
export const MAX_AMOUNT_CENTS = 999_999_999;
export const MAX_RATE_CENTS = 9_999_999;
export const MAX_DISTANCE_M = 5_000_000;
export const MIN_SIGNATURE_STROKE_COUNT = 2;
