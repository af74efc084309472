import express from 'express';

import { listenOnLoopback } from '../stack/listenOnLoopback';

import { renderError } from './apiError';
import { createAuthRouter } from './auth';
import { createFaultRouter } from './faults';
import { createFileRouter } from './files';
import { createSessionRouter } from './sessions';

/**
 * Serves sign-in, session upload and pull, and file upload on loopback, from memory. It has no
 * clients, plans or rate limits; dev/contract holds what it shares with the real server.
 *
 * @param {{port?: number, onCode: (message: {email: string, code: string}) => void}} options
 */
export async function startMemoryServer({ port = 0, onCode }) {
  const fileKeys = new Set();
  const app = express().use(
    express.json({ limit: '1mb' }),
    createFaultRouter(),
    createAuthRouter(onCode),
    createSessionRouter(fileKeys),
    createFileRouter(fileKeys),
    renderError,
  );
  const { url, stop } = await listenOnLoopback(app, port);
  return { apiUrl: url, stop };
}
