import { createTeam } from '../../dev/seed/createTeam';
import { confirmDeletion, openDeleteAccount, purgeAccount } from '../support/deletion';
import { test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, openTab } from '../support/locators';

const SUBSCREENS = {
  sector: /^Sector/,
  theme: /^Theme/,
  privacy: /^Privacy/,
  download: /^Download/,
};

async function renameOffline({ page, device }) {
  await device.updateSettings({ network: 'offline' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Priya Sharma/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Priya Raman');
  await getButton(page, 'Save').click();
}

test('settings', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await openTab(page, 'Settings');
  await captureScreen('settings');

  for (const [screenName, name] of Object.entries(SUBSCREENS)) {
    await page.getByRole('button', { name }).click();
    await captureScreen(screenName);
    await getButton(page, 'Back').click();
  }

  await getButton(page, /^Sign out other phones/).click();
  await captureScreen('sign-out-others');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Sign out$/).click();
  await captureScreen('sign-out');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', { name: /Priya Sharma/ }).click();
  await page.getByRole('textbox', { name: 'ABN' }).fill('51 824 753 557');
  await page.getByRole('radio', { name: /^I receive support/ }).click();
  await captureScreen('profile');

  await captureLoadStates({ page, captureScreen }, 'profile', {
    keyPart: 'index/clientIds',
    async open() {
      await openTab(page, 'Settings');
      await getButton(page, /Priya Sharma/).click();
    },
  });
});

test('deletion', async ({ page, device, signInAs, captureScreen }) => {
  const { email } = await signInAs({ plan: 'free' });
  await openDeleteAccount(page);
  await captureScreen('delete');
  await confirmDeletion(page);
  await captureScreen('delete-requested');
  await getButton(page, 'Done').click();
  await device.signIn(email);
  await captureScreen('delete-pending');
});

test('deletion with unsynced work', async ({ page, device, stack, signInAs, captureScreen }) => {
  const account = await signInAs({ plan: 'free' });
  await renameOffline({ page, device });
  await getButton(page, /^Sign out$/).click();
  await captureScreen('sign-out-unsynced');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreen('delete-offline');

  await account.api.post('/me/deletion');
  await device.updateSettings({ network: 'online' });
  await getButton(page, 'Erase from this phone').waitFor();
  await captureScreen('delete-elsewhere-unsynced');

  await purgeAccount(stack, account);
  await page.reload();
  await page.getByText('This account has been deleted').waitFor();
  await captureScreen('delete-purged-unsynced');

  await getButton(page, 'Erase from this phone').click();
  await captureScreen('erase');
});

test('an admin’s deletion', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeam(stack);
  await device.signIn(admin.email);
  await openDeleteAccount(page);
  await captureScreen('delete-admin');

  await getButton(page, 'Delete my account').click();
  await captureScreen('delete-admin-confirmation');
});

test('deletion on another phone', async ({ page, stack, signInAs, captureScreen }) => {
  const account = await signInAs({ plan: 'free' });
  await account.api.post('/me/deletion');
  await page.reload();
  await getButton(page, 'Erase from this phone').waitFor();
  await captureScreen('delete-elsewhere');

  await purgeAccount(stack, account);
  await page.reload();
  await page.getByText('This account has been deleted').waitFor();
  await captureScreen('delete-purged');
});
