import { confirmDeletion, openDeleteAccount, purgeAccount } from './support/deletion';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';

const RECORDS = {
  clients: [{ name: 'Kirra Walker' }],
  sessions: [{ daysAgo: 1, isSigned: true, photos: ['meal'] }],
};

async function listAccountKeys(device, { user }) {
  return (await device.callStore('getAllKeys')).filter((key) => key.includes(user.id));
}

async function expectSessionInHistory(page) {
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /Kirra Walker.*Finalised/ })).toBeVisible();
}

test('a deletion erases the phone, and cancelling it brings the records back', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs(RECORDS);
  await openDeleteAccount(page);
  await expect(page.getByRole('heading', { name: /within 30 days/ })).toBeVisible();

  await confirmDeletion(page);

  expect(await listAccountKeys(device, account)).toEqual([]);
  await expect(account.api.get('/me')).rejects.toThrow('401');

  await getButton(page, 'Done').click();
  await device.signIn(account.email);
  await getButton(page, 'Keep my account').click();

  await expectSessionInHistory(page);
});

test('a phone that was offline erases the purged account once its user agrees', async ({
  page,
  device,
  stack,
  signInAs,
}) => {
  const account = await signInAs(RECORDS);
  await expectSessionInHistory(page);
  await device.updateSettings({ network: 'offline' });
  await account.api.post('/me/deletion');
  await purgeAccount(stack, account);

  await device.updateSettings({ network: 'online' });

  await expect(page.getByRole('heading', { name: 'This account has been deleted' })).toBeVisible();
  expect(await listAccountKeys(device, account)).not.toEqual([]);

  await getButton(page, 'Erase from this phone').click();
  await getButton(page, 'Yes, erase').click();

  await expect.poll(() => listAccountKeys(device, account)).toEqual([]);
});
