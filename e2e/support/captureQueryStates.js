import { captureScreen } from './captureScreen.js';
import { interceptOperation, pressButton, waitForText } from './pageActions.js';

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
