import { createAccount } from '../seed/createAccount';

import { freeAccount } from './accounts/free';
import { recipientAccount } from './accounts/recipient';
import { workerAccount } from './accounts/worker';

const DEMO_ACCOUNTS = [workerAccount, freeAccount, recipientAccount];

/** Creates the demo accounts that the database lacks, and returns every demo email. */
export async function seedDemoAccounts(stack) {
  for (const account of DEMO_ACCOUNTS) {
    const rows = await stack.runSql('SELECT FROM users WHERE email = $1', [account.email]);
    if (rows.length === 0) await createAccount(stack, account);
  }
  return DEMO_ACCOUNTS.map(({ email }) => email);
}
