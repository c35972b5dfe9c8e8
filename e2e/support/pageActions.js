import { getFunctionName } from '@toran/domain/operationRouting';

/** Presses the last matching button, since earlier screens of the stack stay in the document. */
export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export async function waitForText(page, text) {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
}

/**
 * Leaves every request to `urlPattern` whose body contains `bodyText` pending. `failRequests` aborts
 * those and all later ones; `restoreRequests` removes the interception.
 */
export async function interceptRequests(page, urlPattern, bodyText = '') {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  const handleRoute = route =>
    (route.request().postData() ?? '').includes(bodyText)
      ? failure.then(() => route.abort())
      : route.fallback();
  await page.route(urlPattern, handleRoute);
  return { failRequests, restoreRequests: () => page.unroute(urlPattern, handleRoute) };
}

export function interceptOperation(page, operationName) {
  return interceptRequests(page, `**/${getFunctionName(operationName)}`, `"${operationName}"`);
}
