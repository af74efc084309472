import { test as baseTest } from '@playwright/test';

import { createAccount } from '../../dev/seed/createAccount';
import { startTemporaryStack } from '../../dev/stack/temporaryStack';

import { connectDevice } from './device';
import { captureScreen } from './screenshots';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** The real server, shared by the tests of one worker. Each test uses accounts of its own. */
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
    async ({}, provide) => {
      const stack = await startTemporaryStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  createAccount: ({ stack }, provide) => provide((fields) => createAccount(stack, fields)),

  /** The simulated phone that `page` shows. An uncaught error in the app fails the test. */
  async device({ page, stack }, provide) {
    const device = await connectDevice(page, stack);
    await provide(device);
    baseTest.expect(device.uncaughtErrors).toEqual([]);
  },

  /** Opens another `device`, with storage of its own. Its page is `device.page`. */
  async openDevice({ browser, stack }, provide) {
    const devices = [];
    await provide(async () => {
      devices.push(await connectDevice(await browser.newPage(), stack));
      return devices.at(-1);
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    baseTest.expect(devices.flatMap(({ uncaughtErrors }) => uncaughtErrors)).toEqual([]);
  },

  /** Creates an account and signs in to it on `device`. */
  signInAs: ({ createAccount: createTestAccount, device }, provide) =>
    provide(async (fields) => {
      const account = await createTestAccount(fields);
      await device.signIn(account.email);
      return account;
    }),

  captureScreen: ({ page }, provide, testInfo) =>
    provide((name) => captureScreen(page, testInfo, name)),
});
