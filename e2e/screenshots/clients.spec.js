import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, openTab } from '../support/locators';

const CLIENTS = [
  { name: 'Kirra Walker', fundingType: 'ndis', address: '12 Wattle Street, Marrickville NSW' },
  { name: 'Margaret O’Connell', fundingType: 'hcp', address: '4/88 Crown Road, Ashfield NSW' },
  { name: 'Maria Guadalupe Papadopoulos-Wickramasinghe de la Cruz Smith', fundingType: 'private' },
  { name: 'Thanh Nguyễn', archived: true },
];

test('first client', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ sector: 'ndis', plan: 'free' });
  await page.getByRole('tab', { name: 'Participants' }).click();
  await expect(page.getByText('No participants yet')).toBeVisible();
  await captureScreen('empty');

  await page.getByRole('button', { name: 'Add Participant' }).click();
  await page.getByRole('textbox', { name: /NDIS number/ }).fill('12 345');
  await page.getByRole('button', { name: 'Save Participant' }).click();
  await captureScreen('form-invalid');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('form-unsaved');
});

test('offline', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await openTab(page, 'Clients');
  await device.updateSettings({ network: 'offline' });
  await getButton(page, 'Add Client').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Arthur Bell');
  await getButton(page, 'Save Client').click();
  await getButton(page, /^Arthur Bell.*Not synced/).waitFor();
  await captureScreen('list-offline');
});

test('every client archived', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: CLIENTS.filter(({ archived }) => archived) });
  await openTab(page, 'Clients');
  await page.getByText('No current clients').waitFor();
  await captureScreen('list-all-archived');
});

test('client list', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: CLIENTS });
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByRole('radio', { name: 'Archived' })).toBeVisible();
  await captureScreen('list');

  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen('list-archived');

  await page.getByRole('radio', { name: 'Current' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('no-results');

  await getButton(page, 'Show all clients').click();
  await getButton(page, /^Kirra Walker.*Wattle/).click();
  await getButton(page, 'Edit Client').click();
  await captureScreen('form-edit');

  await getButton(page, 'Delete Client').click();
  await captureScreen('delete');

  await captureLoadStates({ page, captureScreen }, 'list', {
    keyPart: 'index/clientIds',
    open: () => openTab(page, 'Clients'),
  });
});
