import { createUniqueEmail } from '../../dev/seed/createAccount';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, failRequests } from '../support/interception';
import { getButton } from '../support/locators';
import { submitOnboarding } from '../support/onboarding';
import { CLIENT, endSession, finaliseSession, startSession } from '../support/visits';

const CLIENTS = ['Margaret O’Connell', 'Thanh Nguyễn', 'Kirra Walker'].map((name) => ({ name }));
const FINALISED_SESSION = {
  clientIndex: 1,
  daysAgo: 0,
  startTime: '07:30',
  durationMin: 60,
  serviceType: 'Meals',
};

test('new worker', async ({ page, device, captureScreen }) => {
  await device.signIn(createUniqueEmail());
  await submitOnboarding(page, { name: 'Priya Sharma', role: 'I give support' });
  await expect(page.getByText(/No sessions yet/)).toBeVisible();
  await captureScreen('empty');

  await getButton(page, 'Add Client').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(CLIENT.name);
  await getButton(page, 'Save Client').click();
  await getButton(page, 'Start Session').waitFor();
  await captureScreen('first-client');

  await startSession(page);
  await captureScreen('first-session');
});

test('new recipient', async ({ page, device, captureScreen }) => {
  await device.signIn(createUniqueEmail());
  await submitOnboarding(page, { name: 'Helen Tran', role: 'I receive support' });
  await startSession(page, { visitingWorkerName: 'Mei Chen' });
  await captureScreen('recipient-live');

  await endSession(page);
  await captureScreen('recipient-review');

  await finaliseSession(page);
  await getButton(page, 'Back').click();
  await captureScreen('recipient-first-visit');
});

test('between sessions', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: CLIENTS, sessions: [{ daysAgo: 9 }, { daysAgo: 3 }] });
  await expect(page.getByText(/^Personal care/)).toBeVisible();
  await captureScreen('free-plan');

  await device.updateSettings({ network: 'offline' });
  await getButton(page, 'Offline').waitFor();
  await captureScreen('offline');

  await failRequests(page, '**/clients', { status: 401, code: 'invalid_token' });
  await device.updateSettings({ network: 'online' });
  await expect(page.getByText('Sign in again to sync')).toBeVisible();
  await captureScreen('sign-in-again');

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Send code').waitFor();
  await captureScreen('sign-in-again-form');
});

test('during a session', async ({ page, signInAs, captureScreen }) => {
  const startAt = new Date(Date.now() - 39 * 60_000).toISOString();
  const sessions = [
    { ...FINALISED_SESSION, isSigned: true },
    { clientIndex: 2, daysAgo: 1, startTime: '18:00', status: 'ended' },
    { status: 'active', startAt },
  ];
  await signInAs({ clients: CLIENTS, sessions });

  await expect(getButton(page, 'Open session')).toBeVisible();
  await captureScreen('active-session');

  await captureLoadStates({ page, captureScreen }, 'home', { keyPart: 'index/clientIds' });
});
