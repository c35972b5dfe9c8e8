import { randomUUID } from 'node:crypto';

import { queueNotification } from '@toran/functions/notifications/queueNotification';

import {
  captureScreen,
  expect,
  getTranslator,
  MAIN_VARIANTS,
  readSignInCode,
  test,
} from '../support/index.js';
import { pressButton } from '../support/pageActions.js';

for (const variant of MAIN_VARIANTS) {
  test(`welcome and phone sign-in, ${variant.name}`, async ({ openApp }) => {
    const t = getTranslator(variant);
    const page = await openApp({ variant });
    await expect(page.getByText(t('auth.welcome.title'))).toBeVisible();
    await captureScreen(page, 'auth-welcome');
    await pressButton(page, t('auth.welcome.phone'));
    await captureScreen(page, 'auth-phone');
  });
}

test('code sign-in states', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Continue with phone');
  await page.getByLabel('Mobile number').fill('12345');
  await pressButton(page, 'Send code');
  await expect(page.getByText(/doesn’t look right/)).toBeVisible();
  await captureScreen(page, 'auth-phone-refused');
  await pressButton(page, /change the country/);
  await captureScreen(page, 'auth-country');
  await page.getByRole('radio', { name: /India/ }).click();

  await pressButton(page, 'Use my e-mail instead');
  await page.getByLabel('E-mail address').fill(`asha.${randomUUID().slice(0, 4)}@example.test`);
  await captureScreen(page, 'auth-email');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByText(/That code isn’t right/)).toBeVisible();
  await captureScreen(page, 'auth-code-refused', { withDarkMode: true });
});

test('slow sign-in', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Continue with e-mail');
  await page.getByLabel('E-mail address').fill('asha@example.test');
  await page.route('**/api', () => {});
  await pressButton(page, 'Send code');
  await captureScreen(page, 'auth-sending');
  await expect(page.getByText(/taking longer than usual/)).toBeVisible({ timeout: 25_000 });
  await captureScreen(page, 'auth-slow');
});

test('password reset and sign-in methods', async ({ backend, openApp }) => {
  const { email } = await backend.createRelative({
    email: `hansa.${randomUUID().slice(0, 4)}@example.test`,
  });
  const page = await openApp();
  await pressButton(page, 'Continue with e-mail');
  await pressButton(page, 'Sign in with a password');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await captureScreen(page, 'auth-password');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'auth-reset');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByRole('textbox', { name: 'New password' }).fill('a-new-password');
  await captureScreen(page, 'auth-reset-code');
  await pressButton(page, 'Continue');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Sign-in methods/);
  await captureScreen(page, 'auth-methods');
  await pressButton(page, /Change your password/);
  await captureScreen(page, 'auth-confirm');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByRole('textbox', { name: 'New password' }).fill('another-password');
  await captureScreen(page, 'auth-new-password');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Change your password/ })).toBeVisible();
});

test('suspended account', async ({ backend, openApp }) => {
  const account = await backend.createMember({
    status: 'suspended',
    user: { suspensionReason: 'harassment' },
  });
  const page = await openApp({ account });
  await expect(page.getByText('support@toran.test')).toBeVisible();
  await captureScreen(page, 'auth-suspended', { withDarkMode: true });
});

test('inbox', async ({ backend, openApp }) => {
  const account = await backend.createMember();
  const page = await openApp({ account });
  await pressButton(page, /Notifications/);
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  const params = { firstName: 'Hansa', groupName: 'Shah family' };
  const queueItems = types =>
    backend.db.runTransaction(async transaction =>
      types.forEach(type =>
        queueNotification(transaction, backend.context, {
          recipientId: account.userId,
          type,
          eventId: type,
          params,
        })
      )
    );
  await queueItems(['verificationApproved', 'memberJoined', 'interestReceived']);
  await expect(page.getByRole('img', { name: 'New' })).toHaveCount(3);
  await pressButton(page, 'Mark all as read');
  await queueItems(['proposalClosed', 'matchCreated']);
  await expect(page.getByRole('img', { name: 'New' })).toHaveCount(2);
  await captureScreen(page, 'inbox', { withDarkMode: true });
});
