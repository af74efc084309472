import { ApiError } from './apiError';

import { FORMAT_VERSION, serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { calculateProofScore } from '@/domain/proofScore';
import { isDiscarded, isOpen } from '@/services/sessions/sessionStatus';
import { computeSha256 } from '@test/factories';

export function checkFinalisedContent(session) {
  if (session.formatVersion !== FORMAT_VERSION) throw new ApiError(422, 'unsupported_format');
  if (session.proofScore !== calculateProofScore(session)) {
    throw new ApiError(422, 'score_mismatch');
  }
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
