import { expect, test } from '../support/fixtures';
import { captureLoadStates, failRequests } from '../support/interception';
import { getButton, getNotesField } from '../support/locators';
import { waitForServerSession } from '../support/serverSessions';
import { CLIENT, endSession, openFinalisedSession, startSession } from '../support/visits';

const NOTES =
  'Assisted with shower and dressing. Steady with the walking frame today. Breakfast eaten in full.';
const MARGARET = {
  name: 'Margaret O’Connell',
  address: '14 Wattle Street, Haberfield NSW 2045',
  notes: 'Hard of hearing on the left. Key safe is by the side gate.',
};
const OTHER_NAMES = [
  'Thanh Nguyễn',
  'Kirra Walker',
  'Dimitri Pappas',
  'Maria-Magdalena Featherstonehaugh-Cholmondeley of Woolloomooloo',
  'Sione Tuala',
  'Mei Chen',
  'Arthur Bell',
];
const HOUR_MS = 60 * 60 * 1000;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('start session', async ({ page, signInAs, captureScreen }) => {
  const clients = [MARGARET, ...OTHER_NAMES.map((name) => ({ name }))];
  const sessions = [{ daysAgo: 2 }, { clientIndex: 4, daysAgo: 3 }];
  await signInAs({ plan: 'free', clients, sessions });
  await expectText(page, MARGARET.name);

  await pressButton(page, 'Start Session');
  await captureScreen('start-clients');

  await page.getByRole('searchbox').fill('zz');
  await captureScreen('start-no-matches');

  await page.getByRole('searchbox').fill('nguyen');
  await page.getByRole('button', { name: /Thanh/ }).click();
  await page.getByLabel('Service type').selectOption('Other');
  await pressButton(page, 'Start Session');
  await captureScreen('start-other-service');
});

test('recipient', async ({ page, signInAs, captureScreen }) => {
  const clients = [{ name: 'Priya Sharma', isSelf: true }];
  await signInAs({ plan: 'free', role: 'recipient', clients });
  await expectText(page, 'Quick start');
  await captureScreen('home-recipient');

  await pressButton(page, 'Start Session');
  await page.getByLabel("Support worker's name").fill('Liam Carter');
  await page.getByLabel('Service type').selectOption('Personal care');
  await captureScreen('start-recipient');
});

test('record a visit', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [MARGARET] });
  await startSession(page);
  await getNotesField(page).fill(NOTES);
  await expectText(page, /^Saved /);
  await captureScreen('live');

  await device.updateSettings({ network: 'offline' });
  await pressButton(page, 'End Session');
  await expect(page.getByRole('img', { name: 'Proof Score 55, Weak' })).toBeVisible();
  await captureScreen('review');

  await pressButton(page, 'Discard session');
  await captureScreen('review-discard');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Finalise');
  await expectText(page, 'Verified');
  await captureScreen('detail-not-synced');

  await page.route('**/sessions/*', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'unsupported_format', message: 'formatVersion is not supported.' },
    }),
  );
  await device.updateSettings({ network: 'online' });
  await expectText(page, /still saved on this phone/);
  await captureScreen('detail-sync-failed');
});

test('live session problems', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [{ name: OTHER_NAMES[3] }] });
  await device.updateSettings({ location: 'denied' });
  await startSession(page);
  await expectText(page, 'Location is not allowed');
  await captureScreen('live-location-denied');

  await device.updateSettings({ location: 'inaccurate' });
  await pressButton(page, 'Try again');
  await getNotesField(page).fill(`${NOTES} `.repeat(104));
  await expectText(page, /Notes can hold/);
  await captureScreen('live-notes-too-long');

  await getNotesField(page).fill(NOTES);
  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await expect(page.getByText('End this session?')).toBeVisible({ timeout: 20_000 });
  await captureScreen('live-24-hours');

  await device.updateSettings({ location: 'services_off' });
  await pressButton(page, 'End it now');
  await expectText(page, 'Location is turned off');
  await captureScreen('review-flagged');
});

test('session of another phone', async ({ page, signInAs, captureScreen }) => {
  const startAt = new Date(Date.now() - 0.65 * HOUR_MS).toISOString();
  await signInAs({ plan: 'free', clients: [MARGARET], sessions: [{ status: 'active', startAt }] });

  await pressButton(page, 'Open session');
  await captureScreen('live-other-phone');

  await pressButton(page, 'Continue on this phone');
  await pressButton(page, 'Continue here');
  await expectText(page, 'End Session');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start Session');
  await expectText(page, 'This visit');
  await pressButton(page, 'Start Session');
  await captureScreen('start-end-current');
});

test('session discarded on another phone', async ({
  page,
  device,
  openDevice,
  signInAs,
  captureScreen,
}) => {
  const account = await signInAs({ plan: 'free', clients: [MARGARET] });
  const otherDevice = await openDevice();
  await otherDevice.signIn(account.email);
  await startSession(otherDevice.page);
  await endSession(otherDevice.page);
  await waitForServerSession(account, { status: 'ended' });
  await page.reload();
  await getButton(page, /Ready to finalise/).click();
  await captureScreen('review-other-phone');

  await device.updateSettings({ network: 'offline' });
  await pressButton(otherDevice.page, 'Discard session');
  await pressButton(otherDevice.page, 'Discard');
  await waitForServerSession(account, { status: 'discarded' });
  await device.updateSettings({ network: 'online' });
  await expectText(page, 'This session is no longer here');
  await captureScreen('removed');
});

test('session detail', async ({ page, stack, signInAs, captureScreen }) => {
  const { sessions } = await signInAs({
    clients: [MARGARET],
    sessions: [{ daysAgo: 0, notes: NOTES }],
  });
  const openDetail = () => page.getByRole('button', { name: /Finalised/ }).click();

  await openDetail();
  await expectText(page, 'Verified');
  await captureScreen('detail');

  await pressButton(page, 'Back');
  await stack.runSql("UPDATE sessions SET notes = 'Changed' WHERE id = $1", [sessions[0].id]);
  await openDetail();
  await expectText(page, 'Mismatch');
  await captureScreen('detail-mismatch');

  await captureLoadStates({ page, captureScreen }, 'detail', {
    keyPart: `/session/${sessions[0].id}`,
    open: openDetail,
  });
});

test('session detail problems', async ({ page, device, stack, signInAs, captureScreen }) => {
  const { sessions } = await signInAs({ clients: [CLIENT], sessions: [{ daysAgo: 0 }] });
  const { id } = sessions[0];

  async function captureDetail(name, expectedText) {
    await page.reload();
    await openFinalisedSession(page);
    await expectText(page, expectedText);
    await captureScreen(name);
  }

  async function updateRecord(changes) {
    const { key, record } = await device.readStoredSession(id);
    await device.callStore('setItem', key, JSON.stringify({ ...record, ...changes }));
  }

  await getButton(page, /Finalised/).waitFor();
  await failRequests(page, `${stack.apiUrl}/sessions/${id}`, { status: 404, code: 'not_found' });
  await captureDetail('detail-lost-by-server', 'Send it again');
  await page.unrouteAll();

  await updateRecord({ formatVersion: 99, prevHash: '0'.repeat(64) });
  await captureDetail('detail-newer-format', 'The session before this one is missing');

  await updateRecord({ formatVersion: 1, client: null });
  await captureDetail('detail-unreadable', /can't be shown/);
});
