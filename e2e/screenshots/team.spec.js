import { demoTeam } from '../../dev/demo/accounts/admin';
import { createUniqueEmail, grantPlan } from '../../dev/seed/createAccount';
import { addTeamSession, createTeam, inviteWorker } from '../../dev/seed/createTeam';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, getShownText, openTab } from '../support/locators';
import { openDashboard, openTeam, submitInvitation } from '../support/teams';
import { CLIENT } from '../support/visits';

const LONG_NAME = 'Alexandria Konstantinopoulos-Featherstonehaugh van der Merwe';
const LONG_PROVIDER = { name: 'Inner West Community Disability and Aged Care Supports Pty Ltd' };
const VOID = { field: 'void', newValue: 'true', reason: 'Recorded for the wrong person' };

test('dashboard', async ({ page, device, stack, captureScreen }) => {
  const { admin, workers } = await createTeam(stack, {
    ...demoTeam,
    email: undefined,
    workers: demoTeam.workers.map(({ email, ...worker }) => worker),
  });
  await addTeamSession(admin, workers[2], { status: 'active', startAt: new Date().toISOString() });
  await device.signIn(admin.email);
  await openDashboard(page);
  await expect(getShownText(page, 'Session in progress')).toBeVisible();
  await captureScreen('dashboard');

  await getButton(page, 'Previous week').click();
  await expect(getShownText(page, 'Sessions last week')).toBeVisible();
  await captureScreen('dashboard-last-week');

  await getButton(page, /^Liam Carter, /).click();
  await expect(getButton(page, 'Remove from team')).toBeVisible();
  await captureScreen('worker');

  await getButton(page, /^No location/).click();
  await expect(getButton(page, /Samir.*Finalised/s).first()).toBeVisible();
  await captureScreen('compliance-sessions');
});

test('team', async ({ page, device, stack, captureScreen }) => {
  const { admin, workers } = await createTeam(stack, {
    provider: LONG_PROVIDER,
    workers: [LONG_NAME, 'Mei Chen', 'Liam Carter', 'Sione Tuala'].map((name) => ({ name })),
  });
  await workers[3].api.post('/provider/leave');
  await inviteWorker(admin, 'alexandria.konstantinopoulos@example.com');
  await inviteWorker(admin, createUniqueEmail());
  await device.signIn(admin.email);
  await openDashboard(page);
  await expect(getButton(page, /^Mei Chen/)).toBeVisible();
  await captureScreen('dashboard-without-sessions');

  await openTeam(page);
  await captureScreen('team');

  await getButton(page, /^Alexandria/).click();
  await expect(getShownText(page, 'No sessions in this week')).toBeVisible();
  await captureScreen('worker-without-sessions');
  await getButton(page, 'Remove from team').click();
  await captureScreen('remove-worker');
  await getButton(page, 'Keep in team').click();

  await getButton(page, 'Back').click();
  await getButton(page, LONG_PROVIDER.name).click();
  await captureScreen('provider-details');

  await getButton(page, 'Back').click();
  await submitInvitation(page, 'sixth@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('invite-limit');
});

test('no delivered visits', async ({ page, device, stack, captureScreen }) => {
  const sessions = [{ daysAgo: 0, startTime: '00:00', durationMin: 1, amendments: [VOID] }];
  const { admin } = await createTeam(stack, {
    clients: [CLIENT],
    workers: [{ name: 'Mei Chen', sessions }],
  });
  await device.signIn(admin.email);
  await openDashboard(page);
  await expect(getShownText(page, 'No delivered visits')).toBeVisible();
  await captureScreen('dashboard-undelivered');

  await getButton(page, /^Mei Chen/).click();
  await expect(page.getByText('Only no-shows')).toBeVisible();
  await captureScreen('worker-undelivered');

  await device.updateSettings({ network: 'offline' });
  await captureScreen('worker-offline');
});

test('a plan and a sign-in that end', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeam(stack, { workers: [{ name: 'Mei Chen' }] });
  await grantPlan(stack, admin.email, 'free');
  await device.signIn(admin.email);
  await openDashboard(page);
  await expect(getButton(page, /^Mei Chen/)).toBeVisible();
  await captureScreen('dashboard-lapsed');

  await openTeam(page);
  await captureScreen('team-lapsed');

  await getButton(page, 'Back').click();
  await admin.api.post('/auth/sign-out-others');
  await expect(getButton(page, /^Sign in$/)).toBeVisible();
  await captureScreen('dashboard-signed-out');
});

