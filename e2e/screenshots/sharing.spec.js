import { addSession } from '../../dev/seed/addSession';
import { addShare, revokeShare } from '../../dev/seed/addShare';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, getShownText, openTab } from '../support/locators';
import { openSharing, submitInvitation, VIEWER } from '../support/sharing';

const MARGARET = { name: 'Margaret O’Connell' };
const LONG_NAME = 'Alexandria Konstantinopoulos-Featherstonehaugh van der Merwe';
const LONG_EMAIL = 'alexandria.konstantinopoulos@westernsydneycoordination.example.com';

test('sharing a client', async ({ page, device, signInAs, createAccount, captureScreen }) => {
  const owner = await signInAs({ clients: [MARGARET] });
  await openSharing(page, MARGARET.name);
  await expect(getShownText(page, 'Not shared with anyone')).toBeVisible();
  await captureScreen('owner-empty');

  await submitInvitation(page, LONG_EMAIL, 'Coordinator');
  await captureScreen('owner-consent');
  await getButton(page, /^Cancel$/).click();
  await captureScreen('owner-invite');

  await revokeShare(owner, await addShare(owner, { viewerEmail: 'declan@example.com' }));
  await addShare(owner, { viewerEmail: 'siobhan@example.com' });
  await createAccount({ ...VIEWER, email: 'siobhan@example.com' });
  await getButton(page, 'Send invitation').click();
  await getButton(page, 'Yes, invite').click();
  await expect(getShownText(page, 'Pending')).toBeVisible();
  await expect(page.getByText(`Invited ${LONG_EMAIL}`)).toBeHidden({ timeout: 10_000 });
  await captureScreen('owner-list');

  await getButton(page, 'Revoke access').click();
  await captureScreen('owner-revoke');

  await device.updateSettings({ network: 'offline' });
  await getButton(page, 'Yes, revoke').click();
  await captureScreen('owner-offline');
});

test('sharing on the Free plan', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [MARGARET] });
  await openSharing(page, MARGARET.name);
  await expect(getShownText(page, 'Not shared with anyone')).toBeVisible();
  await captureScreen('owner-locked');

  await getButton(page, 'Back').click();
  await captureScreen('owner-client-page');

  await captureLoadStates({ page, captureScreen }, 'owner', {
    url: '**/clients/*/shares',
    open: () => openSharing(page, MARGARET.name),
  });
});

test('shared with me', async ({ page, device, signInAs, createAccount, captureScreen }) => {
  const owner = await createAccount({
    clients: [MARGARET, { name: LONG_NAME, fundingType: 'private' }],
    sessions: [
      { daysAgo: 4, location: 'denied' },
      { daysAgo: 2, isSigned: true, photos: ['meal', 'lounge'] },
    ],
  });
  const { email: viewerEmail } = await signInAs(VIEWER);
  await expect(getShownText(page, 'Nothing is shared with you')).toBeVisible();
  await captureScreen('viewer-empty');

  await openTab(page, 'Export');
  await expect(getShownText(page, 'Nothing to export yet')).toBeVisible();
  await captureScreen('viewer-export-empty');
  await openTab(page, 'Shared With Me');

  const share = await addShare(owner, { viewerEmail, role: 'coordinator' });
  await addShare(owner, { viewerEmail, client: owner.clients[1] });
  await expect(getButton(page, LONG_NAME)).toBeVisible();
  await captureScreen('viewer-clients');

  await page.getByRole('tab', { name: 'Export' }).click();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await captureScreen('viewer-export');

  await page.getByRole('tab', { name: 'Shared With Me' }).click();
  await getButton(page, MARGARET.name).click();
  await addSession(owner, { status: 'active', startAt: new Date().toISOString() });
  await expect(getButton(page, 'In progress')).toBeVisible();
  await captureScreen('viewer-sessions');

  await page.getByRole('searchbox').fill('swimming');
  await expect(getShownText(page, 'No sessions found')).toBeVisible();
  await captureScreen('viewer-sessions-no-results');

  await getButton(page, 'Show all sessions').click();
  await getButton(page, 'In progress').click();
  await expect(page.getByText('is still recording')).toBeVisible();
  await captureScreen('viewer-active-session');

  await getButton(page, 'Back').click();
  await getButton(page, /Strong.*Finalised/).click();
  await expect(getShownText(page, 'Verified')).toBeVisible();
  await captureScreen('viewer-detail');

  await revokeShare(owner, share);
  await expect(getShownText(page, 'No longer shared with you')).toBeVisible();
  await captureScreen('viewer-revoked');

  await getButton(page, 'Done').click();
  await device.updateSettings({ network: 'offline' });
  await captureScreen('viewer-share-ended-offline');
});

