import { DomainError } from '@/domain/errors';
import { SALT_BYTE_COUNT } from '@/domain/evidenceRecord';
import {
  buildIncidentRecord,
  buildIncidentSubject,
  buildUpdateSubject,
  MAX_INCIDENTS_PER_SESSION,
  serialiseIncident,
} from '@/domain/incidentRecord';
import { getIncidentSession } from '@/domain/incidents';

/** Seals and stores incidents without the network. Both actions resolve with the stored record. */
export function createIncidentRecorder({ services: { crypto }, incidentStore, profileStore }) {
  async function sealIncident(subject, answers) {
    const record = buildIncidentRecord(subject, answers, {
      id: crypto.createUuid(),
      salt: crypto.createRandomHex(SALT_BYTE_COUNT),
      user: profileStore.getUser(),
      nowMs: Date.now(),
    });
    const storedIncidents = await incidentStore.listSessionIncidents(getIncidentSession(record));
    if (storedIncidents.length >= MAX_INCIDENTS_PER_SESSION) {
      throw new DomainError('incident_limit_reached');
    }
    const contentHash = await crypto.hashText(serialiseIncident(record));
    return incidentStore.addIncident({ ...record, contentHash });
  }

  /** `session` may have any status. */
  async function recordIncident(session, { occurredTime, ...answers }) {
    const { sector } = profileStore.getUser();
    const subject = buildIncidentSubject(session, { sector, occurredTime, nowMs: Date.now() });
    return sealIncident(subject, answers);
  }

  function recordUpdate(parent, answers) {
    return sealIncident(buildUpdateSubject(parent), answers);
  }

  return { recordIncident, recordUpdate };
}
