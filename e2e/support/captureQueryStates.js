import { captureScreen } from './captureScreen.js';
import { interceptOperation, pressButton, waitForText } from './pageActions.js';

const LISTEN_URL_PATTERN = /Firestore\/Listen/;

/** Captures `<name>-loading` and `<name>-error` after `openScreen`, then retries successfully. */
export async function captureQueryStates(page, name, { operationName, openScreen }) {
  const { failRequests, restoreRequests } = await interceptOperation(page, operationName);
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await waitForText(page, /can’t reach Toran/);
  await captureScreen(page, `${name}-error`);

  await restoreRequests();
  await pressButton(page, 'Try again');
}

/**
 * Makes the listeners of `page` on `collectionIds` fail. Each is redirected to a collection that
 * the security rules do not match, so the emulator refuses it.
 */
export function refuseListeners(page, collectionIds) {
  const collectionPattern = new RegExp(collectionIds.join('|'), 'g');
  return page.route(LISTEN_URL_PATTERN, route =>
    route.fallback({
      postData: route.request().postData()?.replace(collectionPattern, 'unmatchedCollection'),
    })
  );
}

/** Captures `<name>-error` of a screen whose listener is refused, and `<name>-loading` on retry. */
export async function captureListenerStates(page, name) {
  await waitForText(page, 'We couldn’t load this');
  await captureScreen(page, `${name}-error`);

  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(LISTEN_URL_PATTERN, route => release.then(() => route.fallback()));
  await pressButton(page, 'Try again');
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
}
