import canonicalize from 'canonicalize';

import { formatCoordinate, SESSION_EDGES } from './locationFix';
import { omitAbsentFields, pickPresentFields } from './objects';

export const FORMAT_VERSION = 1;
export const SALT_BYTE_COUNT = 16;

const EDGE_FIELDS = ['At', 'UtcOffsetMin', 'FixAt', 'AccuracyM', 'Mocked', 'LocationError'];
const SESSION_FIELDS = [
  'formatVersion',
  'id',
  'clientId',
  'workerId',
  'salt',
  'prevHash',
  'visitingWorkerName',
  'serviceType',
  'timeZone',
  'finalisedAt',
  'clockMovedBack',
  'notes',
  'unsignedReason',
  'proofScore',
  ...SESSION_EDGES.flatMap((edge) => EDGE_FIELDS.map((suffix) => edge + suffix)),
];
const COORDINATE_FIELDS = ['startLat', 'startLng', 'endLat', 'endLng'];
const CLIENT_FIELDS = ['name', 'fundingType', 'fundingRef'];
const WORKER_FIELDS = ['name', 'businessName', 'abn'];
const PHOTO_FIELDS = ['id', 'takenAt', 'utcOffsetMin', 'sizeBytes', 'storageKey', 'sha256'];
const SIGNATURE_FIELDS = [
  'id',
  'signerName',
  'signerRole',
  'signedAt',
  'utcOffsetMin',
  'width',
  'height',
  'sha256',
];
const INVOICE_FIELDS = [
  'id',
  'fileName',
  'mime',
  'sizeBytes',
  'invoiceNumber',
  'amountCents',
  'storageKey',
];
const BILLING_FIELDS = ['itemNumber', 'claimType', 'unit', 'rateCents', 'distanceM'];
const NO_SHOW_FIELDS = ['kind', 'reason', 'isAtDoor', 'recordedAt'];
const ENTERED_LATER_FIELDS = ['reason', 'recordedAt'];

function pickCoordinates(object, fieldNames) {
  const entries = Object.entries(pickPresentFields(object, fieldNames));
  return Object.fromEntries(entries.map(([name, degrees]) => [name, formatCoordinate(degrees)]));
}

export function buildClientSnapshot(client) {
  return pickPresentFields(client, CLIENT_FIELDS);
}

export function buildWorkerSnapshot(user) {
  return pickPresentFields(user, WORKER_FIELDS);
}

/** The hashed fields of a finalised session, as docs/evidence-format.md specifies them. */
export function buildEvidenceRecord(session) {
  return omitAbsentFields({
    ...pickPresentFields(session, SESSION_FIELDS),
    ...pickCoordinates(session, COORDINATE_FIELDS),
    client: buildClientSnapshot(session.client),
    worker: buildWorkerSnapshot(session.worker),
    photos: session.photos.map((photo) => ({
      ...pickPresentFields(photo, PHOTO_FIELDS),
      ...pickCoordinates(photo, ['lat', 'lng']),
    })),
    signature: session.signature && pickPresentFields(session.signature, SIGNATURE_FIELDS),
    invoice: session.invoice && pickPresentFields(session.invoice, INVOICE_FIELDS),
    billing: session.billing && pickPresentFields(session.billing, BILLING_FIELDS),
    noShow: session.noShow && pickPresentFields(session.noShow, NO_SHOW_FIELDS),
    enteredLater:
      session.enteredLater && pickPresentFields(session.enteredLater, ENTERED_LATER_FIELDS),
  });
}

/** The text whose SHA-256 is the session's `contentHash`. */
export function serialiseEvidenceRecord(session) {
  return canonicalize(buildEvidenceRecord(session));
}

/** The value of an `invoice` amendment. */
export function serialiseInvoice(invoice) {
  return canonicalize(pickPresentFields(invoice, INVOICE_FIELDS));
}

/** The value of a `billing` amendment, which is empty when `billing` is absent. */
export function serialiseBilling(billing) {
  return billing ? canonicalize(pickPresentFields(billing, BILLING_FIELDS)) : '';
}
