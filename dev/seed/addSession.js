import { randomBytes, randomUUID } from 'node:crypto';

import { SIGNATURE_SVG_PATH, uploadInvoice, uploadPhoto } from './evidenceFiles';
import { addMinutes, getDateDaysAgo, getInstant, getUtcOffsetMin, TIME_ZONE } from './localTime';

import { FORMAT_VERSION, serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { pickPresentFields } from '@/domain/objects';
import { calculateProofScore } from '@/domain/proofScore';
import { listServiceTypes } from '@/domain/serviceTypes';
import { buildAmendment, buildSignature, computeSha256 } from '@test/factories';

const DEFAULT_NOTES = 'Assisted with shower and dressing. Steady with the walking frame today.';
const POSITIONS = { start: [-33.883012, 151.157043], end: [-33.882921, 151.157338] };
const ACCURACY_M = { accurate: 8, inaccurate: 240 };

function buildEdgeFields(edge, instant, location) {
  const timeFields = { [`${edge}At`]: instant, [`${edge}UtcOffsetMin`]: getUtcOffsetMin(instant) };
  if (!(location in ACCURACY_M)) return { ...timeFields, [`${edge}LocationError`]: location };
  const [lat, lng] = POSITIONS[edge];
  return {
    ...timeFields,
    [`${edge}Lat`]: lat,
    [`${edge}Lng`]: lng,
    [`${edge}AccuracyM`]: ACCURACY_M[location],
    [`${edge}FixAt`]: instant,
  };
}

function finaliseSession(session, previousSessions) {
  const record = {
    salt: randomBytes(16).toString('hex'),
    prevHash: previousSessions.findLast(({ contentHash }) => contentHash)?.contentHash,
    finalisedAt: addMinutes(session.endAt, 1),
    ...session,
  };
  return { ...record, contentHash: computeSha256(serialiseEvidenceRecord(record)) };
}

/** Uploads an amendment (`field`, `newValue`, `reason`) and returns the stored session. */
async function addAmendment(account, session, fields) {
  const at = addMinutes(session.finalisedAt, 45);
  const amendment = buildAmendment(session, { at, utcOffsetMin: getUtcOffsetMin(at), ...fields });
  const url = `/sessions/${session.id}/amendments/${amendment.id}`;
  return (await account.api.put(url, amendment)).data;
}

/**
 * Uploads a session with its files and amendments, and appends it to `account.sessions`.
 * Times are Sydney's. `location` is `accurate`, `inaccurate` or a location error such as `denied`.
 * Any field not named here is set on the session as it is.
 */
export async function addSession(
  account,
  {
    clientIndex = 0,
    client = account.clients[clientIndex],
    daysAgo = 1,
    date = getDateDaysAgo(daysAgo),
    startTime = '09:02',
    startAt = getInstant(date, startTime),
    durationMin = 123,
    status = 'finalised',
    location = 'accurate',
    photos = [],
    isSigned = false,
    invoice,
    amendments = [],
    ...fields
  } = {},
) {
  const { api, user } = account;
  const endAt = addMinutes(startAt, durationMin);
  const getPhotoTime = (index) =>
    addMinutes(startAt, Math.round((durationMin * (index + 1)) / (photos.length + 1)));

  const draft = {
    formatVersion: FORMAT_VERSION,
    id: randomUUID(),
    clientId: client.id,
    workerId: user.id,
    deviceId: account.deviceId,
    status,
    client: pickPresentFields(client, ['name', 'fundingType', 'fundingRef']),
    worker: pickPresentFields(user, ['name', 'businessName', 'abn']),
    serviceType: listServiceTypes(user.sector)[0],
    timeZone: TIME_ZONE,
    ...buildEdgeFields('start', startAt, location),
    ...(status !== 'active' && buildEdgeFields('end', endAt, location)),
    notes: DEFAULT_NOTES,
    photos: await Promise.all(
      photos.map((name, index) => uploadPhoto(api, name, { takenAt: getPhotoTime(index) })),
    ),
    ...(isSigned && {
      signature: buildSignature({
        signerName: client.name,
        signedAt: addMinutes(endAt, -2),
        svgPath: SIGNATURE_SVG_PATH,
      }),
    }),
    ...(invoice && { invoice: await uploadInvoice(api, invoice) }),
    revision: 1,
    updatedAt: status === 'active' ? startAt : endAt,
    ...fields,
  };
  const scored = { ...draft, proofScore: calculateProofScore(draft) };
  const session = status === 'finalised' ? finaliseSession(scored, account.sessions) : scored;

  let storedSession = (await api.put(`/sessions/${session.id}`, session)).data;
  for (const amendment of amendments) {
    storedSession = await addAmendment(account, storedSession, amendment);
  }
  account.sessions.push(storedSession);
  return storedSession;
}
