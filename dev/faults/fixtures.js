import { test as baseTest } from '@playwright/test';

import { createAccount } from '../seed/createAccount';
import { startTemporaryStack } from '../stack/temporaryStack';

export const test = baseTest.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const stack = await startTemporaryStack({ withCelery: false });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

/** It writes the plan with SQL, because `visitseal grant-plan` takes seconds to start. */
export async function createProAccount(stack) {
  const account = await createAccount(stack, { plan: 'free', clients: [{ name: 'Kirra Walker' }] });
  await stack.runSql("UPDATE users SET plan = 'pro', plan_ends_at = '2099-01-01' WHERE id = $1", [
    account.user.id,
  ]);
  return { ...account, user: (await account.api.get('/me')).data };
}
