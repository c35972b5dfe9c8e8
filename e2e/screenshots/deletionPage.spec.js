import { captureScreen, expect, readSignInCode, test } from '../support/index.js';

test.use({ viewport: { width: 390, height: 844 } });

test('web deletion page', async ({ backend, page }) => {
  const account = await backend.createMember();
  await page.goto(`${backend.config.publicBaseUrl}/deleteAccount`);
  await captureScreen(page, 'web-delete');

  await page.getByLabel('E-mail address or phone number').fill(account.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').fill('1');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-delete-wrong-code');

  await page.getByLabel('Code').fill(await readSignInCode(account.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await captureScreen(page, 'web-delete-done');
});
