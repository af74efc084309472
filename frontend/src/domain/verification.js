// A verification is `{status, faultyCopy?, problems}`. The problems are the API's (`content_hash`,
// `signature_drawing`, `attestation`, `amendments`, `file_altered`, `file_missing`), plus
// `record_lost` and `amendments_lost` for attested data that the server no longer has.

export const VERIFIED = Object.freeze({ status: 'verified', problems: [] });
export const UNCHECKED = Object.freeze({ status: 'unchecked', problems: [] });
export const UPDATE_REQUIRED = Object.freeze({ status: 'update_required', problems: [] });

const DATA_LOSS_PROBLEMS = ['record_lost', 'amendments_lost', 'file_missing'];

/** `faultyCopy` is `device`, `server` or `both`. */
export function buildMismatch(faultyCopy, problems) {
  return { status: 'mismatch', faultyCopy, problems: [...new Set(problems)] };
}

/** Whether the only fault is data absent from the server, which the device can upload again. */
export function isServerDataLoss({ faultyCopy, problems }) {
  return faultyCopy === 'server' && problems.every((name) => DATA_LOSS_PROBLEMS.includes(name));
}

/** The result to show. A server check that is pending or `unchecked` leaves the local result. */
export function combineVerifications(localResult, serverResult = UNCHECKED) {
  if (serverResult.status !== 'mismatch') return localResult;
  if (localResult.status !== 'mismatch') return serverResult;
  // A device that downloaded an altered row holds a faulty copy without being the cause.
  const faultyCopy =
    localResult.faultyCopy === serverResult.faultyCopy ? localResult.faultyCopy : 'both';
  return buildMismatch(faultyCopy, [...localResult.problems, ...serverResult.problems]);
}

// The status alone is not enough: an edit could set it back to hide a change.
export function wasFinalised({ status, contentHash, attestation }) {
  return status === 'finalised' || Boolean(contentHash || attestation);
}
