import { serialiseInvoice } from '@/domain/evidenceRecord';
import { getDeviceUtcOffsetMin } from '@/domain/time';
import {
  buildEndedSession,
  buildFinalisedSession,
  buildInvoice,
  buildPhoto,
  buildSession,
  buildSignature,
  computeSha256,
  appendAmendment,
} from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { openRecordingAccount } from '@test/recording';
import { createDeferred, flushBackgroundWork, installFakeClock } from '@test/timing';

const NOW = '2027-01-12T00:01:00.000Z';
const JPEG_BYTES = createJpegBytes();
const STORAGE_KEY = computeSha256(JPEG_BYTES);
const STROKE = [
  { x: 1, y: 2 },
  { x: 30, y: 40 },
];
const SIGNATURE_FORM = {
  strokes: [STROKE, STROKE],
  width: 320,
  height: 180,
  signerName: ' Ann Wilson ',
  signerRole: 'representative',
};

const session = buildEndedSession();

function addPhoto({ recorder, services }, sessionId) {
  return recorder.addPhoto(sessionId, { uri: services.fileStore.createTemporaryFile(JPEG_BYTES) });
}

function importInvoice({ recorder, services }) {
  const uri = services.fileStore.createTemporaryFile(JPEG_BYTES);
  return recorder.importInvoice({ uri, fileName: 'scan.jpg' });
}

async function isFileKept({ files }) {
  await flushBackgroundWork();
  return files.hasFile(STORAGE_KEY);
}

beforeEach(() => installFakeClock(NOW));
afterEach(() => jest.useRealTimers());

it('scores 100 with every kind of evidence', async () => {
  const account = await openRecordingAccount(session);

  await addPhoto(account, session.id);
  await account.recorder.saveSignature(session.id, SIGNATURE_FORM);
  await account.recorder.attachInvoice(session.id, await importInvoice(account));

  expect(await account.recorder.finaliseSession(session.id)).toMatchObject({ proofScore: 100 });
});

describe('photos', () => {
  it('stores the hash of the scaled photo with its time', async () => {
    const { recorder, services } = await openRecordingAccount(session);
    services.imageProcessor.scalePhoto.mockResolvedValue(
      services.fileStore.createTemporaryFile(JPEG_BYTES),
    );

    const { photos } = await recorder.addPhoto(session.id, { uri: 'file:///cache/original.jpg' });

    expect(photos).toMatchObject([
      { takenAt: NOW, storageKey: STORAGE_KEY, sha256: STORAGE_KEY, sizeBytes: JPEG_BYTES.length },
    ]);
  });

  it('refuses a 21st photo and keeps no file', async () => {
    const fullSession = buildSession({ photos: Array.from({ length: 20 }, () => buildPhoto()) });
    const account = await openRecordingAccount(fullSession);

    await expect(addPhoto(account, fullSession.id)).rejects.toMatchObject({
      code: 'too_many_photos',
    });

    expect(await isFileKept(account)).toBe(false);
  });
});

describe('removing files', () => {
  const invoice = buildInvoice({ storageKey: STORAGE_KEY });

  it.each([
    ['deletes bytes that nothing else references', buildFinalisedSession(), false],
    [
      'keeps the bytes of another photo',
      buildFinalisedSession({ photos: [buildPhoto({ storageKey: STORAGE_KEY })] }),
      true,
    ],
    ['keeps the bytes of an invoice', buildFinalisedSession({ invoice }), true],
    [
      'keeps the bytes of an invoice linked by amendment',
      appendAmendment(buildFinalisedSession(), {
        field: 'invoice',
        newValue: serialiseInvoice(invoice),
      }),
      true,
    ],
  ])('%s', async (_name, otherSession, expected) => {
    const account = await openRecordingAccount(session, otherSession);
    const { photos } = await addPhoto(account, session.id);

    await account.recorder.removePhoto(session.id, photos[0].id);

    expect(await isFileKept(account)).toBe(expected);
  });

  it('deletes the files of a discarded session', async () => {
    const account = await openRecordingAccount(session);
    await addPhoto(account, session.id);

    await account.recorder.discardSession(session.id);

    expect(await isFileKept(account)).toBe(false);
  });

  it('keeps a file that is imported again during the search for references', async () => {
    const account = await openRecordingAccount(session);
    await account.recorder.attachInvoice(session.id, await importInvoice(account));
    const search = createDeferred();
    jest.spyOn(account.sessionStore, 'listUnreferencedKeys').mockReturnValue(search.promise);

    await account.recorder.removeInvoice(session.id);
    await importInvoice(account);
    search.resolve([STORAGE_KEY]);

    expect(await isFileKept(account)).toBe(true);
  });
});

describe('signatures', () => {
  it('replaces an unsigned reason with the hashed drawing', async () => {
    const unsigned = buildEndedSession({ unsignedReason: 'Asleep' });
    const { recorder } = await openRecordingAccount(unsigned);

    const signed = await recorder.saveSignature(unsigned.id, SIGNATURE_FORM);

    expect(signed).not.toHaveProperty('unsignedReason');
    expect(signed.signature).toMatchObject({
      signerName: 'Ann Wilson',
      signedAt: NOW,
      utcOffsetMin: getDeviceUtcOffsetMin(Date.parse(NOW)),
      sha256: computeSha256('M1 2L30 40M1 2L30 40'),
    });
  });

  it('gives no points for an unsigned reason', async () => {
    const signed = buildEndedSession({ signature: buildSignature() });
    const { recorder } = await openRecordingAccount(signed);

    expect(await recorder.saveUnsignedReason(signed.id, 'Asleep')).toMatchObject({
      unsignedReason: 'Asleep',
      proofScore: 55,
    });
  });

  it.each([
    ['signature_incomplete', { strokes: [STROKE] }],
    ['signer_name_required', { signerName: ' ' }],
  ])('refuses with %s', async (code, overrides) => {
    const { recorder } = await openRecordingAccount(session);

    await expect(
      recorder.saveSignature(session.id, { ...SIGNATURE_FORM, ...overrides }),
    ).rejects.toMatchObject({ code });
  });
});

describe('invoices', () => {
  it('stores the amount and omits a blank number', async () => {
    const { recorder } = await openRecordingAccount(session);
    const { id, ...file } = buildInvoice();

    const { invoice } = await recorder.attachInvoice(session.id, {
      ...file,
      invoiceNumber: ' ',
      amountCents: 0,
    });

    expect(invoice).toEqual({ ...file, id: expect.any(String), amountCents: 0 });
  });

  it.each([-1, 12.5, 1e12])('refuses an amount of %d cents', async (amountCents) => {
    const { recorder } = await openRecordingAccount(session);

    await expect(
      recorder.attachInvoice(session.id, buildInvoice({ amountCents })),
    ).rejects.toMatchObject({ code: 'invalid_amount' });
  });
});
