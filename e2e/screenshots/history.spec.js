import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, openTab } from '../support/locators';

const LONG_NAME = 'Alexandria Konstantinopoulos-Featherstonehaugh van der Merwe';
const CLIENTS = [
  {
    name: 'Margaret O’Connell',
    dob: '1964-03-18',
    fundingRef: '430118274',
    address: '14 Wattle Street, Haberfield NSW 2045',
    notes: 'Use the side gate. Walking frame is kept by the back door.',
  },
  { name: 'Thanh Nguyễn' },
  { name: 'Dimitri Pappas', fundingType: 'private' },
  { name: LONG_NAME },
];
const SESSIONS = [
  { daysAgo: 40, isSigned: true },
  { clientIndex: 2, daysAgo: 3, location: 'denied' },
  { daysAgo: 3, startTime: '13:00', durationMin: 210, isSigned: true },
  { clientIndex: 1, startTime: '07:30', durationMin: 60, status: 'ended', isSigned: true },
  { isSigned: true, photos: ['meal'] },
];

test('history', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ sector: 'ndis', clients: CLIENTS, sessions: SESSIONS });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /Dimitri.*Finalised/ })).toBeVisible();
  await captureScreen('list');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'This financial year' }).click();
  await page.getByRole('checkbox', { name: 'NDIS' }).click();
  await captureScreen('filters');

  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await captureScreen('filters-custom-dates');

  await page.getByRole('button', { name: /^Show \d+ sessions?/ }).click();
  await page.getByRole('checkbox', { name: 'Needs attention' }).click();
  await captureScreen('filtered');

  await page.getByRole('searchbox').fill('swimming');
  await expect(page.getByText('No sessions found')).toBeVisible();
  await captureScreen('no-results');
});

test('empty history', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Every visit you record')).toBeVisible();
  await captureScreen('empty');
});

test('client page', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ sector: 'ndis', clients: CLIENTS, sessions: SESSIONS });
  await page.getByRole('tab', { name: 'Participants' }).click();
  await page.getByRole('button', { name: /^Margaret.*Wattle/ }).click();
  await expect(page.getByText('Total time')).toBeVisible();
  await captureScreen('client');

  await page.getByRole('button', { name: 'Edit Participant' }).click();
  await page.getByRole('button', { name: 'Archive Participant' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit Participant' })).toBeVisible();
  await captureScreen('client-archived');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Alexandria/ }).click();
  await expect(page.getByText('Their visits appear here')).toBeVisible();
  await captureScreen('client-without-sessions');
});

test('loading and errors', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [CLIENTS[0]], sessions: [{ daysAgo: 40 }] });
  await openTab(page, 'History');
  await getButton(page, /Finalised/).waitFor();

  await captureLoadStates({ page, captureScreen }, 'list', {
    keyPart: 'index/day/',
    open: () => openTab(page, 'History'),
  });
  await captureLoadStates({ page, captureScreen }, 'client', {
    keyPart: 'index/clientDays/',
    async open() {
      await openTab(page, 'Clients');
      await getButton(page, /^Margaret.*Wattle/).click();
    },
  });
});
