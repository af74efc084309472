import { test } from '../support/fixtures';

test('settings', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings');
});
