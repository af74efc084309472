import canonicalize from 'canonicalize';

import { serialiseBilling, serialiseInvoice } from './evidenceRecord';
import { pickPresentFields } from './objects';
import { formatOffsetTime, parseOffsetTime } from './time';

const HASHED_FIELDS = [
  'id',
  'sessionId',
  'authorId',
  'authorName',
  'at',
  'utcOffsetMin',
  'reason',
  'field',
  'oldValue',
  'newValue',
];

function createTimeCodec(edge) {
  return {
    read: (session) => formatOffsetTime(session[`${edge}At`], session[`${edge}UtcOffsetMin`]),
    parse: (value) => {
      const { instant, utcOffsetMin } = parseOffsetTime(value);
      return { [`${edge}At`]: instant, [`${edge}UtcOffsetMin`]: utcOffsetMin };
    },
  };
}

function createTextCodec(field) {
  return { read: (session) => session[field], parse: (value) => ({ [field]: value }) };
}

// `read` gives a field's value as an amendment string; `parse` turns one into session fields.
const FIELD_CODECS = {
  startAt: createTimeCodec('start'),
  endAt: createTimeCodec('end'),
  serviceType: createTextCodec('serviceType'),
  notes: createTextCodec('notes'),
  invoice: {
    read: (session) => (session.invoice ? serialiseInvoice(session.invoice) : ''),
    parse: (value) => ({ invoice: { ...JSON.parse(value) } }),
  },
  billing: {
    read: (session) => serialiseBilling(session.billing),
    parse: (value) => ({ billing: value === '' ? undefined : { ...JSON.parse(value) } }),
  },
  void: {
    read: (session) => (session.isVoided ? 'true' : ''),
    parse: () => ({ isVoided: true }),
  },
};

/** The text whose SHA-256 is the amendment's `hash`. */
export function serialiseAmendment(amendment, contentHash) {
  return canonicalize({ ...pickPresentFields(amendment, HASHED_FIELDS), contentHash });
}

/** A session has no `amendments` until it is amended or the server returns it. */
export function listAmendments(session) {
  return session.amendments ?? [];
}

/** Returns the session fields that an amendment sets; none when its value cannot be parsed. */
export function parseAmendment({ field, newValue }) {
  try {
    return FIELD_CODECS[field].parse(newValue);
  } catch {
    // A tampered record must still open, so that the verifier can report it.
    return {};
  }
}

/**
 * Returns the session with its amended values and `isVoided`, for display and totals.
 * Hash and score the original, never this result.
 */
export function applyAmendments(session) {
  const changes = listAmendments(session).map(parseAmendment);
  return Object.assign({ ...session, isVoided: false }, ...changes);
}

/** The current value of `field`, amendments included, in the form of `oldValue` and `newValue`. */
export function getAmendedValue(session, field) {
  return FIELD_CODECS[field].read(applyAmendments(session));
}

/**
 * Returns each `amendment` with the session `before` and `after` it. Both derive from the sealed
 * record, because `oldValue` is only what the author saw. `isFirstChange` is per field.
 */
export function listAmendmentChanges(session) {
  const amendments = listAmendments(session);
  const applyFirst = (count) =>
    applyAmendments({ ...session, amendments: amendments.slice(0, count) });
  return amendments.map((amendment, index) => ({
    amendment,
    before: applyFirst(index),
    after: applyFirst(index + 1),
    isFirstChange: amendments.findIndex(({ field }) => field === amendment.field) === index,
  }));
}
