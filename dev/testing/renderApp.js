import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchApp, shutDownApp } from './appLifecycle.js';

export const { backend, loadFixtures, readSignInCode } = globalThis.testHost;

afterEach(shutDownApp);

/**
 * Renders the whole app on a new phone, signed in as `account` if one is given. `services` replaces
 * default services; it is an object, or a function that receives the defaults and returns one.
 */
export async function renderApp({ account, services: serviceOverrides } = {}) {
  await shutDownApp();
  await AsyncStorage.clear();
  const launchOptions = { appName: randomUUID(), serviceOverrides };
  const signInToken = account && (await backend.auth.createCustomToken(account.userId));

  const app = {
    services: await launchApp({ ...launchOptions, signInToken }),

    /** Kills and relaunches the app; only what it saved in AsyncStorage survives. */
    async restart() {
      await shutDownApp();
      app.services = await launchApp(launchOptions);
    },
  };
  return app;
}
