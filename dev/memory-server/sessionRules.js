import { ApiError } from './apiError';

import { FORMAT_VERSION, serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { calculateProofScore } from '@/domain/proofScore';
import { isDiscarded, isOpen } from '@/services/sessions/sessionStatus';
import { computeSha256 } from '@test/factories';


export const STATUSES_IN_ORDER = ['active', 'ended', 'discarded', 'finalised'];

/** Status only moves forward; within one status, the higher revision wins. */
export function isNewer(session, stored) {
  const statusDifference =
    STATUSES_IN_ORDER.indexOf(session.status) - STATUSES_IN_ORDER.indexOf(stored.status);
  return (statusDifference || session.revision - stored.revision) > 0;
}

export function checkFinalisedContent(session) {
  if (session.formatVersion !== FORMAT_VERSION) throw new ApiError(422, 'unsupported_format');
  if (session.proofScore !== calculateProofScore(session))
    throw new ApiError(422, 'score_mismatch');
  if (session.contentHash !== computeSha256(serialiseEvidenceRecord(session))) {
    throw new ApiError(422, 'hash_mismatch');
  }
}

/** Another device may only discard an open session. */
export function checkDevice(session, stored) {
  if (isOpen(stored) && session.deviceId !== stored.deviceId && !isDiscarded(session)) {
    throw new ApiError(409, 'wrong_device');
  }
}
