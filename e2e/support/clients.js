import { getButton } from './locators';

/** From any screen with Add Client. `isPrivate` is for a member of a provider. */
export async function addClient(page, { name, isPrivate = false }) {
  await getButton(page, 'Add Client').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(name);
  if (isPrivate) await page.getByRole('checkbox', { name: /Keep this client private/ }).click();
  await getButton(page, 'Save Client').click();
}
