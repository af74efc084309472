import { setTimeout as delay } from 'node:timers/promises';

import { Router } from 'express';
import { number, object } from 'yup';

import { ApiError, parseInput } from './apiError';

const RETRY_AFTER_SECONDS = 30;

const faultSchema = object({
  delayMs: number().integer().min(0).default(0),
  status: number().integer().min(400).max(599),
}).noUnknown();

/**
 * `PUT /fault {delayMs, status}` applies to every later request: `delayMs` delays it, a 5xx
 * `status` fails it and a 4xx `status` refuses it. `PUT /fault {}` ends the fault.
 */
export function createFaultRouter() {
  let fault = faultSchema.getDefault();
  const router = Router();

  router.put('/fault', (request, response) => {
    fault = parseInput(faultSchema, request.body);
    response.json(fault);
  });

  router.use(async (request, response, next) => {
    const { delayMs, status } = fault;
    await delay(delayMs);
    if (status === 429) {
      throw new ApiError(429, 'rate_limited', { headers: { 'Retry-After': RETRY_AFTER_SECONDS } });
    }
    if (status) throw new ApiError(status, 'injected_fault');
    next();
  });

  return router;
}
