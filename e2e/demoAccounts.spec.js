import { seedDemoAccounts } from '../dev/demo/seedDemoAccounts';
import { signInThroughApi } from '../dev/seed/apiClient';

import { expect, test } from './support/fixtures';
import { listServerSessions } from './support/visits';

test('seeding the demo accounts again adds no session', async ({ stack }) => {
  await seedDemoAccounts(stack);

  await seedDemoAccounts(stack);

  const freeAccount = await signInThroughApi(stack, 'free@example.com');
  expect(await listServerSessions(freeAccount)).toHaveLength(7);
});
