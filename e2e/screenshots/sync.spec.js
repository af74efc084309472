import { expect, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/interception';
import { getButton, getShownText, openTab } from '../support/locators';
import { startSession } from '../support/visits';

const CLIENTS = [{ name: 'Margaret O’Connell' }];
const UPLOAD_URL = '**/sessions/*';

test('queue', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: CLIENTS });
  await getButton(page, 'All synced').click();
  await expect(page.getByText('Last synced')).toBeVisible();
  await captureScreen('synced');

  await getButton(page, 'Back').click();
  await device.updateSettings({ network: 'offline' });
  await startSession(page);
  await expect(page.getByText('Location recorded')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, '1 to sync').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen('offline');

  await failRequests(page, UPLOAD_URL);
  await device.updateSettings({ network: 'online' });
  await expect(page.getByText('having trouble')).toBeVisible();
  await captureScreen('delayed');

  await failRequests(page, UPLOAD_URL, { status: 409, code: 'active_session_exists' });
  await getButton(page, 'Sync now').click();
  await expect(getShownText(page, '1 record could not sync')).toBeVisible();
  await captureScreen('failed');

  await failRequests(page, UPLOAD_URL, { status: 401, code: 'invalid_token' });
  await getButton(page, 'Retry all').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen('sign-in-needed');
});

test('upload in progress', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: CLIENTS });
  await holdRequests(page, UPLOAD_URL);
  await startSession(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Syncing').click();
  await expect(page.getByText('Sending')).toBeVisible();
  await captureScreen('syncing');
});

test('restore paused before the clients arrive', async ({ page, signInAs, captureScreen }) => {
  await failRequests(page, '**/clients');
  await signInAs({ plan: 'free', clients: CLIENTS, sessions: [{ daysAgo: 2 }, { daysAgo: 1 }] });
  await expect(page.getByText('Restoring is paused')).toBeVisible();
  await captureScreen('restore-paused');
});

test('restore', async ({ page, signInAs, captureScreen }) => {
  // The first page holds two sessions, and the second never arrives.
  await page.route(/\/sessions(\?|$)/, async (route) => {
    const url = new URL(route.request().url());
    if (url.searchParams.has('since')) return;
    url.searchParams.set('limit', '2');
    await route.continue({ url: url.href });
  });
  const sessions = [5, 4, 3, 2, 1].map((daysAgo) => ({ daysAgo }));
  await signInAs({ plan: 'free', clients: CLIENTS, sessions });
  await expect(page.getByText('2 of 5 on this phone')).toBeVisible();
  await captureScreen('restore-home');

  await openTab(page, 'History');
  await captureScreen('restore-history');

  await openTab(page, 'Settings');
  await getButton(page, /^Sync status/).click();
  await captureScreen('restore');
});

test('damaged session', async ({ page, stack, signInAs, captureScreen }) => {
  const { user } = await signInAs({ plan: 'free', clients: CLIENTS, sessions: [{ daysAgo: 1 }] });
  await stack.runSql(
    `UPDATE sessions SET details = details || '{"photos": 1}', change_number = change_number + 100
     WHERE worker_id = $1`,
    [user.id],
  );
  await page.reload();
  await page.getByRole('button', { name: '1 damaged' }).click();
  await expect(page.getByText('1 session is damaged on the server')).toBeVisible();
  await captureScreen('damaged');
});
