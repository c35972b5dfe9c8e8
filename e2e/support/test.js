import { test as baseTest, expect } from '@playwright/test';
import { createStackBackend } from '../../dev/backend/createStackBackend.js';
import { createPhoneContext, loadApp } from './openAppPage.js';

export const test = baseTest.extend({
  backend: [
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    async ({ browserName: _browserName }, provideFixture) => {
      const backend = createStackBackend();
      await provideFixture(backend);
      await backend.closeBackend();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a new phone. An uncaught error on any of these phones fails the test. */
  async openApp({ browser, backend }, provideFixture) {
    const contexts = [];
    const uncaughtErrors = [];

    await provideFixture(async (options = {}) => {
      const context = await createPhoneContext(browser, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
      await options.beforeLoad?.(page);
      await loadApp(page, backend, options);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
