import { createLock } from '../storage/createLock';

import { createAmendments } from './createAmendments';

import { applyAmendments } from '@/domain/amendments';
import { DomainError } from '@/domain/errors';
import { serialiseInvoice } from '@/domain/evidenceRecord';
import { isSameInvoice, parseInvoice } from '@/domain/invoices';

function hasInvoice(session, invoice) {
  const currentInvoice = applyAmendments(session).invoice;
  return Boolean(currentInvoice) && isSameInvoice(currentInvoice, invoice);
}

/** Corrects finalised sessions. A refused request saves nothing. */
export function createAmendmentActions({ services, sessionStore, getUser, evidenceFiles }) {
  const { crypto } = services;
  // One request at a time, so that `oldValue` is current and a double tap amends once.
  const runExclusive = createLock();

  async function requireSession(id) {
    const session = await sessionStore.getSession(id);
    if (!session) throw new DomainError('session_not_found');
    return session;
  }

  /** `request` is `{changes, reason}`; each field that differs becomes one amendment. */
  function amendSession(id, request) {
    return runExclusive(async () => {
      const session = await requireSession(id);
      const amendments = await createAmendments(session, request, { crypto, user: getUser() });
      return sessionStore.addAmendments(id, amendments);
    });
  }

  function voidSession(id, reason) {
    return amendSession(id, { changes: { void: 'true' }, reason });
  }

  function createInvoiceAmendments(session, invoice, reason) {
    const changes = { invoice: serialiseInvoice({ ...invoice, id: crypto.createUuid() }) };
    return createAmendments(session, { changes, reason }, { crypto, user: getUser() });
  }

  /** Skips sessions that already have the invoice, so a retry completes an interrupted call. */
  function linkInvoice(sessionIds, { invoice: fields, reason }) {
    return runExclusive(async () => {
      const invoice = parseInvoice(fields);
      const sessions = await Promise.all([...new Set(sessionIds)].map(requireSession));
      if (new Set(sessions.map(({ clientId }) => clientId)).size > 1) {
        throw new DomainError('invoice_spans_clients');
      }
      const amendmentLists = await Promise.all(
        sessions
          .filter((session) => !hasInvoice(session, invoice))
          .map((session) => createInvoiceAmendments(session, invoice, reason)),
      );
      evidenceFiles.retainFile(invoice.storageKey);
      for (const amendment of amendmentLists.flat()) {
        await sessionStore.addAmendments(amendment.sessionId, [amendment]);
      }
    });
  }

  return { amendSession, voidSession, linkInvoice };
}
