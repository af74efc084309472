import { execFile } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabaseIfMissing, dropDatabase } from '../dev/stack/database';

import { addPhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { listServerSessions, waitForServerSession } from './support/serverSessions';
import { CLIENT, endSession, finaliseSession, recordVisit, startSession } from './support/visits';

const execFileAsync = promisify(execFile);

function getFilesDirectory(stack) {
  return path.join(stack.settings.STORAGE_DIRECTORY, 'files');
}

// createBackup and restoreBackup follow the procedure in docs/deployment.md.
async function createBackup(stack, testInfo) {
  const dumpPath = testInfo.outputPath('database.dump');
  const filesDirectory = testInfo.outputPath('files');
  await execFileAsync('pg_dump', ['--format', 'custom', '--file', dumpPath, stack.databaseUrl]);
  await cp(getFilesDirectory(stack), filesDirectory, { recursive: true });
  return { dumpPath, filesDirectory };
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

async function fetchVerificationHeading(stack, { id, contentHash }) {
  const response = await fetch(`${stack.apiUrl}/verify/${id}/${contentHash}`);
  return /<h1>(.*)<\/h1>/.exec(await response.text())[1];
}

test("after yesterday's backup is restored, a phone puts today's session back", async ({
  page,
  device,
  stack,
  signInAs,
}, testInfo) => {
  test.slow();
  const account = await signInAs({ clients: [CLIENT], sessions: [{ daysAgo: 2 }] });
  const backup = await createBackup(stack, testInfo);
  await startSession(page);
  await addPhotos(page, 1);
  await endSession(page);
  await finaliseSession(page);
  await expect
    .poll(() => listServerSessions(account))
    .toMatchObject([{ status: 'finalised' }, { status: 'finalised' }]);
  const [, session] = await listServerSessions(account);

  await device.updateSettings({ network: 'offline' });
  await restoreBackup(stack, backup);
  expect(await fetchVerificationHeading(stack, session)).toBe('No record found');
  await device.updateSettings({ network: 'online' });

  await expect
    .poll(() => fetchVerificationHeading(stack, session), { timeout: 60_000 })
    .toBe('Verified');
});

test('an account created after the backup gets its session back by signing in again', async ({
  page,
  device,
  stack,
  signInAs,
}, testInfo) => {
  test.slow();
  const backup = await createBackup(stack, testInfo);
  const account = await signInAs({ clients: [CLIENT] });
  await recordVisit(page);
  const session = await waitForServerSession(account);

  await restoreBackup(stack, backup);
  await page.reload();
  await getButton(page, /^Sign in$/).click();
  await device.signIn(account.email);

  await expect
    .poll(() => fetchVerificationHeading(stack, session), { timeout: 60_000 })
    .toBe('Verified');
});