test('shared with an account that records', async ({
  page,
  signInAs,
  createAccount,
  captureScreen,
}) => {
  const owner = await createAccount({ clients: [MARGARET] });
  const { email } = await signInAs({ name: 'Liam Carter', clients: [{ name: 'Joan Fitzgerald' }] });
  await addShare(owner, { viewerEmail: email });
  await expect(getButton(page, 'Shared With Me')).toBeVisible();
  await captureScreen('recorder-home');
});

test('viewer loading and errors', async ({ page, signInAs, createAccount, captureScreen }) => {
  const owner = await createAccount({ clients: [MARGARET], sessions: [{ daysAgo: 1 }] });
  const { email: viewerEmail } = await signInAs(VIEWER);
  await addShare(owner, { viewerEmail });
  const openSessions = () => getButton(page, MARGARET.name).click();

  await captureLoadStates({ page, captureScreen }, 'viewer-clients', { url: '**/shared-clients' });
  await captureLoadStates({ page, captureScreen }, 'viewer-sessions', {
    url: '**/sessions/search',
    open: openSessions,
  });
  await captureLoadStates({ page, captureScreen }, 'viewer-detail', {
    url: `**/sessions/${owner.sessions[0].id}`,
    async open() {
      await openSessions();
      await getButton(page, /Finalised/).click();
    },
  });
});

test('a coordinator', async ({ page, signInAs, createAccount, captureScreen }) => {
  const names = [
    'Aroha Ngata',
    'Dimitri Pappas',
    'Joan Fitzgerald',
    'Kirra Walker',
    'Thanh Nguyễn',
  ];
  const enteredLater = { reason: 'Phone battery was flat', recordedAt: new Date().toISOString() };
  const owner = await createAccount({
    clients: names.map((name) => ({ name })),
    sessions: [{ daysAgo: 2, location: null, enteredLater }],
  });
  const viewer = await signInAs(VIEWER);
  for (const client of owner.clients) {
    await addShare(owner, { viewerEmail: viewer.email, role: 'coordinator', client });
  }
  await expect(getButton(page, names.at(-1))).toBeVisible();
  await captureScreen('viewer-many-clients');

  await getButton(page, names[1]).click();
  await expect(getShownText(page, 'No sessions here yet')).toBeVisible();
  await captureScreen('viewer-sessions-empty');

  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('Wilson');
  await captureScreen('viewer-clients-no-results');

  await viewer.api.post('/auth/sign-out-others');
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen('viewer-signed-out');
});

test('a discarded session', async ({ page, signInAs, createAccount, captureScreen }) => {
  const owner = await createAccount({ clients: [MARGARET], sessions: [{ status: 'ended' }] });
  const { email: viewerEmail } = await signInAs(VIEWER);
  await addShare(owner, { viewerEmail });
  await getButton(page, MARGARET.name).click();
  await getButton(page, /Personal care/).click();
  await expect(getShownText(page, 'Not finalised yet')).toBeVisible();
  await captureScreen('viewer-ended-session');

  const [session] = owner.sessions;
  await owner.api.put(`/sessions/${session.id}`, { ...session, status: 'discarded', revision: 2 });
  await expect(getShownText(page, 'This session was discarded')).toBeVisible();
  await captureScreen('viewer-discarded-session');
});
