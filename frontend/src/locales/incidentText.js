import { formatDateTime, formatHash } from './format';

import { INCIDENT_DETAIL_FIELDS } from '@/domain/incidents';
import { pickPresentFields } from '@/domain/objects';

/** The `{name, label, value}` of each field that a record has, as the app and the pack show it. */
export function listIncidentFields(t, record) {
  const { harmDetails, ...details } = pickPresentFields(record, INCIDENT_DETAIL_FIELDS);
  const formatInstant = (instant) => formatDateTime(instant, record.recordedUtcOffsetMin);
  // A tampered attestation can hold anything, and the record must still be shown.
  const { receivedAt, flags } = record.attestation ?? {};
  const values = {
    description: record.description,
    type: `${t(`incidents.types.${record.type}`)} (${t(`incidents.schemes.${record.scheme}`)})`,
    harmLevel: t(`incidents.harmLevels.${record.harmLevel}`),
    harmDetails,
    hasPoliceGrounds: record.hasPoliceGrounds && t('incidents.policeGrounds'),
    ...details,
    recordedBy: `${record.workerName}, ${formatInstant(record.recordedAt)}`,
    receivedAt: Date.parse(receivedAt) && formatInstant(receivedAt),
    flags: Array.isArray(flags) && flags.map((flag) => t(`incidents.flags.${flag}`)).join(' '),
    contentHash: formatHash(record.contentHash),
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, label: t(`incidents.fields.${name}`), value }));
}
