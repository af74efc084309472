import { getButton, openTab } from './locators';

export async function openDeleteAccount(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
}

export async function confirmDeletion(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Yes, delete it').click();
  await page.getByRole('heading', { name: 'Your account will be deleted' }).waitFor();
}

/** Runs what the hourly purge would do 14 days later. */
export async function purgeAccount(stack, { user }) {
  await stack.runSql('UPDATE users SET purge_at = now() WHERE id = $1', [user.id]);
  await stack.runCli('purge-accounts');
}
