import { randomUUID } from 'node:crypto';

import { attestationSigner, buildUser, computeSha256 } from './factories';

import {
  buildIncidentRecord,
  buildIncidentSubject,
  serialiseIncident,
} from '@/domain/incidentRecord';
import { formatOffsetTime } from '@/domain/time';

export const INCIDENT_DESCRIPTION = 'Slipped in the bathroom and hit her arm.';

export function buildIncidentAnswers(session, overrides) {
  return {
    occurredTime: formatOffsetTime(session.startAt, session.startUtcOffsetMin),
    type: 'other',
    harmLevel: 'minor',
    description: INCIDENT_DESCRIPTION,
    ...overrides,
  };
}

/** A hashed incident of `session`, without sync state. `overrides` are fields of the record. */
export function buildIncident(session, overrides) {
  const user = buildUser({ id: session.workerId, name: session.worker.name });
  const nowMs = Date.parse(session.startAt);
  const answers = buildIncidentAnswers(session);
  const subject = buildIncidentSubject(session, { ...answers, sector: user.sector, nowMs });
  const context = { id: randomUUID(), salt: '0'.repeat(32), user, nowMs };
  const record = { ...buildIncidentRecord(subject, answers, context), ...overrides };
  return { ...record, contentHash: computeSha256(serialiseIncident(record)) };
}

/** Returns `incident` as the device holds it after sync. */
export function attestIncident(incident) {
  const { id, sessionId, workerId, contentHash, recordedAt } = incident;
  const attestation = attestationSigner.signDocument({
    type: 'incident',
    incidentId: id,
    sessionId,
    workerId,
    contentHash,
    receivedAt: recordedAt,
    flags: [],
  });
  return { ...incident, attestation, syncState: 'synced' };
}
