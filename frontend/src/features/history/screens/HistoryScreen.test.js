import { randomUUID } from 'node:crypto';

import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Modal } from 'react-native';

import { addDays } from '@/domain/dateRanges';
import { ROUTES } from '@/navigation/routes';
import {
  buildClient,
  buildEndedSession,
  buildFinalisedSession,
  buildSignature,
} from '@test/factories';
import { fillField, pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';
import { buildAdmin } from '@test/teams';
import { collapseWhitespace } from '@test/text';

const thanh = buildClient({ id: randomUUID(), name: 'Thanh Nguyễn', fundingType: 'ndis' });
const margaret = buildClient({ id: randomUUID(), name: 'Margaret O’Connell', fundingType: 'hcp' });

function buildVisitFields({ id, name, fundingType }, startAt, durationMin = 50) {
  const endAt = new Date(Date.parse(startAt) + durationMin * 60_000).toISOString();
  return { clientId: id, client: { name, fundingType }, startAt, endAt };
}

const sessions = [
  buildFinalisedSession({
    ...buildVisitFields(thanh, '2027-01-31T12:00:00.000Z'),
    notes: 'Cooked salmon together and cleaned the kitchen.',
    signature: buildSignature(),
  }),
  buildEndedSession(buildVisitFields(margaret, '2027-01-31T22:00:00.000Z')),
];

function renderHistory(options) {
  jest.setSystemTime(new Date(2027, 1, 15, 12));
  return renderSignedInApp({
    tab: ROUTES.HISTORY,
    clients: [thanh, margaret],
    sessions,
    isOnline: false,
    ...options,
  });
}

function expectListedClients(expectedClients) {
  return waitFor(() => {
    const names = screen.queryAllByText(/^(Thanh|Margaret)/).map((text) => text.props.children);
    expect(names).toEqual(expectedClients.map(({ name }) => name));
  });
}

async function applyFilter(role, name) {
  await pressButton('Filters');
  await pressByRole(role, name);
  await pressButton('Close');
}

it('offers to start the first session', async () => {
  await renderHistory({ sessions: [] });

  await screen.findByText('No sessions yet');
  expect(screen.getByRole('button', { name: 'Start Session' })).toBeOnTheScreen();
});

it("tells an admin without sessions where their workers' sessions are", async () => {
  await renderHistory({ sessions: [], user: buildAdmin() });

  expect(await screen.findByText(/visits are in the Team tab/)).toBeOnTheScreen();
});

it('lists the latest day first', async () => {
  await renderHistory();

  const headings = await screen.findAllByRole('heading', { name: /^\w+day \d/ });

  expect(headings.map(({ props }) => collapseWhitespace(props.children))).toEqual([
    'Monday 1 February',
    'Sunday 31 January',
  ]);
});

it("sums a day's durations before rounding", async () => {
  const dailySessions = ['01', '03', '05'].map((hour) =>
    buildFinalisedSession(buildVisitFields(thanh, `2027-01-20T${hour}:00:00.000Z`)),
  );
  await renderHistory({ sessions: dailySessions });

  expect(await screen.findByText('2 h 30 min')).toBeOnTheScreen();
});

it('shows a session in its own local date and time', async () => {
  const fields = buildVisitFields(thanh, '2026-06-30T22:00:00.000Z');
  const session = buildFinalisedSession({
    ...fields,
    startUtcOffsetMin: 600,
    endUtcOffsetMin: 600,
  });
  await renderHistory({ sessions: [session] });

  await screen.findByRole('heading', { name: 'Wed 1 Jul 2026' });
  expect(screen.getByText(/8:00 – 8:50 am/)).toBeOnTheScreen();
});

describe('with a long history', () => {
  const buildDailySessions = (dayCount) =>
    Array.from({ length: dayCount }, (_, daysAgo) =>
      buildFinalisedSession(
        buildVisitFields(thanh, `${addDays('2027-02-10', -daysAgo)}T01:00:00.000Z`),
      ),
    );
  const dailySessions = buildDailySessions(40);
  const getList = () => screen.UNSAFE_getByType(FlatList);
  const countListedSessions = () => getList().props.data.filter(({ id }) => id).length;

  it('loads older sessions at the end of the list', async () => {
    await renderHistory({ sessions: dailySessions });
    await waitFor(() => expect(countListedSessions()).toBe(31));

    await fireEventAsync(getList(), 'endReached');

    await waitFor(() => expect(countListedSessions()).toBe(40));
  });

  it('counts the sessions beyond the first page in the filter sheet', async () => {
    await renderHistory({ sessions: dailySessions });

    await pressButton('Filters');

    expect(await screen.findByRole('button', { name: 'Show 40 sessions' })).toBeOnTheScreen();
  });

  it('stops counting in the filter sheet soon after 200 matches', async () => {
    await renderHistory({ sessions: buildDailySessions(260) });

    await pressButton('Filters');

    await waitFor(() => expect(countListedSessions()).toBe(217));
    expect(screen.getByRole('button', { name: 'Show sessions' })).toBeOnTheScreen();
  });
});

it('marks a session that has no location', async () => {
  const session = buildFinalisedSession({ startLat: undefined, endLat: undefined });
  await renderHistory({ sessions: [session] });

  expect(await screen.findByText('No location')).toBeOnTheScreen();
});

it.each([
  ['nguyen', thanh],
  ["o'connell", margaret],
  [' SALMON ', thanh],
])('searches names and notes for %j', async (searchText, expectedClient) => {
  await renderHistory();

  await fillField('Search notes or names', searchText);

  await expectListedClients([expectedClient]);
});

it('finds the sessions of a renamed client by the new name', async () => {
  await renderHistory({ clients: [{ ...thanh, name: 'Tina Tran' }, margaret] });

  await fillField('Search notes or names', 'tina');

  await expectListedClients([thanh]);
});

it.each([
  ['radio', 'Last month', thanh],
  ['checkbox', margaret.name, margaret],
  ['checkbox', 'NDIS', thanh],
  ['checkbox', 'Ready to finalise', margaret],
  ['checkbox', 'Fair', thanh],
])('filters by the %s %j', async (role, name, expectedClient) => {
  await renderHistory();

  await applyFilter(role, name);

  await screen.findByRole('button', { name: `Remove ${name}` });
  expect(screen.getAllByRole('img', { name: /^Proof Score/ })).toHaveLength(1);
  expect(screen.getAllByText(expectedClient.name)).not.toHaveLength(0);
});

it('shows no stale results while the search index loads', async () => {
  const { keyValueStore } = await renderHistory();
  await expectListedClients([margaret, thanh]);
  jest.spyOn(keyValueStore, 'multiGet').mockReturnValue(new Promise(() => {}));

  await fireEventAsync(screen.getByLabelText('Search notes or names'), 'focus');
  await fillField('Search notes or names', 'salmon');

  await expectListedClients([]);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('includes the last day of a custom range', async () => {
  await renderHistory();
  await pressButton('Filters');
  await pressByRole('radio', 'Choose dates');

  await pressButton(/^To,/);
  fireEvent(screen.getByTestId('date-time-dialog'), 'confirm', new Date(2027, 0, 31));
  await pressButton('Show 1 session');

  await expectListedClients([thanh]);
});

it('removes a filter with its chip', async () => {
  await renderHistory();
  await applyFilter('checkbox', 'NDIS');

  await pressButton('Remove NDIS');

  await expectListedClients([margaret, thanh]);
});

it('resets every filter from the sheet', async () => {
  await renderHistory();
  await applyFilter('checkbox', 'NDIS');
  await pressButton('Filters');

  await pressButton('Reset');

  expect(await screen.findByRole('button', { name: 'Show 2 sessions' })).toBeOnTheScreen();
});

it('closes the sheet on Android Back', async () => {
  await renderHistory();
  await pressButton('Filters');

  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Date range')).toBeNull();
});

it('narrows to the sessions that need attention', async () => {
  await renderHistory();

  await pressByRole('checkbox', 'Needs attention');

  await expectListedClients([margaret]);
});

it('recovers from a search without results', async () => {
  await renderHistory();
  await fillField('Search notes or names', 'zzz');

  await pressButton('Show all sessions');

  await expectListedClients([margaret, thanh]);
});

it('opens a session that is ready to finalise in Review', async () => {
  await renderHistory();

  await pressButton(/Margaret/);

  expect(await screen.findByRole('heading', { name: 'Review and Finalise' })).toBeOnTheScreen();
});

it('shows the change to a session on returning to the list', async () => {
  await renderHistory();
  await pressButton(/Margaret/);

  await pressButton('Discard session');
  await pressButton('Discard');

  await screen.findByRole('heading', { name: 'History' });
  await expectListedClients([thanh]);
});

it('opens from See all on Home', async () => {
  await renderHistory({ tab: ROUTES.HOME });

  await pressButton('See all sessions');

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
