import { expect, test } from './support/fixtures';
import { getButton, getShownText, openTab } from './support/locators';
import { listServerSessions, waitForServerSession } from './support/serverSessions';
import { CLIENT, NOTES, recordVisit } from './support/visits';

import { MINUTE_MS } from '@/domain/time';

async function openSignOutDialog(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Sign out$/).click();
}

async function signOut(page) {
  await openSignOutDialog(page);
  await getButton(page, 'Yes, sign out').click();
}

async function signOutAndReconnect(device) {
  await signOut(device.page);
  await getButton(device.page, 'Send code').waitFor();
  await device.updateSettings({ network: 'online' });
}

let account;

// Leaves the app on Home, with one finalised session that only the phone holds.
test.beforeEach(async ({ page, device, signInAs }) => {
  account = await signInAs({ plan: 'free', clients: [CLIENT] });
  await getButton(page, 'Start Session').waitFor();
  await device.updateSettings({ network: 'offline' });
  await recordVisit(page);
  await getButton(page, 'Back').click();
});

test('acceptance 7: a session finalised offline shows "Not synced" until the phone reconnects', async ({
  page,
  device,
}) => {
  await expect(getShownText(page, 'Not synced')).toBeVisible();
  expect(await listServerSessions(account)).toEqual([]);

  await device.updateSettings({ network: 'online' });

  await expect(getShownText(page, 'Not synced')).toBeHidden({ timeout: MINUTE_MS });
  expect(await listServerSessions(account)).toMatchObject([{ status: 'finalised', notes: NOTES }]);
});

test('an unsynced session survives a restart without signal', async ({ page, device }) => {
  await page.reload();
  await getShownText(page, 'Not synced').waitFor();

  await device.updateSettings({ network: 'online' });

  await waitForServerSession(account, { status: 'finalised', notes: NOTES });
});

test('signing out with unsynced work warns first', async ({ page }) => {
  await openSignOutDialog(page);

  await expect(page.getByRole('dialog', { name: 'Sign out with unsynced work?' })).toBeVisible();
});

test('the next person to sign in sees and uploads none of the unsynced work', async ({
  page,
  device,
  signInAs,
}) => {
  await signOutAndReconnect(device);

  const otherAccount = await signInAs({ plan: 'free', name: 'Liam Carter' });

  await expect(page.getByText('All synced')).toBeVisible();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect(page.getByText(CLIENT.name)).toHaveCount(0);
  expect(await listServerSessions(otherAccount)).toEqual([]);
});

test('unsynced work syncs when its account signs in again after someone else', async ({
  page,
  device,
  signInAs,
}) => {
  await signOutAndReconnect(device);
  await signInAs({ plan: 'free', name: 'Liam Carter' });
  await signOut(page);

  await device.signIn(account.email);

  await waitForServerSession(account, { status: 'finalised', notes: NOTES });
});
