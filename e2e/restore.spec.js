import { execFile } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabaseIfMissing, dropDatabase } from '../dev/stack/database';

import { addPhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import {
  CLIENT,
  endSession,
  finaliseSession,
  listServerSessions,
  startSession,
} from './support/visits';

const execFileAsync = promisify(execFile);

function getFilesDirectory(stack) {
  return path.join(stack.settings.STORAGE_DIRECTORY, 'files');
}

// These two follow docs/deployment.md.
async function createBackup(stack, { dumpPath, filesDirectory }) {
  await execFileAsync('pg_dump', ['--format', 'custom', '--file', dumpPath, stack.databaseUrl]);
  await cp(getFilesDirectory(stack), filesDirectory, { recursive: true });
}

async function restoreBackup(stack, { dumpPath, filesDirectory }) {
  await Promise.all([stack.stopApi(), stack.stopCelery()]);
  await rm(getFilesDirectory(stack), { recursive: true });
  await dropDatabase(stack.databaseUrl);
  await createDatabaseIfMissing(stack.databaseUrl);

  const options = ['--no-owner', '--single-transaction', '--dbname', stack.databaseUrl];
  await execFileAsync('pg_restore', [...options, dumpPath]);
  await cp(filesDirectory, getFilesDirectory(stack), { recursive: true });
  await stack.runCli('rotate-sync-epoch');
  stack.startCelery();
  await stack.startApi();
}

test("after yesterday's backup is restored, a phone puts today's session back", async ({
  page,
  device,
  stack,
  signInAs,
}, testInfo) => {
  test.slow();
  const account = await signInAs({ clients: [CLIENT], sessions: [{ daysAgo: 2 }] });
  const backup = {
    dumpPath: testInfo.outputPath('database.dump'),
    filesDirectory: testInfo.outputPath('files'),
  };
  await createBackup(stack, backup);
  await startSession(page);
  await addPhotos(page, 1);
  await endSession(page);
  await finaliseSession(page);
  await expect
    .poll(() => listServerSessions(account))
    .toMatchObject([{ status: 'finalised' }, { status: 'finalised' }]);
  const [, { id, contentHash }] = await listServerSessions(account);
  const fetchPage = async () => (await fetch(`${stack.apiUrl}/verify/${id}/${contentHash}`)).text();

  await device.updateSettings({ network: 'offline' });
  await restoreBackup(stack, backup);
  expect(await fetchPage()).toContain('<h1>No record found</h1>');
  await device.updateSettings({ network: 'online' });

  await expect.poll(fetchPage, { timeout: 60_000 }).toContain('<h1>Verified</h1>');
});
