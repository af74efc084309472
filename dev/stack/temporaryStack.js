import { randomBytes } from 'node:crypto';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { dropDatabase, getDatabaseUrl, replaceDatabaseName } from './database';
import { startStack } from './startStack';

/**
 * The real server on a new database, an empty state directory and free loopback ports.
 * Takes and returns what startStack does; `stop()` also deletes the database and the directory.
 */
export async function startTemporaryStack(options) {
  const databaseName = `visitseal_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    process.env.TEST_DATABASE_URL ?? getDatabaseUrl(),
    databaseName,
  );
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'visitseal-'));
  const logPath = path.join(stateDirectory, 'server.log');
  const logDescriptor = openSync(logPath, 'a');
  const readLog = () => readFileSync(logPath, 'utf8');

  async function deleteState() {
    closeSync(logDescriptor);
    rmSync(stateDirectory, { recursive: true });
    await dropDatabase(databaseUrl);
  }

  const stack = await startStack({
    databaseUrl,
    stateDirectory,
    apiPort: await getPort({ host: '127.0.0.1' }),
    output: logDescriptor,
    ...options,
  }).catch(async (error) => {
    const message = `${error.message}\n${readLog()}`;
    await deleteState();
    throw new Error(message, { cause: error });
  });

  return {
    ...stack,
    readLog,
    async stop() {
      await stack.stop();
      await deleteState();
    },
  };
}
