import { fireEventAsync, screen } from '@testing-library/react-native';

import { readSession } from '@test/evidence';
import {
  buildEndedSession,
  buildFinalisedSession,
  buildSession,
  buildSignature,
} from '@test/factories';
import { fillField, pressButton, pressByRole } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const STROKE = [
  { x: 10, y: 20 },
  { x: 90, y: 60 },
];

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T23:03:00.000Z')));

async function openPad(overrides) {
  const session = buildSession(overrides);
  const services = await renderSession(session);
  await pressButton(/^Capture Signature/);
  return { services, session };
}

async function drawStrokes(strokeCount) {
  const drawing = { strokes: Array(strokeCount).fill(STROKE), width: 320, height: 180 };
  await fireEventAsync(await screen.findByTestId('signature-pad'), 'change', drawing);
}

async function chooseRepresentative(name) {
  await pressButton('Change who is signing');
  await pressByRole('radio', /Representative/);
  if (name) await fillField("Signer's name", name);
  await pressButton('Continue');
}

it('states the worker, service, date and times that are being confirmed', async () => {
  await renderSession(buildEndedSession());

  await pressButton(/^Signature: /);

  expect(await screen.findByText('I confirm Priya Sharma gave me this support:')).toBeOnTheScreen();
  expect(screen.getByText('Personal care Tue 12 Jan 2027 9:00 – 11:00 am')).toBeOnTheScreen();
});

it('states the times so far while the session runs', async () => {
  await openPad();

  expect(await screen.findByText(/9:00 .* so far$/)).toBeOnTheScreen();
});

it('names the visiting worker when the recipient records', async () => {
  await openPad({ visitingWorkerName: 'Liam Carter' });

  expect(await screen.findByText('I confirm Liam Carter gave me this support:')).toBeOnTheScreen();
});

it("saves the client's signature and asks for the phone to be handed back", async () => {
  const { services, session } = await openPad();
  await drawStrokes(2);

  await pressButton('Accept');

  expect(await screen.findByText(/hand the phone back to Priya Sharma/)).toBeOnTheScreen();
  expect((await readSession(services, session)).signature).toMatchObject({
    signerName: 'Margaret Wilson',
    signerRole: 'client',
    svgPath: 'M10 20L90 60M10 20L90 60',
  });
});

it('shows the signature on the session afterwards', async () => {
  await openPad();
  await drawStrokes(2);
  await pressButton('Accept');

  await pressButton('Done');

  expect(
    await screen.findByRole('img', { name: 'Signature of Margaret Wilson' }),
  ).toBeOnTheScreen();
});

it.each([0, 1])('refuses %i strokes', async (strokeCount) => {
  await openPad();
  await drawStrokes(strokeCount);

  await pressButton('Accept');

  expect(await screen.findByText('Please sign with at least 2 strokes.')).toBeOnTheScreen();
});

it('forgets the strokes on Clear', async () => {
  await openPad();
  await drawStrokes(2);

  await pressButton('Clear');
  await pressButton('Accept');

  expect(await screen.findByText('Please sign with at least 2 strokes.')).toBeOnTheScreen();
});

it('saves a representative with the strokes that were drawn before they were named', async () => {
  const { services, session } = await openPad();
  await drawStrokes(2);

  await chooseRepresentative(' Siobhan Wilson ');
  await pressButton('Accept');

  await screen.findByText('Thank you');
  expect((await readSession(services, session)).signature).toMatchObject({
    signerName: 'Siobhan Wilson',
    signerRole: 'representative',
  });
});

it("requires a representative's own name", async () => {
  await openPad();

  await chooseRepresentative();

  expect(await screen.findByText('Enter the name of the person signing.')).toBeOnTheScreen();
});

it('asks for the phone to be handed back before Back leaves the pad', async () => {
  await openPad();
  await screen.findByTestId('signature-pad');

  await pressButton('Back');

  expect(await screen.findByText('Leave without signing?')).toBeOnTheScreen();
});

it('draws nothing for a tampered path', async () => {
  await renderSession(buildFinalisedSession({ signature: buildSignature({ svgPath: 'Mx' }) }));

  await screen.findByRole('heading', { name: 'Signature' });

  expect(screen.queryByRole('img', { name: /^Signature of/ })).toBeNull();
});

describe("Can't sign", () => {
  it('records the reason and earns no points', async () => {
    await openPad();
    await pressButton("Can't sign");

    await pressByRole('radio', 'Asleep or resting');
    await pressButton('Save reason');

    expect(await screen.findByText('Not signed: Asleep or resting')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Capture Signature, +20 points' })).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await openPad();
    await pressButton("Can't sign");

    await fillField('Reason', '  ');
    await pressButton('Save reason');

    expect(await screen.findByText('Please give a reason.')).toBeOnTheScreen();
  });

  it('warns that it removes an earlier signature', async () => {
    await openPad({ signature: buildSignature() });

    await pressButton("Can't sign");

    expect(await screen.findByText(/removes the signature of Margaret Wilson/)).toBeOnTheScreen();
  });
});
