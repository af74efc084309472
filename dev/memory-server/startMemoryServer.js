import { once } from 'node:events';

import express from 'express';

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
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
