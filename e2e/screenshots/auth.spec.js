import { expect, test } from '../support/fixtures';

test('sign-in and onboarding', async ({ page, device, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await expect(sendButton).toBeVisible();
  await captureScreen('sign-in');

  await sendButton.click();
  await captureScreen('sign-in-invalid');

  const code = await device.requestCode('priya.raman@example.com');
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen('code-invalid');

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('radio', { name: /I receive support/ }).click();
  await captureScreen('onboarding');
});
