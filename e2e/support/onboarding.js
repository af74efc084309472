import { getButton } from './locators';

/** Answers the Welcome screen of a new account, in the aged care sector. */
export async function submitOnboarding(page, { name, role }) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('radio', { name: /^Aged care/ }).click();
  await page.getByRole('radio', { name: role }).click();
  await getButton(page, 'Continue').click();
}
