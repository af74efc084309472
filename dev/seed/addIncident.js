import { buildIncident } from '@test/incidents';

/** Uploads an incident of an ended `session`. `fields` are set on the record as they are. */
export async function addIncident({ api }, session, fields) {
  const incident = buildIncident(session, {
    recordedAt: session.endAt,
    recordedUtcOffsetMin: session.endUtcOffsetMin,
    ...fields,
  });
  return (await api.put(`/incidents/${incident.id}`, incident)).data;
}
