import { randomInt, randomUUID } from 'node:crypto';

import { Router } from 'express';
import { object, string } from 'yup';

import { ApiError, parseInput } from './apiError';

import { normaliseEmail, normaliseSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/credentials';
import { MINUTE_MS } from '@/domain/time';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

const emailSchema = string()
  .required()
  .transform((email) => email && normaliseEmail(email))
  .email();
const codeRequestSchema = object({ email: emailSchema });
const verificationSchema = object({
  email: emailSchema,
  code: string()
    .defined()
    .transform((code) => code && normaliseSignInCode(code)),
});

/** The sign-in routes. Every request that passes this router has `request.user`. */
export function createAuthRouter(onCode) {
  const pendingCodeByEmail = new Map();
  const userByEmail = new Map();
  const userByAuthorization = new Map();
  const router = Router();

  router.post('/auth/request-code', (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    pendingCodeByEmail.set(email, {
      code,
      expiresAtMs: Date.now() + CODE_LIFETIME_MS,
      attemptCount: 0,
    });
    onCode({ email, code });
    response.sendStatus(204);
  });

  router.post('/auth/verify', (request, response) => {
    const { email, code } = parseInput(verificationSchema, request.body);
    if (!attemptCode(pendingCodeByEmail.get(email), code)) throw new ApiError(401, 'invalid_code');
    pendingCodeByEmail.delete(email);

    const user = userByEmail.get(email) ?? createUser(email);
    const token = randomUUID();
    userByEmail.set(email, user);
    userByAuthorization.set(`Bearer ${token}`, user);
    response.json({ token, user });
  });

  router.use((request, response, next) => {
    request.user = userByAuthorization.get(request.get('Authorization'));
    if (!request.user) throw new ApiError(401, 'invalid_token');
    next();
  });

  return router;
}

function attemptCode(pending, code) {
  if (!pending || pending.expiresAtMs <= Date.now()) return false;
  pending.attemptCount += 1;
  return pending.attemptCount <= MAX_ATTEMPTS_PER_CODE && pending.code === code;
}

function createUser(email) {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), email, plan: 'free', sessionCount: 0, createdAt };
}
