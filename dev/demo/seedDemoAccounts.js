import { createAccount } from '../seed/createAccount';
import { createTeam } from '../seed/createTeam';

import { demoTeam } from './accounts/admin';
import { freeAccount } from './accounts/free';
import { recipientAccount } from './accounts/recipient';
import { viewerAccounts } from './accounts/viewers';
import { workerAccount } from './accounts/worker';
import { seedDemoViewer } from './seedDemoViewer';

const DEMO_ACCOUNTS = [workerAccount, freeAccount, recipientAccount, demoTeam, ...viewerAccounts];

function seedAccount(stack, account) {
  if (account.workers) return createTeam(stack, account);
  return account.shares ? seedDemoViewer(stack, account) : createAccount(stack, account);
}

/** Creates the demo accounts that the database lacks, and returns every demo email. */
export async function seedDemoAccounts(stack) {
  for (const account of DEMO_ACCOUNTS) {
    const rows = await stack.runSql('SELECT FROM users WHERE email = $1', [account.email]);
    if (rows.length === 0) await seedAccount(stack, account);
  }
  return DEMO_ACCOUNTS.map(({ email }) => email);
}
