import { MAX_DISTANCE_M } from './limits';

export const METRES_PER_KILOMETRE = 1000;

const KILOMETRES = /^(\d+\.?\d{0,3}|\.\d{1,3})\s*(?:kms?)?$/i;

/** Parses typed kilometres, such as `12.5 km`, into metres. Returns `null` for anything else. */
export function parseKilometres(text) {
  const match = KILOMETRES.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const distanceM = Math.round(Number(match[1]) * METRES_PER_KILOMETRE);
  return distanceM <= MAX_DISTANCE_M ? distanceM : null;
}
