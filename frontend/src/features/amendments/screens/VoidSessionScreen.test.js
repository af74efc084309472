import { screen } from '@testing-library/react-native';

import { readSession } from '@test/evidence';
import { appendAmendment, buildFinalisedSession } from '@test/factories';
import { pressButton, pressByRole } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

async function requestVoid(session) {
  const services = await renderSession(session);
  await pressButton(/^Void this session/);
  await pressByRole('radio', 'Recorded twice');
  await pressButton('Void Session');
  return services;
}

it('marks the session void with the reason', async () => {
  await requestVoid(buildFinalisedSession());

  await pressButton('Yes, void it');

  expect(await screen.findByText(/left out of totals. Reason: Recorded twice/)).toBeOnTheScreen();
});

it('names the start time, which tells apart two sessions of one day', async () => {
  await requestVoid(buildFinalisedSession());

  expect(await screen.findByText(/at 9:00 am will no longer count/)).toBeOnTheScreen();
});

it("keeps a void session's original visible", async () => {
  const session = buildFinalisedSession();
  await requestVoid(session);

  await pressButton('Yes, void it');

  await screen.findByText(/left out of totals. Reason:/);
  expect(screen.getByText(session.notes)).toBeOnTheScreen();
});

it('changes nothing when the confirmation is cancelled', async () => {
  const session = buildFinalisedSession();
  const services = await requestVoid(session);

  await pressButton('Cancel');

  expect((await readSession(services, session)).amendments).toEqual([]);
});

it('offers no further changes to a void session', async () => {
  await renderSession(
    appendAmendment(buildFinalisedSession(), { field: 'void', newValue: 'true' }),
  );

  await screen.findByText('Session voided');

  expect(screen.queryByRole('button', { name: /^(Amend|Void|Link)/ })).toBeNull();
});
