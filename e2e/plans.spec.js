import { addSession } from '../dev/seed/addSession';

import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { listServerSessions } from './support/serverSessions';
import { CLIENT, recordVisit, startSession } from './support/visits';

const LIMIT_HEADING = "You've used your 10 free sessions";

function buildFreeAccount(sessionCount) {
  const sessions = Array.from({ length: sessionCount }, (_, index) => ({ daysAgo: index + 2 }));
  return { plan: 'free', clients: [CLIENT], sessions };
}

async function countStoredSessions(device) {
  const storedKeys = await device.callStore('getAllKeys');
  return storedKeys.filter((key) => key.includes('/session/')).length;
}

function waitForRestore(device, account) {
  return expect.poll(() => countStoredSessions(device)).toBe(account.sessions.length);
}

async function openUpgradeScreen(page) {
  await getShownText(page, '10 of 10').waitFor();
  await getButton(page, 'Start Session').click();
}

test('acceptance 2: the 11th start on Free opens the upgrade screen and creates no session', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs(buildFreeAccount(10));
  await waitForRestore(device, account);

  await openUpgradeScreen(page);

  await expect(page.getByRole('heading', { name: LIMIT_HEADING })).toBeVisible();
  expect(await countStoredSessions(device)).toBe(10);
  expect(await listServerSessions(account)).toHaveLength(10);
});

test('the API refuses the 11th session on Free', async ({ createAccount }) => {
  const account = await createAccount(buildFreeAccount(10));

  await expect(addSession(account, { daysAgo: 1 })).rejects.toThrow(/402.*plan_limit/);

  expect(await listServerSessions(account)).toHaveLength(10);
});

test('buying Pro lets the 11th session start', async ({ page, signInAs }) => {
  const account = await signInAs(buildFreeAccount(10));
  await openUpgradeScreen(page);

  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, 'Continue').click();
  await startSession(page);

  await expect.poll(() => listServerSessions(account)).toHaveLength(11);
});

test('upgrading syncs the session that the server refused', async ({ page, device, signInAs }) => {
  const account = await signInAs(buildFreeAccount(9));
  await waitForRestore(device, account);
  await device.updateSettings({ network: 'offline' });
  await recordVisit(page);
  await addSession(account, { daysAgo: 1 });
  await device.updateSettings({ network: 'online' });
  await expect(page.getByText(/will sync when you upgrade/)).toBeVisible();

  await getButton(page, 'See plans').click();
  await getButton(page, 'Upgrade to Pro').click();

  await expect.poll(() => listServerSessions(account)).toHaveLength(11);
});

test('a purchase made while the server is unreachable survives a restart', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs(buildFreeAccount(10));
  await openUpgradeScreen(page);
  await device.updateSettings({ network: 'offline' });
  await getButton(page, 'Upgrade to Pro').click();
  await getShownText(page, 'Your purchase is saved').waitFor();

  await page.reload();
  await getShownText(page, '10 of 10').waitFor();
  await device.updateSettings({ network: 'online' });

  await expect(getShownText(page, 'Unlimited')).toBeVisible();
  expect((await account.api.get('/me')).data).toMatchObject({ plan: 'pro', planWillRenew: true });
});