test('access that ends', async ({ page, stack, signInAs, captureScreen }) => {
  const { admin } = await createTeam(stack);
  const worker = await signInAs({ plan: 'free' });
  const invitation = await inviteWorker(admin, worker.email);
  await openTab(page, 'Settings');
  await getButton(page, 'Review invitation').click();
  await admin.api.delete(`/provider/invitations/${invitation.id}`);
  await expect(getShownText(page, 'This invitation is no longer open')).toBeVisible();
  await captureScreen('invitation-closed');

  await getButton(page, 'Done').click();
  await inviteWorker(admin, worker.email);
  await getButton(page, 'Review invitation').click();
  await getButton(page, 'Join team').click();
  await getButton(page, /^Banksia Supports/).click();
  await getButton(page, 'Leave team').click();
  await expect(page.getByText('You joined')).toBeHidden();
  await captureScreen('leave');

  await getButton(page, 'Stay').click();
  await admin.api.delete(`/provider/workers/${worker.user.id}`);
  await expect(getShownText(page, 'You are no longer in a team')).toBeVisible();
  await captureScreen('membership-ended');
});

test('second invitation', async ({ page, device, stack, captureScreen }) => {
  const { workers } = await createTeam(stack, { workers: [{ name: 'Mei Chen' }] });
  const { admin } = await createTeam(stack, { provider: LONG_PROVIDER });
  await inviteWorker(admin, workers[0].email);
  await device.signIn(workers[0].email);
  await getButton(page, 'Review invitation').click();
  await captureScreen('invitation-blocked');
});

test('set-up', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'provider' });
  await expect(getButton(page, 'Set up your team')).toBeVisible();
  await captureScreen('home-set-up');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Set up a team/).click();
  await page.getByRole('textbox', { name: 'Provider name' }).fill('Banksia Supports');
  await page.getByRole('textbox', { name: 'ABN' }).fill('51 824 753 557');
  await captureScreen('set-up');

  await page.getByRole('textbox', { name: 'ABN' }).fill('51 824 753 556');
  await getButton(page, 'Create team').click();
  await openDashboard(page);
  await expect(getShownText(page, 'No workers yet')).toBeVisible();
  await expect(page.getByText('Your team is ready')).toBeHidden();
  await captureScreen('dashboard-empty');

  await getButton(page, 'Invite a worker').click();
  await captureScreen('invite');
  await getButton(page, 'Back').click();

  await device.updateSettings({ network: 'offline' });
  await getButton(page, 'Previous week').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('dashboard-offline');
});

test('worker’s side', async ({ page, stack, signInAs, captureScreen }) => {
  const { admin } = await createTeam(stack, { clients: demoTeam.clients.slice(0, 2) });
  const worker = await signInAs({ plan: 'free', clients: [{ name: 'Margaret Wilson' }] });
  await inviteWorker(admin, worker.email);
  await expect(getButton(page, 'Review invitation')).toBeVisible();
  await captureScreen('home-invitation');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings-invitation');
  await getButton(page, /^Set up a team/).click();
  await captureScreen('set-up-locked');
  await getButton(page, 'Back').click();

  await getButton(page, 'Review invitation').click();
  await captureScreen('invitation');
  await getButton(page, 'Join team').click();
  await getButton(page, /^Banksia Supports/).click();
  await expect(page.getByText('You joined')).toBeHidden();
  await captureScreen('membership');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(getButton(page, /^Aroha/)).toBeVisible();
  await captureScreen('clients');
  await getButton(page, 'Add Client').click();
  await captureScreen('client-form');
});

test('loading and errors', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeam(stack, { workers: [{ name: 'Mei Chen' }] });
  await device.signIn(admin.email);

  await captureLoadStates({ page, captureScreen }, 'dashboard', {
    url: '**/provider/dashboard*',
    open: () => openDashboard(page),
  });
  await captureLoadStates({ page, captureScreen }, 'worker', {
    url: '**/provider/dashboard*',
    async open() {
      await openTeam(page);
      await getButton(page, /^Mei Chen/).click();
    },
  });
  await captureLoadStates({ page, captureScreen }, 'team', {
    url: '**/provider',
    async open() {
      await openTab(page, 'Team');
      await getButton(page, 'Manage team').click();
    },
  });
});
