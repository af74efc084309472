import { format, parseISO } from 'date-fns';
import { object, string } from 'yup';

import { applyAmendments } from '@/domain/amendments';
import { MAX_DESCRIPTION_LENGTH, MAX_DETAIL_LENGTH } from '@/domain/incidentRecord';
import { INCIDENT_DETAIL_FIELDS } from '@/domain/incidents';
import { buildTextSchema } from '@/domain/textSchema';
import { formatOffsetTime, getDeviceUtcOffsetMin, toInstant } from '@/domain/time';
import { fromPickerDate, toPickerDate } from '@/domain/wallClock';

function mapDetailFields(value) {
  return Object.fromEntries(INCIDENT_DETAIL_FIELDS.map((name) => [name, value]));
}

/** The picked time with its offset: the device's during a session, and the session's afterwards. */
export function getOccurredTime({ occurredDate, occurredClock }, session) {
  const date = parseISO(`${occurredDate}T${occurredClock}`);
  if (session.status !== 'active') return fromPickerDate(date, session, 'start');
  return formatOffsetTime(toInstant(date), getDeviceUtcOffsetMin(date));
}

export const updateSchema = object({
  type: string().required('incidents.form.typeRequired'),
  harmLevel: string().required('incidents.form.harmRequired'),
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH).required(
    'incidents.form.descriptionRequired',
  ),
});

export function buildIncidentSchema(session) {
  return updateSchema.shape({
    ...mapDetailFields(buildTextSchema(MAX_DETAIL_LENGTH)),
    occurredClock: string().test(
      'notInFuture',
      'errors.incident_in_future',
      (_, { parent }) => Date.parse(getOccurredTime(parent, session)) <= Date.now(),
    ),
  });
}

/** The time defaults to now during a session, and to its start afterwards. */
export function buildIncidentValues(session, nowMs) {
  const { status, startAt, startUtcOffsetMin } = applyAmendments(session);
  // A cancellation's booked start can be in the future.
  const isPast = status !== 'active' && Date.parse(startAt) <= nowMs;
  const date = isPast ? toPickerDate(startAt, startUtcOffsetMin) : nowMs;
  return {
    ...mapDetailFields(''),
    type: '',
    harmLevel: '',
    hasPoliceGrounds: false,
    description: '',
    occurredDate: format(date, 'yyyy-MM-dd'),
    occurredClock: format(date, 'HH:mm'),
  };
}

export function buildUpdateValues({ type, harmLevel, hasPoliceGrounds }) {
  return { type, harmLevel, hasPoliceGrounds, description: '' };
}
