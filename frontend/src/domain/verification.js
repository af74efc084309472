// A verification is `{status, faultyCopy?, problems}`. The problems are the API's (`content_hash`,
// `signature_drawing`, `attestation`, `amendments`, `file_altered`, `file_missing`), plus
// `record_lost` and `amendments_lost` for attested data that the server no longer has.

export const VERIFIED = Object.freeze({ status: 'verified', problems: [] });
export const UNCHECKED = Object.freeze({ status: 'unchecked', problems: [] });
export const UPDATE_REQUIRED = Object.freeze({ status: 'update_required', problems: [] });

/** `faultyCopy` is `device` or `server`. */
export function buildMismatch(faultyCopy, problems) {
  return { status: 'mismatch', faultyCopy, problems: [...new Set(problems)] };
}

/** The result to show. A server check that is pending or `unchecked` leaves the local result. */
export function combineVerifications(localResult, serverResult = UNCHECKED) {
  const isServerDecisive = localResult.status !== 'mismatch' && serverResult.status === 'mismatch';
  return isServerDecisive ? serverResult : localResult;
}
