import { checkAttestationSignature } from '../verification/checkAttestationSignature';

import { getIncident } from './incidentsApi';

import {
  INCIDENT_FORMAT_VERSION,
  isAttestationForIncident,
  serialiseIncident,
} from '@/domain/incidentRecord';
import { buildMismatch, UNCHECKED, UPDATE_REQUIRED, VERIFIED } from '@/domain/verification';

// Only the incident store adds `syncState`.
function getCopyName(incident) {
  return incident.syncState ? 'device' : 'server';
}

/** Both checks resolve with a verification, as the session verifier's do. */
export function createIncidentVerifier({ services: { crypto }, api, attestationKeys }) {
  /** Only a device copy that awaits sync may lack an attestation. */
  async function verifyLocalCopy(incident) {
    if (incident.formatVersion > INCIDENT_FORMAT_VERSION) return UPDATE_REQUIRED;
    const copy = getCopyName(incident);
    if ((await crypto.hashText(serialiseIncident(incident))) !== incident.contentHash) {
      return buildMismatch(copy, ['content_hash']);
    }

    const { attestation, syncState } = incident;
    if (!attestation && ['local', 'failed'].includes(syncState)) return VERIFIED;
    const signatureState =
      attestation && isAttestationForIncident(attestation, incident)
        ? await checkAttestationSignature(attestation, attestationKeys)
        : 'invalid';
    if (signatureState === 'invalid') return buildMismatch(copy, ['attestation']);
    return signatureState === 'valid' ? VERIFIED : UNCHECKED;
  }

  /** No answer gives `unchecked`, never a mismatch. */
  async function verifyServerCopy(incident) {
    let serverCopy;
    try {
      serverCopy = await getIncident(api, incident.id);
    } catch (error) {
      const isLost = error.code === 'not_found' && incident.syncState === 'synced';
      return isLost ? buildMismatch('server', ['record_lost']) : UNCHECKED;
    }
    const result = await verifyLocalCopy({ ...serverCopy, syncState: undefined });
    const hasOtherContent = serverCopy.contentHash !== incident.contentHash;
    return result.status === 'verified' && hasOtherContent
      ? buildMismatch('server', ['content_hash'])
      : result;
  }

  return { verifyLocalCopy, verifyServerCopy };
}
