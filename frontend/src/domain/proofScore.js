import { getFix } from './locationFix';
import { countCodePoints, trimText } from './text';

export const MAX_POINTS = Object.freeze({
  startLocation: 20,
  endLocation: 15,
  notes: 20,
  signature: 20,
  photo: 15,
  invoice: 10,
});
export const MIN_SCORED_NOTES_LENGTH = 30;
const MAX_FULL_POINTS_ACCURACY_M = 100;
export const SCORE_BANDS = Object.freeze(['strong', 'fair', 'weak']);

/** Returns `accurate`, `inaccurate`, `unknown_accuracy`, `mocked` or `missing`. */
export function getFixQuality(session, edge) {
  const fix = getFix(session, edge);
  if (!fix) return 'missing';
  if (fix.isMocked) return 'mocked';
  if (fix.accuracyM === null) return 'unknown_accuracy';
  return fix.accuracyM <= MAX_FULL_POINTS_ACCURACY_M ? 'accurate' : 'inaccurate';
}

const FIX_WEIGHTS = { accurate: 1, inaccurate: 0.5, unknown_accuracy: 0.5, mocked: 0, missing: 0 };

/** Returns one `{key, points, maxPoints}` for each key of `MAX_POINTS`, in that order. */
export function getScoreBreakdown(session) {
  const weights = {
    startLocation: FIX_WEIGHTS[getFixQuality(session, 'start')],
    endLocation: FIX_WEIGHTS[getFixQuality(session, 'end')],
    notes: countCodePoints(trimText(session.notes)) >= MIN_SCORED_NOTES_LENGTH ? 1 : 0,
    signature: session.signature ? 1 : 0,
    photo: session.photos.length > 0 ? 1 : 0,
    invoice: session.invoice ? 1 : 0,
  };
  return Object.entries(MAX_POINTS).map(([key, maxPoints]) => ({
    key,
    points: Math.ceil(maxPoints * weights[key]),
    maxPoints,
  }));
}

export function calculateProofScore(session) {
  return getScoreBreakdown(session).reduce((total, { points }) => total + points, 0);
}

export function getScoreBand(proofScore) {
  if (proofScore >= 80) return 'strong';
  return proofScore >= 60 ? 'fair' : 'weak';
}
