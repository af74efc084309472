import openApi from '../../../../../backend/openapi.json';

import {
  appendAmendment,
  attestSession,
  buildFinalisedSession,
  buildInvoice,
  buildPhoto,
  buildSignature,
} from '@test/factories';
import { printTestPack } from '@test/printTestPack';

async function printSessionText(session, options) {
  return (await printTestPack([session], options)).sessionText;
}

describe('a session page', () => {
  it.each([
    [{}, 'Start Time 12 Jan 2027, 9:00 am (UTC+11:00) Australia/Sydney'],
    [{}, '-33.883000, 151.157000 Accurate to 8 m'],
    [{ startAccuracyM: undefined }, 'Accuracy unknown'],
    [{ startMocked: true }, '151.157000 Mock location'],
    [{ endLat: undefined, endLocationError: 'denied' }, 'No location Location permission'],
    [{ visitingWorkerName: 'Liam Carter' }, 'Name Liam Carter Recorded by Priya Sharma'],
    [{ unsignedReason: 'Asleep' }, 'Not signed Asleep'],
    [{}, 'Signature 0 of 20 Photo 0 of 15 Invoice 0 of 10 Total 55 of 100'],
    [{}, 'Not yet received by the server'],
  ])('prints %j as "%s"', async (overrides, expected) => {
    expect(await printSessionText(buildFinalisedSession(overrides))).toContain(expected);
  });

  it('prints the signer, the invoice reference and the time of each photo', async () => {
    const session = buildFinalisedSession({
      photos: [buildPhoto()],
      signature: buildSignature({ signerName: 'Tom Wilson', signerRole: 'representative' }),
      invoice: buildInvoice({ invoiceNumber: 'INV-7', amountCents: 0 }),
    });

    expect(await printSessionText(session)).toContain(
      'Photos (1) 12 Jan 2027, 9:30 am Signature Tom Wilson Representative · 12 Jan 2027, 10:55 am ' +
        'Invoice Invoice INV-7 $0.00 invoice-1042.pdf',
    );
  });

  it('names the offset of a photo when daylight saving changed during the session', async () => {
    const session = buildFinalisedSession({ photos: [buildPhoto()], endUtcOffsetMin: 600 });

    expect(await printSessionText(session)).toContain('9:30 am (UTC+11:00)');
  });

  it.each([
    [{ photos: [buildPhoto({ utcOffsetMin: 600 })] }, '8:30 am (UTC+10:00)'],
    [{ signature: buildSignature({ utcOffsetMin: 600 }) }, '9:55 am (UTC+10:00)'],
  ])(
    'prints evidence from after daylight saving ended in its own offset (%#)',
    async (evidence, expectedTime) => {
      const session = buildFinalisedSession({ ...evidence, endUtcOffsetMin: 600 });

      expect(await printSessionText(session)).toContain(expectedTime);
    },
  );

  it('labels the placeholder of a missing photo', async () => {
    const session = buildFinalisedSession({ photos: [buildPhoto()] });

    const text = await printSessionText(session, { thumbnail: null });

    expect(text).toContain('Photo 1 was not available');
  });

  it.each([
    ['mismatch', 'Mismatch: this record has changed'],
    ['update_required', 'newer version of VisitSeal'],
    ['unchecked', 'could not complete the check'],
  ])('explains the hash status %s', async (hashStatus, expected) => {
    expect(await printSessionText(buildFinalisedSession(), { hashStatus })).toContain(expected);
  });

  it.each([...openApi.components.schemas.Flag.enum, 'future_flag'])(
    'words the flag %s',
    async (flag) => {
      const session = attestSession(buildFinalisedSession(), { flags: [flag] });

      expect(await printSessionText(session)).toMatch(/Flagged The [^.]+\./);
    },
  );

  it.each(['endAt', 'finalisedAt', 'notes'])(
    'reports a mismatch that removed %s',
    async (field) => {
      const session = { ...buildFinalisedSession(), [field]: undefined };

      const text = await printSessionText(session, { hashStatus: 'mismatch' });

      expect(text).toContain(`can no longer be read. Its session ID is ${session.id}.`);
    },
  );

  it('leads with a void', async () => {
    const session = appendAmendment(buildFinalisedSession(), { field: 'void', newValue: 'true' });

    expect(await printSessionText(session)).toContain('Verified Void: this session was recorded');
  });

  it("takes an amendment's original from the record, not from its oldValue", async () => {
    const amendment = { field: 'serviceType', oldValue: 'Nursing', newValue: 'Meals' };

    const text = await printSessionText(appendAmendment(buildFinalisedSession(), amendment));

    expect(text).toContain('Original Personal care Amended to Meals');
  });

  it('marks an amendment that the server has not received', async () => {
    const session = appendAmendment(attestSession(buildFinalisedSession()));

    expect(await printSessionText(session)).toContain('Not yet received by the server Reason');
  });

  it("escapes every field that holds users' text", async () => {
    const text = '"><u>';
    const session = buildFinalisedSession({
      client: { name: text, fundingType: 'ndis', fundingRef: text },
      worker: { name: text, businessName: text },
      serviceType: text,
      notes: text,
      signature: buildSignature({ signerName: text, svgPath: text }),
      invoice: buildInvoice({ fileName: text, invoiceNumber: text }),
    });

    const { documents } = await printTestPack(
      [appendAmendment(session, { reason: text, newValue: text })],
      { filter: { clientNames: [text] } },
    );

    expect(documents.join()).not.toContain('<u>');
  });

  it.each([
    ['ndis', /participant/i, /client/i],
    ['aged_care', /client/i, /participant/i],
  ])('uses only the terminology of %s', async (sector, expectedTerm, otherTerm) => {
    const session = buildFinalisedSession({ signature: buildSignature() });

    const { frontText, sessionText } = await printTestPack([session], { sector });

    expect(sessionText).toMatch(expectedTerm);
    expect(frontText + sessionText).not.toMatch(otherTerm);
  });
});
