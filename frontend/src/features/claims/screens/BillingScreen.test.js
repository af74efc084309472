import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BILLING, SELF_CARE } from '@test/claims';
import { pickTime, readSession } from '@test/evidence';
import { buildEndedSession, buildFinalisedSession } from '@test/factories';
import { fillField, pressButton, pressByRole } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const RATE = 'Your rate in dollars';

beforeEach(() => jest.setSystemTime(new Date('2027-01-12T03:00:00.000Z')));

async function openForm(session = buildEndedSession(SELF_CARE), previousSessions = []) {
  const services = await renderSession(session, { sessions: [session, ...previousSessions] });
  await pressButton(/^(Add|Change) billing details/);
  await screen.findByLabelText(RATE);
  return () => readSession(services, session);
}

it('seals the suggested item with the typed rate and kilometres', async () => {
  const readStoredSession = await openForm();
  await fillField(RATE, '70.23');
  await fillField('Kilometres (optional)', '12.5 km');
  await pressButton('Save billing details');

  await pressButton('Finalise');

  await screen.findByText('Verified');
  expect(screen.getByText('$140.46')).toBeOnTheScreen();
  expect((await readStoredSession()).billing).toEqual({ ...BILLING, distanceM: 12_500 });
});

describe('with a remembered rate', () => {
  const previous = buildFinalisedSession({ ...SELF_CARE, billing: BILLING });

  it('offers it', async () => {
    await openForm(buildEndedSession(SELF_CARE), [previous]);

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('$70.23');
  });

  it('does not carry it over to a public holiday', async () => {
    await openForm(buildEndedSession(SELF_CARE), [previous]);

    await pressByRole('radio', 'Public holiday');

    expect(screen.getByLabelText('Support item number')).toHaveDisplayValue('01_012_0107_1_1');
    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('');
  });
});

describe('choosing the claim type Travel', () => {
  const previousSessions = [BILLING, { ...BILLING, claimType: 'travel', rateCents: 3500 }].map(
    (billing) => buildFinalisedSession({ ...SELF_CARE, billing }),
  );

  async function chooseTravel() {
    if (Platform.OS === 'ios') await pressButton(/^Claim type/);
    await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', 'travel');
  }

  it('offers the remembered travel rate', async () => {
    await openForm(buildEndedSession(SELF_CARE), previousSessions);

    await chooseTravel();

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('$35.00');
  });

  it('keeps a typed rate', async () => {
    await openForm(buildEndedSession(SELF_CARE), previousSessions);
    await fillField(RATE, '40');

    await chooseTravel();

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('40');
  });
});

it('warns about an item of another band', async () => {
  await openForm();

  await fillField('Support item number', '01 013 0107 1 1');

  expect(screen.getByText(/^This item is for a Saturday, but these times/)).toBeOnTheScreen();
});

it('asks an aged care worker for no NDIS item', async () => {
  await openForm(buildEndedSession());

  expect(screen.getByLabelText('Service code (optional)')).toHaveDisplayValue('');
  expect(screen.queryByRole('radio', { name: 'Saturday' })).toBeNull();
});

it.each([
  [RATE, '70,23', /^Enter dollars and cents/],
  [RATE, '100000', /^Enter dollars and cents/],
  ['Kilometres (optional)', 'ten', /^Enter kilometres/],
])('refuses in "%s" the text %s', async (label, text, expectedMessage) => {
  await openForm();
  await fillField(label, text);

  await pressButton('Save billing details');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('removes the billing details of an open session', async () => {
  const readStoredSession = await openForm(buildEndedSession({ billing: BILLING }));

  await pressButton('Remove billing details');

  await screen.findByRole('button', { name: /^Add billing details/ });
  expect(await readStoredSession()).not.toHaveProperty('billing');
});

describe('a finalised session', () => {
  const session = buildFinalisedSession({ ...SELF_CARE, billing: BILLING });

  async function saveAmendment() {
    await fillField('Reason', 'Checked the roster');
    await pressButton('Save amendment');
    await screen.findByText('Amendment saved');
  }

  it('gets a new rate as an amendment', async () => {
    const readStoredSession = await openForm(session);
    await fillField(RATE, '72');

    await saveAmendment();

    expect(await screen.findByText('$144.00')).toBeOnTheScreen();
    expect(await readStoredSession()).toMatchObject({
      billing: BILLING,
      amendments: [{ field: 'billing' }],
    });
  });

  it('loses its billing details through the amendment form', async () => {
    await renderSession(session);
    await pressButton('Amend');
    await pressByRole('checkbox', /^Billing details/);

    await saveAmendment();

    expect(await screen.findByRole('button', { name: /^Add billing details/ })).toBeOnTheScreen();
  });

  it('shows in the amendment form the amount of the edited times', async () => {
    await renderSession(session);
    await pressButton('Amend');

    await pickTime('End time', 10, 30);

    expect(screen.getByText('$105.35')).toBeOnTheScreen();
  });
});
