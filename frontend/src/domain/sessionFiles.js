import { listAmendments, parseAmendment } from './amendments';

/** Every file that a session references, once each, including replaced and amended invoices. */
export function listStorageKeys(session) {
  const amendedInvoices = listAmendments(session).map((item) => parseAmendment(item).invoice);
  // A tampered record can lack `photos`, and must still be stored so that it shows as a mismatch.
  const files = [...(session.photos ?? []), session.invoice, ...amendedInvoices].filter(Boolean);
  return [...new Set(files.map((file) => file.storageKey))];
}
