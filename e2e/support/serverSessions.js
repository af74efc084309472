import { expect } from '@playwright/test';

export async function listServerSessions(account) {
  return (await account.api.get('/sessions')).data.items;
}

/** Waits until the server's copy of the account's only session matches, and returns it. */
export async function waitForServerSession(account, expectedFields = { status: 'finalised' }) {
  await expect.poll(() => listServerSessions(account)).toMatchObject([expectedFields]);
  return (await listServerSessions(account))[0];
}
