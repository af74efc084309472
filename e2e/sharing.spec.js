import { addSession } from '../dev/seed/addSession';
import { addShare, revokeShare } from '../dev/seed/addShare';
import { createUniqueEmail } from '../dev/seed/createAccount';

import { exportArchive } from './support/archives';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { getSessionCards, openSharing, submitInvitation, VIEWER } from './support/sharing';
import { CLIENT, exportPdf } from './support/visits';

const OTHER_CLIENT = { name: 'Thanh Nguyen' };

/** Signs `device` in as a viewer of CLIENT, and opens that client's sessions. */
async function openSharedClient({ createAccount, signInAs, page }, sessions) {
  const owner = await createAccount({ clients: [CLIENT, OTHER_CLIENT], sessions });
  const viewer = await signInAs(VIEWER);
  const share = await addShare(owner, { viewerEmail: viewer.email });
  await getButton(page, CLIENT.name).click();
  return { owner, share };
}

/** Counts the files in every database of the simulated phone's file store. */
function countStoredFiles(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    let fileCount = 0;
    for (const { name } of await window.indexedDB.databases()) {
      if (!name.endsWith('files')) continue;
      const database = await getResult(window.indexedDB.open(name));
      fileCount += await getResult(database.transaction('files').objectStore('files').count());
    }
    return fileCount;
  });
}

test('acceptance 11: a coordinator invited to one client sees only that client, read-only', async ({
  page,
  signInAs,
  createAccount,
  openDevice,
}) => {
  const coordinator = await createAccount(VIEWER);
  await signInAs({
    clients: [CLIENT, OTHER_CLIENT],
    sessions: [{}, { clientIndex: 1, daysAgo: 2 }],
  });
  await openSharing(page, CLIENT.name);
  await submitInvitation(page, coordinator.email, 'Coordinator');
  await expect(page.getByRole('dialog').last()).toContainText(coordinator.email);
  await getButton(page, 'Yes, invite').click();
  await expect(getShownText(page, 'Pending')).toBeVisible();

  const viewerDevice = await openDevice();
  const viewerPage = viewerDevice.page;
  await viewerDevice.signIn(coordinator.email);

  await expect(getButton(viewerPage, 'Shared by')).toHaveText([new RegExp(CLIENT.name)]);
  await expect(viewerPage.getByRole('tab')).toHaveText(['Shared With Me', 'Export', 'Settings']);
  await getButton(viewerPage, CLIENT.name).click();
  await expect(getSessionCards(viewerPage)).toHaveText([new RegExp(CLIENT.name)]);
  await getSessionCards(viewerPage).click();
  await expect(getShownText(viewerPage, 'Verified')).toBeVisible();
  await expect(getButton(viewerPage, /Amend|Void|Link|Edit|Finalise/)).toHaveCount(0);
  await expect(viewerPage.getByText(OTHER_CLIENT.name)).toHaveCount(0);
  await expect(getShownText(page, 'Active')).toBeVisible();
});

test('a viewer invited after a year of sessions sees all of them', async ({
  page,
  createAccount,
  signInAs,
}) => {
  const sessions = Array.from({ length: 53 }, (_, week) => ({
    daysAgo: 365 - week * 7,
    serviceType: `Visit ${week + 1}`,
  }));
  await openSharedClient({ page, createAccount, signInAs }, sessions);
  const seenVisits = new Set();

  await expect
    .poll(
      async () => {
        const cards = getSessionCards(page);
        for (const text of await cards.allTextContents()) seenVisits.add(/Visit \d+/.exec(text)[0]);
        await cards.last().scrollIntoViewIfNeeded();
        return seenVisits.size;
      },
      { intervals: [200], timeout: 30_000 },
    )
    .toBe(sessions.length);
});

test("nothing of a client remains on a revoked viewer's phone", async ({
  page,
  device,
  createAccount,
  signInAs,
}) => {
  const sessions = [{ photos: ['meal'] }];
  const { owner, share } = await openSharedClient({ page, createAccount, signInAs }, sessions);
  await getSessionCards(page).click();
  await expect.poll(() => countStoredFiles(page)).toBe(1);
  await exportPdf(device);

  await revokeShare(owner, share);

  await expect(getShownText(page, 'No longer shared with you')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await getButton(page, 'Done').click();
  await expect(getShownText(page, 'A client is no longer shared with you')).toBeVisible();
  expect(await page.content()).not.toContain(CLIENT.name);
  expect(await device.readStoreText()).not.toContain(CLIENT.name);
});

test('a revoked viewer is refused at the next fetch without live updates', async ({
  page,
  createAccount,
  signInAs,
}) => {
  await page.routeWebSocket('**/notifications', (socket) => socket.close());
  await page.reload();
  const owner = await createAccount({ clients: [CLIENT], sessions: [{}] });
  const viewerEmail = createUniqueEmail();
  const share = await addShare(owner, { viewerEmail });
  await signInAs({ ...VIEWER, email: viewerEmail });
  await getButton(page, CLIENT.name).click();
  await getSessionCards(page).waitFor();
  await revokeShare(owner, share);

  await getSessionCards(page).click();

  await expect(getShownText(page, 'No longer shared with you')).toBeVisible();
});

test('an open list shows a new session within 2 seconds', async ({
  page,
  createAccount,
  signInAs,
}) => {
  const { owner } = await openSharedClient({ page, createAccount, signInAs }, []);
  await getShownText(page, 'No sessions here yet').waitFor();

  await addSession(owner, {});

  await expect(getSessionCards(page)).toBeVisible({ timeout: 2000 });
});

test("a viewer's PDF holds only the shared client", async ({
  page,
  device,
  createAccount,
  signInAs,
}) => {
  const sessions = [{ photos: ['meal'] }, { clientIndex: 1, daysAgo: 2 }];
  await openSharedClient({ page, createAccount, signInAs }, sessions);
  await getButton(page, 'Export these sessions').click();

  const { text } = await exportPdf(device);

  expect(text).toContain(CLIENT.name);
  expect(text).not.toContain(OTHER_CLIENT.name);
});

test('a viewer downloads an archive', async ({ page, device, createAccount, signInAs }) => {
  await openSharedClient({ page, createAccount, signInAs }, [{ photos: ['meal'] }]);
  await getButton(page, 'Export these sessions').click();

  const { bytes } = await exportArchive(device);

  expect(bytes.includes('manifest.json')).toBe(true);
});
