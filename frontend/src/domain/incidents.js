export const INCIDENT_TYPES = Object.freeze({
  sirs: [
    'unreasonable_force',
    'sexual_conduct',
    'emotional_abuse',
    'unexpected_death',
    'stealing',
    'neglect',
    'inappropriate_restriction',
    'unexplained_absence',
    'other',
  ],
  ndis: [
    'death',
    'serious_injury',
    'abuse_or_neglect',
    'unlawful_contact',
    'sexual_misconduct',
    'unauthorised_restriction',
    'other',
  ],
});

export const HARM_LEVELS = Object.freeze(['none', 'minor', 'needs_treatment']);

/** The optional text fields, in the order shown. */
export const INCIDENT_DETAIL_FIELDS = Object.freeze([
  'harmDetails',
  'place',
  'peopleInvolved',
  'witnesses',
  'actionTaken',
  'peopleTold',
]);

const SIRS_PRIORITY_ONE_TYPES = ['sexual_conduct', 'unexpected_death', 'unexplained_absence'];

/** A private client has no scheme, so the account's sector decides. */
export function getIncidentScheme(fundingType, sector) {
  const isNdis = fundingType === 'private' ? sector === 'ndis' : fundingType === 'ndis';
  return isNdis ? 'ndis' : 'sirs';
}

/**
 * Returns `within_24_hours`, `within_5_business_days`, `within_30_days` or `none`. It is never a
 * date, because it runs from when the provider becomes aware. A doubtful case gets the shorter one.
 */
export function getReportingDeadline({ scheme, type, harmLevel, hasPoliceGrounds }) {
  if (harmLevel === 'needs_treatment' || hasPoliceGrounds) return 'within_24_hours';
  if (type === 'other') return 'none';
  if (scheme === 'sirs') {
    return SIRS_PRIORITY_ONE_TYPES.includes(type) ? 'within_24_hours' : 'within_30_days';
  }
  const isHarmlessRestriction = type === 'unauthorised_restriction' && harmLevel === 'none';
  return isHarmlessRestriction ? 'within_5_business_days' : 'within_24_hours';
}

/** A session continued on another device is a copy with a new id, and the same client and start. */
export function isIncidentOfSession(incident, session) {
  const hasSameStart =
    incident.clientId === session.clientId && incident.sessionStartAt === session.startAt;
  return (
    incident.workerId === session.workerId && (incident.sessionId === session.id || hasSameStart)
  );
}

export function sortIncidents(incidents) {
  return [...incidents].sort(
    (left, right) => Date.parse(left.recordedAt) - Date.parse(right.recordedAt),
  );
}

/**
 * Returns `{incident, updates}` for each incident, oldest first. An update whose parent is absent
 * forms a group of its own, so that no record is hidden.
 */
export function groupIncidents(records) {
  const sortedRecords = sortIncidents(records);
  const parentIds = new Set(records.filter(({ parentId }) => !parentId).map(({ id }) => id));
  return sortedRecords
    .filter(({ parentId }) => !parentIds.has(parentId))
    .map((incident) => ({
      incident,
      updates: parentIds.has(incident.id)
        ? sortedRecords.filter(({ parentId }) => parentId === incident.id)
        : [],
    }));
}

/** The classification in force: that of the latest update. */
export function getLatestRecord({ incident, updates }) {
  return updates[updates.length - 1] ?? incident;
}

/** The fields of an incident's session that `isIncidentOfSession` reads. */
export function getIncidentSession({ sessionId, sessionStartAt, clientId, workerId }) {
  return { id: sessionId, startAt: sessionStartAt, clientId, workerId };
}
