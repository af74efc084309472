import { planAmendments } from '@/domain/amendmentRules';
import { serialiseAmendment } from '@/domain/amendments';
import { getDeviceUtcOffsetMin, toInstant } from '@/domain/time';

/** Validates `request` (`{changes, reason}`) and returns its hashed amendments, unsaved. */
export async function createAmendments(session, request, { crypto, user }) {
  const nowMs = Date.now();
  const amendments = planAmendments(session, request, nowMs).map((correction) => ({
    id: crypto.createUuid(),
    sessionId: session.id,
    authorId: user.id,
    authorName: user.name,
    at: toInstant(nowMs),
    utcOffsetMin: getDeviceUtcOffsetMin(nowMs),
    ...correction,
  }));
  return Promise.all(
    amendments.map(async (amendment) => ({
      ...amendment,
      hash: await crypto.hashText(serialiseAmendment(amendment, session.contentHash)),
    })),
  );
}
