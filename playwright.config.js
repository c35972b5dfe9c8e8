import { defineConfig } from '@playwright/test';
import { getExpoEnvironment } from './dev/stack/expoEnvironment.js';
import { findExecutable } from './dev/stack/processes.js';
import { getStackConfig } from './dev/stack/stackConfig.js';

const { appUrl, ports, portOffset } = getStackConfig();

// This list replaces Playwright's own, so it repeats the entries that matter here.
const DISABLED_FEATURES = [
  // Background requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Browser behaviour that interferes with automation.
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'PaintHolding',
  // Toolbar pages, which would start extra renderer processes for every test.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    findExecutable(
      ['chromium', 'chromium-browser', 'google-chrome'],
      'Install Chromium, or set CHROMIUM_PATH.'
    )
  );
}

export default defineConfig({
  outputDir: `e2e/output/results-${portOffset}`,
  globalSetup: './e2e/support/buildWebBundle.js',
  reporter: 'list',
  workers: 1,
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'calls', testDir: 'e2e/calls' },
  ],
  webServer: {
    command: `npx expo start --localhost --no-dev --port ${ports.app}`,
    cwd: 'dev',
    env: getExpoEnvironment(),
    url: `${appUrl}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
