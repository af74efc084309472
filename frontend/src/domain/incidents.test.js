import vectors from '../../../vectors/incident-record.json';

import { buildIncidentSubject, isDisplayableIncident, serialiseIncident } from './incidentRecord';
import { getReportingDeadline, groupIncidents } from './incidents';

import { buildSession, computeSha256 } from '@test/factories';
import { buildIncident } from '@test/incidents';

const session = buildSession();

it.each(vectors)('hashes the vector: $name', ({ incident, canonicalText, contentHash }) => {
  expect(serialiseIncident(incident)).toBe(canonicalText);
  expect(computeSha256(canonicalText)).toBe(contentHash);
});

it.each([
  ['sirs', 'neglect', 'minor', false, 'within_30_days'],
  ['sirs', 'neglect', 'needs_treatment', false, 'within_24_hours'],
  ['sirs', 'stealing', 'none', true, 'within_24_hours'],
  ['sirs', 'sexual_conduct', 'none', false, 'within_24_hours'],
  ['sirs', 'unexpected_death', 'none', false, 'within_24_hours'],
  ['sirs', 'unexplained_absence', 'none', false, 'within_24_hours'],
  ['sirs', 'other', 'minor', false, 'none'],
  ['ndis', 'abuse_or_neglect', 'none', false, 'within_24_hours'],
  ['ndis', 'unauthorised_restriction', 'none', false, 'within_5_business_days'],
  ['ndis', 'unauthorised_restriction', 'minor', false, 'within_24_hours'],
  ['ndis', 'other', 'needs_treatment', false, 'within_24_hours'],
])(
  'gives %s %s with harm %s and police grounds %s the deadline %s',
  (scheme, type, harmLevel, hasPoliceGrounds, expected) => {
    expect(getReportingDeadline({ scheme, type, harmLevel, hasPoliceGrounds })).toBe(expected);
  },
);

it('refuses a time in the future', () => {
  const options = {
    occurredTime: '2027-01-12T10:01:00.000+11:00',
    nowMs: Date.parse('2027-01-11T23:00:00.000Z'),
  };

  expect(() => buildIncidentSubject(session, options)).toThrow(
    expect.objectContaining({ code: 'incident_in_future' }),
  );
});

it('groups an update under its incident', () => {
  const incident = buildIncident(session);
  const update = buildIncident(session, { parentId: incident.id });

  expect(groupIncidents([update, incident])).toEqual([{ incident, updates: [update] }]);
});

it('shows an update whose incident is absent', () => {
  const update = buildIncident(session, { parentId: 'absent' });

  expect(groupIncidents([update])).toEqual([{ incident: update, updates: [] }]);
});

it.each([{ occurredAt: 'never' }, { description: {} }, { witnesses: [{}] }])(
  'does not display a row that was altered to %j',
  (changes) => {
    expect(isDisplayableIncident({ ...buildIncident(session), ...changes })).toBe(false);
  },
);
