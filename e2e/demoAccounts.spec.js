import { seedDemoAccounts } from '../dev/demo/seedDemoAccounts';
import { signInThroughApi } from '../dev/seed/apiClient';

import { expect, test } from './support/fixtures';
import { listServerIncidents } from './support/incidents';
import { listServerSessions } from './support/serverSessions';

test('seeding the demo accounts again adds no session', async ({ stack }) => {
  await seedDemoAccounts(stack);

  await seedDemoAccounts(stack);

  const freeAccount = await signInThroughApi(stack, 'free@example.com');
  expect(await listServerSessions(freeAccount)).toHaveLength(7);
});

test('the demo worker has an incident', async ({ stack }) => {
  await seedDemoAccounts(stack);

  const account = await signInThroughApi(stack, 'worker@example.com');

  expect(await listServerIncidents(account)).toHaveLength(1);
});

test("the demo coordinator views two owners' clients", async ({ stack }) => {
  await seedDemoAccounts(stack);

  const { api } = await signInThroughApi(stack, 'coordinator@example.com');

  const { items } = (await api.get('/shared-clients')).data;
  expect(new Set(items.map(({ sharedByName }) => sharedByName)).size).toBe(2);
});
