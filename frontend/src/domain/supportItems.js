import { DAY_MS, getLocalParts, HOUR_MS, MINUTE_MS, toInstant } from './time';

// Common items of the 2026-27 NDIS Support Catalogue, by service type and band. `any` fits every
// time. Prices are left out on purpose: they change, and the rate is the user's own.
const ITEM_NUMBERS = {
  'Self-care': {
    daytime: '01_011_0107_1_1',
    evening: '01_015_0107_1_1',
    night: '01_002_0107_1_1',
    saturday: '01_013_0107_1_1',
    sunday: '01_014_0107_1_1',
    public_holiday: '01_012_0107_1_1',
  },
  'Community access': {
    daytime: '04_104_0125_6_1',
    evening: '04_103_0125_6_1',
    saturday: '04_105_0125_6_1',
    sunday: '04_106_0125_6_1',
    public_holiday: '04_102_0125_6_1',
  },
  Sleepover: { any: '01_010_0107_1_1' },
  Cleaning: { any: '01_020_0120_1_1' },
  'Yard maintenance': { any: '01_019_0120_1_1' },
  'Domestic activities': { any: '01_004_0107_1_1' },
};

const SUPPORT_ITEMS = Object.entries(ITEM_NUMBERS).flatMap(([serviceType, numbersByBand]) =>
  Object.entries(numbersByBand).map(([band, itemNumber]) => ({
    itemNumber,
    serviceType,
    band,
    unit: serviceType === 'Sleepover' ? 'each' : 'hour',
  })),
);

// Public holidays differ by state, so that band is the user's choice and is never questioned.
const UNTIMED_BANDS = ['any', 'public_holiday'];
const ITEM_NUMBER_PATTERN = /^\d{2}_\d{3,9}_\d{4}_\d_\d(_[A-Z]{2}\d?)?$/;

export function isTypicalItemNumber(text) {
  return ITEM_NUMBER_PATTERN.test(text);
}

/** Gives an NDIS item number typed with spaces, dots or hyphens its underscores. Other text stays. */
export function normaliseItemNumber(text) {
  const candidate = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/[\s._-]+/g, '_');
  return isTypicalItemNumber(candidate) ? candidate : text;
}

export function findSupportItem(itemNumber) {
  return SUPPORT_ITEMS.find((item) => item.itemNumber === itemNumber);
}

export function listSupportItems(serviceType) {
  return SUPPORT_ITEMS.filter((item) => item.serviceType === serviceType);
}

function getBand(wallClockMs) {
  const { weekday, hour } = getLocalParts(toInstant(wallClockMs), 0);
  if (weekday === 6) return 'saturday';
  if (weekday === 0) return 'sunday';
  if (hour < 6) return 'night';
  return hour < 20 ? 'daytime' : 'evening';
}

function getWallClockMs(session, edge) {
  const minuteCount = Math.floor(Date.parse(session[`${edge}At`]) / MINUTE_MS);
  return (minuteCount + session[`${edge}UtcOffsetMin`]) * MINUTE_MS;
}

/** The bands that an ended session covers in its own local time, the longest first. */
export function listTimeBands(session) {
  const startMs = getWallClockMs(session, 'start');
  const recordedEndMs = Math.min(getWallClockMs(session, 'end'), startMs + DAY_MS);
  const endMs = Math.max(recordedEndMs, startMs + MINUTE_MS);
  const durationsMs = new Map();
  for (let hourMs = startMs - (startMs % HOUR_MS); hourMs < endMs; hourMs += HOUR_MS) {
    const band = getBand(hourMs);
    const overlapMs = Math.min(endMs, hourMs + HOUR_MS) - Math.max(startMs, hourMs);
    durationsMs.set(band, (durationsMs.get(band) ?? 0) + overlapMs);
  }
  return [...durationsMs].sort((first, second) => second[1] - first[1]).map(([band]) => band);
}

/** The item of the session's service type for its longest band, if the list has one. */
export function suggestSupportItem(session) {
  const [mainBand] = listTimeBands(session);
  return listSupportItems(session.serviceType).find(({ band }) => [mainBand, 'any'].includes(band));
}

/**
 * Returns `null` when a listed item fits the session's times. Otherwise returns the `itemBand`, the
 * longest `otherBand` that the session covers, and whether it `isPartial`.
 */
export function findBandMismatch(session, itemNumber) {
  const item = findSupportItem(itemNumber);
  if (!item || UNTIMED_BANDS.includes(item.band)) return null;
  const bands = listTimeBands(session);
  const otherBand = bands.find((band) => band !== item.band);
  return otherBand
    ? { itemBand: item.band, otherBand, isPartial: bands.includes(item.band) }
    : null;
}
