import { randomUUID } from 'node:crypto';

import { Router } from 'express';
import { array, number, object, string } from 'yup';

import { ApiError, parseInput } from './apiError';
import { checkDevice, checkFinalisedContent } from './sessionRules';

import { listFlags } from '@/domain/flags';
import { MAX_LENGTH } from '@/domain/limits';
import { omitAbsentFields } from '@/domain/objects';
import { listStorageKeys } from '@/domain/sessionFiles';
import { countCodePoints } from '@/domain/text';
import { MINUTE_MS } from '@/domain/time';
import { isNewer } from '@/services/sync/mergeRules';
import { attestationSigner } from '@test/factories';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

// Only the fields that this server's rules read.
const sessionSchema = object({
  id: string().required(),
  status: string().required().oneOf(['active', 'ended', 'discarded', 'finalised']),
  revision: number().required().integer(),
  client: object().required(),
  worker: object().required(),
  notes: string()
    .defined()
    .test((notes = '') => countCodePoints(notes) <= MAX_LENGTH.notes),
  photos: array(object()).required(),
}).strict();

const pageSchema = object({
  since: string().default(''),
  limit: number().integer().min(1).max(1000).default(500),
});

export function createSessionRouter(fileKeys) {
  const epoch = randomUUID();
  // Each row is {session, sequence, firstSeenAt, hasClockSkew}.
  const rowById = new Map();
  let lastSequence = 0;
  const router = Router();

  function listRows(userId) {
    return [...rowById.values()].filter(({ session }) => session.workerId === userId);
  }

  function checkNoOtherActiveSession({ id, workerId }) {
    if (
      listRows(workerId).some(({ session }) => session.status === 'active' && session.id !== id)
    ) {
      throw new ApiError(409, 'active_session_exists');
    }
  }

  function checkFilesPresent(session) {
    const isMissing = (storageKey) => !fileKeys.has(`${session.workerId}/${storageKey}`);
    const storageKeys = listStorageKeys(session).filter(isMissing);
    if (storageKeys.length > 0) {
      throw new ApiError(409, 'files_missing', { details: { storageKeys } });
    }
  }

  function storeSession(session, deviceTime) {
    const receivedAt = new Date().toISOString();
    const row = rowById.get(session.id) ?? { firstSeenAt: receivedAt };
    row.hasClockSkew ||= Math.abs(Date.parse(deviceTime) - Date.now()) > MAX_CLOCK_SKEW_MS;
    row.session =
      session.status === 'finalised' ? attestSession(session, row, receivedAt) : session;
    row.sequence = ++lastSequence;
    rowById.set(session.id, row);
  }

  router.put('/sessions/:id', (request, response) => {
    const session = parseSession(request);
    const stored = rowById.get(session.id)?.session;
    if ([session, stored].some((copy) => copy && copy.workerId !== request.user.id)) {
      throw new ApiError(403, 'forbidden');
    }
    if (session.status === 'finalised') checkFinalisedContent(session);

    if (stored?.status === 'finalised') {
      const isOtherContent = session.contentHash && session.contentHash !== stored.contentHash;
      if (isOtherContent) throw new ApiError(409, 'session_locked');
    } else if (!stored || isNewer(session, stored)) {
      if (stored) checkDevice(session, stored);
      if (session.status === 'active') checkNoOtherActiveSession(session);
      checkFilesPresent(session);
      storeSession(session, request.get('X-Device-Time'));
    }
    response.json(rowById.get(session.id).session);
  });

  router.get('/sessions', (request, response) => {
    const { since, limit } = parseInput(pageSchema, request.query);
    const [cursorEpoch, cursorSequence] = since.split('.');
    const afterSequence = cursorEpoch === epoch ? Number(cursorSequence) : 0;
    const changedRows = listRows(request.user.id)
      .filter(({ sequence }) => sequence > afterSequence)
      .sort((first, second) => first.sequence - second.sequence);
    const pageRows = changedRows.slice(0, limit);
    response.json({
      items: pageRows.map(({ session }) => session),
      nextCursor: `${epoch}.${pageRows.at(-1)?.sequence ?? afterSequence}`,
      hasMore: changedRows.length > limit,
      epoch,
    });
  });

  return router;
}

function parseSession(request) {
  const { attestation, providerId, syncState, ...fields } = parseInput(sessionSchema, request.body);
  if (fields.id !== request.params.id) {
    throw new ApiError(422, 'invalid_request', { message: 'id differs from the path.' });
  }
  return { ...omitAbsentFields(fields), amendments: [] };
}

function attestSession(session, { firstSeenAt, hasClockSkew }, receivedAt) {
  const flags = [...listFlags(session), ...(hasClockSkew ? ['clock_skew'] : [])].sort();
  const attestation = attestationSigner.signAttestation(session, {
    firstSeenAt,
    receivedAt,
    flags,
  });
  return { ...session, attestation };
}
