import { applyAmendments } from '@/domain/amendments';
import { VERIFIED } from '@/domain/verification';
import {
  attestSession,
  buildEndedSession,
  buildFinalisedSession,
  buildInvoice,
} from '@test/factories';
import { openRecordingAccount } from '@test/recording';
import { installFakeClock } from '@test/timing';

const NOW = '2027-01-13T00:00:00.000Z';
const NOTES_REQUEST = { changes: { notes: 'Walked to the park' }, reason: 'Wrong notes' };
const LINK_REQUEST = { invoice: buildInvoice({ amountCents: 123_450 }), reason: 'Invoice arrived' };

const session = attestSession(buildFinalisedSession());

beforeEach(() => installFakeClock(NOW));
afterEach(() => jest.useRealTimers());

it('logs an amendment and leaves the original fields', async () => {
  const { recorder } = await openRecordingAccount(session);

  expect(await recorder.amendSession(session.id, NOTES_REQUEST)).toMatchObject({
    notes: session.notes,
    syncState: 'local',
    amendments: [
      {
        authorName: 'Priya Sharma',
        at: NOW,
        oldValue: session.notes,
        newValue: 'Walked to the park',
      },
    ],
  });
});

it('keeps an amended session verified before it syncs', async () => {
  const { recorder, verifier } = await openRecordingAccount(session);

  const amended = await recorder.amendSession(session.id, NOTES_REQUEST);

  expect(await verifier.verifyLocalCopy(amended)).toEqual(VERIFIED);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'saves all fields of a correction or none when killed after %i writes',
  async (writeCount) => {
    const { recorder, sessionStore, services } = await openRecordingAccount(session);
    const changes = { notes: 'Walked to the park', serviceType: 'Transport' };
    services.keyValueStore.failWritesAfter(writeCount);

    await Promise.allSettled([recorder.amendSession(session.id, { changes, reason: 'Mixed up' })]);

    expect([0, 2]).toContain((await sessionStore.getSession(session.id)).amendments.length);
  },
);

it('amends once on a double tap', async () => {
  const { recorder, sessionStore } = await openRecordingAccount(session);

  await Promise.allSettled([
    recorder.amendSession(session.id, NOTES_REQUEST),
    recorder.amendSession(session.id, NOTES_REQUEST),
  ]);

  expect((await sessionStore.getSession(session.id)).amendments).toHaveLength(1);
});

it('voids a session', async () => {
  const { recorder, sessionStore } = await openRecordingAccount(session);

  await recorder.voidSession(session.id, 'Recorded twice');

  expect(await sessionStore.listSummaries()).toMatchObject([{ isVoided: true }]);
});

describe('linkInvoice', () => {
  const otherSession = buildFinalisedSession();
  const sessionIds = [session.id, otherSession.id];

  it('links one file to every session without changing a score', async () => {
    const { recorder, sessionStore } = await openRecordingAccount(session, otherSession);

    await recorder.linkInvoice(sessionIds, LINK_REQUEST);

    const stored = await Promise.all(sessionIds.map(sessionStore.getSession));
    const invoice = { storageKey: LINK_REQUEST.invoice.storageKey, amountCents: 123_450 };
    expect(stored.map(applyAmendments)).toMatchObject(Array(2).fill({ invoice, proofScore: 55 }));
  });

  it('skips a session that already has the invoice', async () => {
    const { recorder, sessionStore } = await openRecordingAccount(session, otherSession);
    await recorder.linkInvoice([session.id], LINK_REQUEST);

    await recorder.linkInvoice(sessionIds, LINK_REQUEST);

    const stored = await Promise.all(sessionIds.map(sessionStore.getSession));
    expect(stored.map(({ amendments }) => amendments.length)).toEqual([1, 1]);
  });

  it.each([
    ['invoice_spans_clients', buildFinalisedSession({ clientId: 'another' })],
    ['session_not_finalised', buildEndedSession()],
  ])('links nothing when it refuses with %s', async (code, refusedSession) => {
    const { recorder, sessionStore } = await openRecordingAccount(session, refusedSession);

    await expect(
      recorder.linkInvoice([session.id, refusedSession.id], LINK_REQUEST),
    ).rejects.toMatchObject({ code });

    expect(await sessionStore.getSession(session.id)).toMatchObject({ amendments: [] });
  });
});
