import { screen } from '@testing-library/react-native';

import { buildClient, buildSession } from '@test/factories';
import { pressButton } from '@test/renderApp';
import { advanceTime, readOpenSessions, renderSession, resumeAppAt } from '@test/renderSession';

const NO_FIX = {
  startLat: undefined,
  startLng: undefined,
  startAccuracyM: undefined,
  startFixAt: undefined,
};
const OTHER_DEVICE_ID = '44444444-4444-4444-8444-444444444444';

// One minute after the start of `buildSession()`.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T22:01:00.000Z') }));

describe('timer', () => {
  it('shows the time since the start when the session is reopened', async () => {
    await renderSession(buildSession());

    expect(await screen.findByRole('timer')).toHaveTextContent(/^0:01:0\d$/);
  });

  it('counts the time spent in the background', async () => {
    const services = await renderSession(buildSession());
    await screen.findByRole('timer');

    await resumeAppAt(services, '2027-01-12T00:30:15.000Z');

    expect(screen.getByRole('timer')).toHaveTextContent('2:30:15');
  });

  it('stops at 24 hours and prompts to end on resume', async () => {
    const services = await renderSession(buildSession());
    await screen.findByRole('timer');

    await resumeAppAt(services, '2027-01-13T05:00:00.000Z');
    await pressButton('End it now');

    expect(await screen.findByText('The session reached the 24-hour limit.')).toBeOnTheScreen();
    expect(await readOpenSessions(services)).toMatchObject([{ endAt: '2027-01-12T22:00:00.000Z' }]);
  });

  it('keeps a reminder when the 24-hour prompt is declined', async () => {
    await renderSession(buildSession({ startAt: '2027-01-10T20:00:00.000Z' }));

    await pressButton('Not yet');

    expect(screen.getByText('This session has reached 24 hours')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it.each([
    ['Location is not allowed', { ...NO_FIX, startLocationError: 'denied' }],
    ['Location is turned off', { ...NO_FIX, startLocationError: 'services_off' }],
    ['No location found in time', { ...NO_FIX, startLocationError: 'timeout' }],
    ['Your phone gave no location', NO_FIX],
    ['Location signal is weak', { startAccuracyM: 240 }],
    ['Location accuracy is unknown', { startAccuracyM: undefined }],
    ['This location is simulated', { startMocked: true }],
  ])('names the cause: %s', async (expectedTitle, fields) => {
    await renderSession(buildSession(fields));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('records the fix on Try again', async () => {
    await renderSession(buildSession({ ...NO_FIX, startLocationError: 'timeout' }));

    await pressButton('Try again');

    expect(await screen.findByText('Location recorded, within 8 m')).toBeOnTheScreen();
  });

  it('says when only an approximate location is allowed', async () => {
    const { location } = await renderSession(buildSession(NO_FIX));
    const fix = { ...(await location.getCurrentFix()), accuracyM: 2000, isApproximate: true };
    location.getCurrentFix.mockResolvedValue(fix);

    await pressButton('Try again');

    expect(await screen.findByText('Precise location is off')).toBeOnTheScreen();
  });

  it('withdraws Try again 5 minutes after the start', async () => {
    await renderSession(buildSession(NO_FIX));
    await screen.findByRole('button', { name: 'Try again' });

    await advanceTime(245_000);

    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  it('opens the phone settings when permission is denied', async () => {
    const session = buildSession({ ...NO_FIX, startLocationError: 'denied' });
    const { appSettings } = await renderSession(session);

    await pressButton('Open phone settings');

    expect(appSettings.open).toHaveBeenCalledTimes(1);
  });
});

it("shows the client's address and notes", async () => {
  const clients = [buildClient({ address: '14 Wattle Street', notes: 'Key safe by the gate' })];
  await renderSession(buildSession(), { clients });

  expect(await screen.findByText('14 Wattle Street')).toBeOnTheScreen();
  expect(screen.getByText('Key safe by the gate')).toBeOnTheScreen();
});

it('opens Review without waiting for the end fix', async () => {
  const { location, haptics } = await renderSession(buildSession());
  location.getCurrentFix.mockReturnValue(new Promise(() => {}));

  await pressButton('End Session');

  expect(await screen.findByText(/^Finding the end location/)).toBeOnTheScreen();
  expect(haptics.signalImpact).toHaveBeenCalledTimes(1);
});

describe('a session of another device', () => {
  const session = buildSession({ deviceId: OTHER_DEVICE_ID, notes: 'Made tea.' });

  it('is read-only', async () => {
    await renderSession(session);

    expect(await screen.findByText('Made tea.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End Session' })).not.toBeOnTheScreen();
  });

  it('becomes editable once it is continued on this device', async () => {
    await renderSession(session);

    await pressButton('Continue on this phone');
    await pressButton('Continue here');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Made tea.');
  });
});

it('says so when the session no longer exists', async () => {
  await renderSession(buildSession(), { sessions: [] });

  expect(await screen.findByText('This session is no longer here')).toBeOnTheScreen();
});
