import { createUniqueEmail } from '../dev/seed/createAccount';

import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window shows the sign-in code beside the framed app', async ({
  page,
  device,
  stack,
}) => {
  const app = device.page.frameLocator('iframe');
  const email = createUniqueEmail();

  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('complementary').getByText(email).waitFor();

  await expect(page.getByRole('status')).toHaveText(stack.mailSink.listMessages(email)[0].code);
});
