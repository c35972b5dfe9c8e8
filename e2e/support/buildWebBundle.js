import { getStackConfig } from '../../dev/stack/stackConfig.js';

/** Playwright's global set-up. Metro builds on the first request, which no test should wait for. */
export default async function buildWebBundle() {
  const { appUrl } = getStackConfig();
  const html = await (await fetch(appUrl)).text();
  const [, bundlePath] = html.match(/src="([^"]+\.bundle[^"]*)"/);
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), appUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The web bundle failed with status=${response.status}: ${body}`);
  }
}
