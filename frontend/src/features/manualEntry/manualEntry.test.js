import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { buildFinalisedNoShow, buildFinalisedPastVisit } from '@test/claims';
import { pickTime } from '@test/evidence';
import { buildClient, buildFinalisedSession } from '@test/factories';
import { pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 20, 9, 20)));

async function openForm(name, startHour, endHour) {
  const services = await renderSignedInApp({
    route: { name: ROUTES.START_SESSION },
    clients: [buildClient()],
    sessions: [buildFinalisedSession()],
    isOnline: false,
  });
  await pressButton(name);
  await pickTime('Start time', startHour, 0);
  await pickTime('End time', endHour, 0);
  return services;
}

async function submitForm(reason) {
  await pressByRole('radio', reason);
  await pressButton('Continue to review');
}

describe('a past visit', () => {
  it('is finalised as entered later, without asking for a location', async () => {
    const { location } = await openForm(/^Add a past visit/, 6, 8);
    await submitForm('Phone battery was flat');

    await pressButton('Finalise');

    await screen.findByText('Verified');
    expect(screen.getByText('Entered later')).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });
});

describe('a no-show', () => {
  it('is finalised with the location at the door and no score', async () => {
    await openForm(/^No-show/, 9, 11);
    await submitForm('Health');

    await pressButton('Finalise');

    await screen.findByText('Verified');
    expect(screen.getByText('At the door at 9:20 am')).toBeOnTheScreen();
    expect(screen.queryByText('Proof Score')).toBeNull();
  });

  it('takes no location for a late cancellation unless asked', async () => {
    const { location } = await openForm(/^No-show/, 10, 11);
    await pressByRole('radio', /^Late cancellation/);

    await submitForm('Family');

    await screen.findByRole('button', { name: /^Add a cancellation claim/ });
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('accepts a booking that has not started once it is a late cancellation', async () => {
    await openForm(/^No-show/, 10, 11);
    await screen.findByText(/^That booking hasn't started yet/);

    await pressByRole('radio', /^Late cancellation/);

    expect(await screen.findByText('Duration: 1 h')).toBeOnTheScreen();
  });

  it('says when its times cross midnight', async () => {
    await openForm(/^No-show/, 9, 6);

    expect(screen.getByText('Duration: 21 h, ending the next day')).toBeOnTheScreen();
  });

  it('needs details for the reason Other', async () => {
    await openForm(/^No-show/, 9, 11);

    await submitForm('Other');

    expect(await screen.findByText('Say what happened.')).toBeOnTheScreen();
  });

  it('stops asking for details once the reason is no longer Other', async () => {
    await openForm(/^No-show/, 9, 11);
    await submitForm('Other');
    await screen.findByText('Say what happened.');

    await pressByRole('radio', 'Health');

    await waitFor(() => expect(screen.queryByText('Say what happened.')).toBeNull());
  });
});

describe.each([
  ['a past visit that has not ended', /^Add a past visit/, 9, 11, /hasn't finished yet/],
  ['a past visit of no length', /^Add a past visit/, 6, 6, /times are the same/],
  ['a no-show before its booking', /^No-show/, 10, 11, /hasn't started yet/],
])('%s', (_, formName, startHour, endHour, expectedMessage) => {
  it('is refused as soon as its times are picked', async () => {
    await openForm(formName, startHour, endHour);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is not refused a second time above the button', async () => {
    await openForm(formName, startHour, endHour);

    await submitForm(/^(Health|Phone battery was flat)/);

    await screen.findByText('Check 1 answer above to continue.');
    expect(screen.getAllByText(expectedMessage)).toHaveLength(1);
  });
});

it('asks only for the client while the other fields are hidden', async () => {
  await renderSignedInApp({
    route: { name: ROUTES.PAST_VISIT, params: {} },
    clients: [buildClient(), buildClient({ id: 'other-client', name: 'Arthur Bell' })],
    isOnline: false,
  });

  await pressButton('Continue to review');

  expect(await screen.findByText('Check 1 answer above to continue.')).toBeOnTheScreen();
});

it.each([
  ['No-show', buildFinalisedNoShow(), 0],
  ['Entered later', buildFinalisedPastVisit(), 1],
])('marks a session in History as %s', async (label, session, expectedScoreCount) => {
  await renderSignedInApp({ tab: ROUTES.HISTORY, sessions: [session], isOnline: false });

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.queryAllByText('Weak')).toHaveLength(expectedScoreCount);
});
