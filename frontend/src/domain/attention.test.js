import { getAttentionReason } from './attention';

const summary = { clientId: 'invoiced', status: 'finalised', syncState: 'synced', proofScore: 10 };

it.each([
  [{}, 'no_invoice'],
  [{ hasInvoice: true }, null],
  [{ clientId: 'never-invoiced' }, null],
  [{ isVoided: true }, null],
  [{ status: 'active' }, null],
  [{ status: 'ended' }, 'not_finalised'],
  [{ hasInvoice: true, syncState: 'local' }, null],
  [{ hasInvoice: true, isFlagged: true }, null],
  [{ isVoided: true, syncState: 'failed' }, 'sync_failed'],
])('gives a session with %j the reason %s', (overrides, expected) => {
  expect(getAttentionReason({ ...summary, ...overrides }, ['invoiced'])).toBe(expected);
});
