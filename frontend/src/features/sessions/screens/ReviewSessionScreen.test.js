import { screen } from '@testing-library/react-native';

import { buildEndedSession, buildSession } from '@test/factories';
import { fillField, pressButton } from '@test/renderApp';
import { readOpenSessions, renderSession } from '@test/renderSession';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T00:01:00.000Z') }));

it.each([
  'Start location: 20 of 20 points. Within 8 m',
  'End location: 8 of 15 points. Only within 240 m',
  'Notes: 0 of 20 points. 9 of the 30 characters needed',
  'Photos: 0 of 15 points. No photos',
])('breaks the score down: %s', async (expectedLabel) => {
  await renderSession(buildEndedSession({ endAccuracyM: 240, notes: 'Made tea.' }));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('finalises with the notes typed just before', async () => {
  const { haptics } = await renderSession(buildEndedSession());

  await fillField('Notes', 'Remembered the afternoon walk.');
  await pressButton('Finalise');

  await screen.findByText('Verified');
  expect(screen.getByText('Remembered the afternoon walk.')).toBeOnTheScreen();
  expect(haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

it('reports a finalisation that could not be saved', async () => {
  const { keyValueStore } = await renderSession(buildEndedSession());
  keyValueStore.failWritesAfter(0);

  await pressButton('Finalise');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
});

it('asks before finalising while the end fix is pending', async () => {
  const { location } = await renderSession(buildSession());
  location.getCurrentFix.mockReturnValue(new Promise(() => {}));
  await pressButton('End Session');

  await pressButton('Finalise');
  await pressButton('Finalise now');

  expect(await screen.findByLabelText(/^End location: 0 of 15/)).toBeOnTheScreen();
  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('discards a session with unsaved notes after one confirmation', async () => {
  const services = await renderSession(buildEndedSession());
  await fillField('Notes', 'Wrong client.');

  await pressButton('Discard session');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Start Session' });
  expect(await readOpenSessions(services)).toEqual([]);
});

it('keeps the session when discarding is declined', async () => {
  const session = buildEndedSession();
  const services = await renderSession(session);

  await pressButton('Discard session');
  await pressButton('Keep it');

  expect(await readOpenSessions(services)).toEqual([session]);
});

it("offers to continue another device's session instead of finalising it", async () => {
  await renderSession(buildEndedSession({ deviceId: 'other-device' }));

  await screen.findByRole('button', { name: 'Continue on this phone' });

  expect(screen.queryByRole('button', { name: 'Finalise' })).not.toBeOnTheScreen();
});
