import { SIGNATURE_SVG_PATH } from '../../dev/seed/evidenceFiles';

import { serialiseInvoice } from '@/domain/evidenceRecord';
import { DAY_MS, MINUTE_MS, toInstant } from '@/domain/time';
import { createPack } from '@/features/pack/createPack';
import { applySectorTerminology } from '@/locales';
import { BILLING } from '@test/claims';
import {
  appendAmendment,
  attestSession,
  buildFinalisedSession,
  buildInvoice,
  buildPhoto,
  buildSignature,
  buildUser,
} from '@test/factories';

const FIRST_START_MS = Date.parse('2027-01-03T22:02:00.000Z');
const WORKER = {
  name: 'Priya Sharma',
  businessName: 'Sharma Support Services',
  abn: '51824753556',
};
const CLIENTS = [
  { name: 'Margaret O’Connell', fundingType: 'ndis', fundingRef: '430123456' },
  { name: 'Nguyễn Thị Hương', fundingType: 'ndis', fundingRef: '431987654' },
  { name: 'Dimitri Pappas', fundingType: 'private' },
];
const NOTES =
  'Assisted with shower and dressing. Steady with the walking frame today, and managed the back step without help. Prepared lunch together, working towards the goal of cooking independently. Breakfast eaten in full.';

/** A synced session with all evidence, on day `index` of a roster of three clients. */
export function buildSampleSession(index, { photoCount = 2, ...overrides } = {}) {
  const getInstant = (minutes) => toInstant(FIRST_START_MS + index * DAY_MS + minutes * MINUTE_MS);
  const client = CLIENTS[index % CLIENTS.length];
  const session = buildFinalisedSession({
    clientId: `22222222-2222-4222-8222-22222222222${index % CLIENTS.length}`,
    client,
    worker: WORKER,
    serviceType: index % 2 ? 'Community access' : 'Self-care',
    startAt: getInstant(0),
    startFixAt: getInstant(0),
    endAt: getInstant(123),
    endFixAt: getInstant(123),
    finalisedAt: getInstant(125),
    notes: NOTES,
    photos: Array.from({ length: photoCount }, (_, photoIndex) =>
      buildPhoto({ takenAt: getInstant(20 + photoIndex * 5) }),
    ),
    signature: buildSignature({
      signerName: client.name,
      signedAt: getInstant(120),
      svgPath: SIGNATURE_SVG_PATH,
    }),
    invoice: buildInvoice({ invoiceNumber: `INV-${1042 + index}`, amountCents: 14716 }),
    ...overrides,
  });
  return attestSession(session);
}

function buildRoster() {
  const sessions = Array.from({ length: 30 }, (_, index) => buildSampleSession(index));
  const amendments = [
    { field: 'endAt', newValue: '2027-01-07T10:30:00.000+11:00', reason: 'Forgot to end it' },
    { field: 'notes' },
    { field: 'invoice', newValue: serialiseInvoice(buildInvoice()), reason: 'Reissued' },
  ];
  const voidAmendment = { field: 'void', newValue: 'true', reason: 'Recorded twice' };
  sessions[3] = attestSession(amendments.reduce(appendAmendment, sessions[3]));
  sessions[6] = attestSession(appendAmendment(sessions[6], voidAmendment));
  sessions[9] = attestSession(sessions[9], { flags: ['clock_skew', 'overlap'] });
  sessions[12] = { ...sessions[12], attestation: undefined };
  return { sessions, mismatchedId: sessions[15].id, missingPhotoId: sessions[18].photos[0].id };
}

/** The widest values of the log's claim columns: whole days, and ranges that span noon. */
function buildLongClaims() {
  const billing = { ...BILLING, distanceM: 112_500 };
  const sessions = [0, 3, 6, 9, 12, 15, 18].map((index) => {
    const startMs = FIRST_START_MS + index * DAY_MS + 90 * MINUTE_MS;
    const endMs = startMs + (index < 6 ? 123 : 1435) * MINUTE_MS;
    const times = { startAt: toInstant(startMs), endAt: toInstant(endMs) };
    return buildSampleSession(index, { ...times, billing, serviceType: 'Self-care' });
  });
  return { sessions };
}

function buildSessionWithoutEvidence() {
  return buildSampleSession(0, {
    client: { name: 'Margaret Wilson', fundingType: 'hcp' },
    worker: { name: 'Margaret Wilson' },
    visitingWorkerName: 'Liam Carter',
    startLat: undefined,
    startLocationError: 'denied',
    endLat: undefined,
    endLocationError: 'timeout',
    notes: '',
    photoCount: 0,
    signature: undefined,
    unsignedReason: 'Asleep when the visit ended',
    invoice: undefined,
  });
}

function buildSessionWithUnusualText() {
  const longName = 'W'.repeat(120);
  const session = buildSampleSession(0, {
    client: {
      name: '=<b>Nguyễn</b> & "فاطمة الزهراء" 🌻',
      fundingType: 'hcp',
      fundingRef: longName.slice(60),
    },
    worker: { name: longName, businessName: '</td><img src=x onerror=alert(1)>' },
    serviceType: longName.slice(40),
    notes: `<script>alert(1)</script>${'\n'.repeat(3000)}ساعدتها في إعداد الغداء اليوم.\nHôm nay bà ăn hết bữa trưa 😊\n${longName.repeat(5)}`,
    signature: buildSignature({ signerName: longName }),
    invoice: buildInvoice({
      fileName: `${longName}${longName}.pdf`,
      invoiceNumber: longName.slice(60),
    }),
  });
  return appendAmendment(session, { reason: longName, field: 'serviceType', newValue: '<i>Meals' });
}

export const SAMPLE_PACKS = {
  'one session': () => ({ sessions: [buildSampleSession(0)] }),
  '30 sessions': buildRoster,
  '10,000-character notes': () => ({
    sessions: [buildSampleSession(0, { notes: `${NOTES} `.repeat(50).slice(0, 10_000) })],
  }),
  'long claims': buildLongClaims,
  '20 photos': () => ({ sessions: [buildSampleSession(0, { photoCount: 20 })] }),
  'no location or evidence': () => ({
    sessions: [buildSessionWithoutEvidence()],
    sector: 'aged_care',
  }),
  'markup, other scripts and unbroken words': () => ({
    sessions: [buildSessionWithUnusualText()],
    sector: 'aged_care',
  }),
};

/** Runs the app's pack code in Node, and returns the pack's only part. */
export async function printSamplePack(sample, { printer, getThumbnail }) {
  const { sessions, sector = 'ndis', mismatchedId, missingPhotoId } = sample;
  applySectorTerminology(sector);
  const parts = [];
  await createPack(
    {
      sessions,
      user: buildUser({ ...WORKER, sector }),
      filter: { fromDate: '2027-01-01', toDate: '2027-06-30' },
    },
    {
      printer,
      evidenceSource: {
        loadThumbnail: async (session, photo, maxSidePx) =>
          photo.id === missingPhotoId ? null : getThumbnail(photo, maxSidePx),
        verifySession: async ({ id }) => ({
          status: id === mismatchedId ? 'mismatch' : 'verified',
        }),
      },
      onPart: (part) => parts.push(part),
      onProgress() {},
      signal: new AbortController().signal,
    },
  );
  return parts[0];
}
