import { filterSummaries, groupSummariesByDate } from './sessionFilters';
import { summariseSession } from './sessionSummary';

import {
  appendAmendment,
  buildEndedSession,
  buildFinalisedSession,
  buildSignature,
} from '@test/factories';

const sessions = [
  buildEndedSession({
    id: 'july',
    clientId: 'lan',
    client: { name: 'Nguyễn Thị Lan', fundingType: 'ndis' },
    startAt: '2027-06-30T22:00:00.000Z',
    startUtcOffsetMin: 600,
  }),
  buildFinalisedSession({
    id: 'january-31',
    startAt: '2027-01-31T12:30:00.000Z',
    signature: buildSignature(),
  }),
  appendAmendment(buildFinalisedSession({ id: 'amended' })),
  appendAmendment(buildFinalisedSession({ id: 'voided' }), { field: 'void', newValue: 'true' }),
  buildEndedSession({ id: 'discarded', status: 'discarded' }),
];
const summaries = sessions.map(summariseSession);

it.each([
  [{}, ['july', 'january-31', 'amended', 'voided']],
  [{ fromDate: '2027-01-13', toDate: '2027-01-31' }, ['january-31']],
  [{ fromDate: '2027-06-01', toDate: '2027-06-30' }, []],
  [{ fromDate: '2027-07-01' }, ['july']],
  [{ clientIds: ['lan'] }, ['july']],
  [{ fundingTypes: ['ndis', 'private'] }, ['july']],
  [{ statuses: ['finalised'] }, ['january-31', 'amended']],
  [{ statuses: ['voided'] }, ['voided']],
  [{ bands: ['fair'] }, ['january-31']],
  [{ needsAttention: true }, ['july']],
  [{ clientIds: ['lan'], bands: ['fair'] }, []],
])('filters by %j', (filters, expectedIds) => {
  expect(filterSummaries(summaries, filters).map(({ id }) => id)).toEqual(expectedIds);
});

it('groups by local date, latest first', () => {
  const groups = groupSummariesByDate(filterSummaries(summaries, {}).reverse());

  expect(groups.map((group) => [group.localDate, group.summaries.length])).toEqual([
    ['2027-07-01', 1],
    ['2027-01-31', 1],
    ['2027-01-12', 2],
  ]);
});
