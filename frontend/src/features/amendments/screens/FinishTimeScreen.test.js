import { screen } from '@testing-library/react-native';

import { pickTime, readSession } from '@test/evidence';
import { buildEndedSession } from '@test/factories';
import { pressButton, pressByRole, renderApp } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

beforeEach(() => jest.setSystemTime(new Date('2027-01-12T03:00:00.000Z')));

async function giveFinishTime(hour, minute) {
  const session = buildEndedSession();
  const services = await renderSession(session);
  await pressButton(/^I finished earlier/);
  await pickTime('End time', hour, minute);
  await pressByRole('radio', 'Forgot to end the session');
  await pressButton('Save finish time');
  return { services, session };
}

function findCorrection() {
  return screen.findByRole('button', { name: /^Finished 12 Jan 2027, 10:15 am/ });
}

async function finaliseSession() {
  await pressButton('Finalise');
  await screen.findByRole('button', { name: 'Export PDF' });
}

it('shows the real finish time on Review', async () => {
  await giveFinishTime(10, 15);

  expect(await screen.findByText(/9:00 – 10:15 am, 1 h 15 min/)).toBeOnTheScreen();
});

it('becomes an amendment on Finalise, and keeps the recorded end', async () => {
  const { services, session } = await giveFinishTime(10, 15);
  await findCorrection();

  await finaliseSession();

  expect(await readSession(services, session)).toMatchObject({
    endAt: session.endAt,
    amendments: [
      {
        field: 'endAt',
        newValue: '2027-01-12T10:15:00.000+11:00',
        reason: 'Forgot to end the session',
      },
    ],
  });
});

it('survives a restart before Finalise', async () => {
  const { services } = await giveFinishTime(10, 15);
  await findCorrection();
  await screen.unmountAsync();

  await renderApp(services);
  await pressButton(/Ready to finalise/);

  expect(await findCorrection()).toBeOnTheScreen();
});

it('can be withdrawn', async () => {
  const { services, session } = await giveFinishTime(10, 15);
  await pressButton(/^Finished /);

  await pressButton('Keep the recorded time');
  await finaliseSession();

  expect((await readSession(services, session)).amendments).toEqual([]);
});

it.each([
  [8, "The finish time can't be before the start time."],
  [11, 'Choose a time before the recorded end.'],
  [12, 'Choose a time before the recorded end.'],
])('refuses %i:00 for a session from 9:00 to 11:00', async (hour, expectedMessage) => {
  await giveFinishTime(hour, 0);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
