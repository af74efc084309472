import { confirmDeletion, openDeleteAccount, purgeAccount } from '../support/deletion';
import { test } from '../support/fixtures';
import { getButton } from '../support/visits';

const SUBSCREENS = {
  sector: /^Sector/,
  theme: /^Theme/,
  privacy: /^Privacy/,
  download: /^Download/,
};

async function renameOffline({ page, device }) {
  await device.updateSettings({ network: 'offline' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Priya Sharma/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Priya Raman');
  await getButton(page, 'Save').click();
}

test('settings', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await page.getByRole('tab', { name: 'Settings' }).click();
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
  await getButton(page, 'Delete account').click();
  await captureScreen('delete-offline');

  await account.api.post('/me/deletion');
  await purgeAccount(stack, account);
  await device.updateSettings({ network: 'online' });
  await getButton(page, 'Erase from this phone').waitFor();
  await captureScreen('delete-purged');
});
