import { screen } from '@testing-library/react-native';

import { buildFinalisedPastVisit } from '@test/claims';
import {
  appendAmendment,
  buildEndedSession,
  buildFinalisedSession,
  buildSession,
} from '@test/factories';
import { pressButton } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const session = buildSession();
const NOTES = 'Out of blue tablets.';

function buildTimes(day) {
  return { startAt: `2027-01-0${day}T00:00:00.000Z`, endAt: `2027-01-0${day}T01:00:00.000Z` };
}

function renderLiveSession(earlierSessions) {
  jest.setSystemTime(Date.parse(session.startAt));
  return renderSession(session, { sessions: [...earlierSessions, session] });
}

it.each([
  ['finalised', () => buildFinalisedSession({ ...buildTimes(5), notes: NOTES })],
  ['not yet finalised', () => buildEndedSession({ ...buildTimes(5), notes: NOTES })],
  [
    'amended',
    () =>
      appendAmendment(buildFinalisedSession(buildTimes(5)), { field: 'notes', newValue: NOTES }),
  ],
])("reveals the notes of the client's last visit, which is %s", async (_, buildVisit) => {
  const otherClientVisit = buildFinalisedSession({ ...buildTimes(7), clientId: 'other' });
  await renderLiveSession([buildFinalisedSession(buildTimes(2)), buildVisit(), otherClientVisit]);

  await pressButton(/^Your notes from last time/);

  expect(screen.getByText(NOTES)).toBeOnTheScreen();
});

it('says when the last visit was entered later', async () => {
  await renderLiveSession([buildFinalisedPastVisit({ ...buildTimes(5), notes: NOTES })]);

  expect(await screen.findByText(/5 Jan 2027, Personal care Entered later$/)).toBeOnTheScreen();
});
