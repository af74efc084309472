import { randomBytes } from 'node:crypto';

import { expect } from '@playwright/test';
import pg from 'pg';

import { waitUntil } from '../stack/waitUntil';

import { finaliseSession } from './actions';
import { expectNothingLost } from './assertions';
import { createDevice } from './device';
import { createProAccount, test } from './fixtures';
import { createLedger } from './ledger';

const WAITING_CONNECTIONS_SQL = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
const TERMINATE_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

async function recordVisit(device, { account, ledger }) {
  const { recorder } = device.app;
  const details = { clientId: account.clients[0].id, serviceType: 'Personal care' };
  const session = await recorder.startSession(details);
  const uri = device.createTemporaryFile([0xff, 0xd8, 0xff, ...randomBytes(100_000)]);
  await recorder.addPhoto(session.id, { uri });
  await finaliseSession(session, { recorder, ledger });
}

/** Returns the connection that holds the lock. An upload then waits inside its transaction. */
async function lockTable(stack, tableName) {
  const connection = new pg.Client(stack.databaseUrl);
  await connection.connect();
  await connection.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);
  return connection;
}

async function killAndRestartApi(stack) {
  const [, processId] = [...stack.readLog().matchAll(/Started server process \[(\d+)\]/g)].at(-1);
  process.kill(Number(processId), 'SIGKILL');
  await stack.stopApi();
  await stack.startApi();
}

const OUTAGES = [
  { name: 'the API is killed', cause: killAndRestartApi, errorCode: 'network_unavailable' },
  {
    name: 'the database connections are terminated',
    cause: (stack, connection) => connection.query(TERMINATE_CONNECTIONS_SQL),
    errorCode: 'service_unavailable',
  },
];

// A session's upload writes `file_references` last, after its row and attestation.
const LOCKED_TABLES = { file: 'files', session: 'file_references' };

for (const outage of OUTAGES) {
  for (const [uploadType, tableName] of Object.entries(LOCKED_TABLES)) {
    test(`sync recovers after ${outage.name} during a ${uploadType} upload`, async ({ stack }) => {
      const account = await createProAccount(stack);
      const device = await createDevice(stack, account);
      const scenario = { account, devices: [device], ledger: createLedger() };
      const { syncEngine } = device.app;
      await recordVisit(device, scenario);
      await syncEngine.syncNow();
      await recordVisit(device, scenario);
      const connection = await lockTable(stack, tableName);
      const errorCode = syncEngine.start().then(() => syncEngine.getStatus().errorCode);
      await waitUntil(
        `an upload waits for ${tableName}`,
        async () => (await stack.runSql(WAITING_CONNECTIONS_SQL)).length > 0,
      );

      // The retry waits for the outage to end, or a slow restart would reach the longer backoffs.
      device.network.setNextFaults(['delayRequest']);
      await outage.cause(stack, connection);
      await connection.end();
      device.network.setNextFaults([]);
      device.network.resumeRequests();

      expect(await errorCode).toBe(outage.errorCode);
      await waitUntil('the retry succeeds', () => !syncEngine.getStatus().errorCode);
      syncEngine.stop();
      await expectNothingLost(scenario);
    });
  }
}
