import { isAwaitingInvoice } from './invoices';

/**
 * Returns `sync_failed`, `not_finalised`, `no_invoice`, or null when the session needs nothing.
 * `invoicedClientIds` are the clients who have had an invoice: the others may never be invoiced.
 */
export function getAttentionReason(summary, invoicedClientIds) {
  if (summary.syncState === 'failed') return 'sync_failed';
  if (summary.status === 'ended') return 'not_finalised';
  const isInvoiceDue = isAwaitingInvoice(summary) && invoicedClientIds.includes(summary.clientId);
  return isInvoiceDue ? 'no_invoice' : null;
}

/** The `no_invoice` summaries by client, largest group first. An invoice covers one client. */
export function groupUninvoicedSummaries(summaries, invoicedClientIds) {
  const groups = new Map();
  for (const summary of summaries) {
    if (getAttentionReason(summary, invoicedClientIds) === 'no_invoice') {
      groups.set(summary.clientId, [...(groups.get(summary.clientId) ?? []), summary]);
    }
  }
  return [...groups.values()].sort((first, second) => second.length - first.length);
}
