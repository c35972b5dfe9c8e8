import { randomInt } from 'node:crypto';

import { createPortraitMember } from '../../dev/fixtures/media.js';
import { captureScreen, expect, getTranslator, MAIN_VARIANTS, test } from '../support/index.js';

const WITH_DARK_MODE = { withDarkMode: true };

function createEmail(name) {
  return `${name}${randomInt(1_000_000)}@toran.test`;
}

async function openSettings({ backend, openApp }, { variant, ...profile } = {}) {
  const account = await createPortraitMember(backend, 'woman-01', profile);
  const page = await openApp({ account, variant });
  const t = getTranslator(variant);
  // The avatar shows an initial until the photo's URL has loaded.
  await page
    .getByRole('button', { name: t('common.profileAndSettings') })
    .locator('img')
    .click();
  await expect(page.getByRole('button', { name: t('settings.editProfile') })).toBeVisible();
  return page;
}

async function captureSubscreen(page, { rowName, name, t = getTranslator() }) {
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByRole('heading', { name: rowName, exact: true })).toBeVisible();
  await captureScreen(page, name);
  await page
    .getByRole('button', { name: t('common.back'), exact: true })
    .last()
    .click();
}

for (const variant of MAIN_VARIANTS) {
  test(`settings, ${variant.name}`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const page = await openSettings({ backend, openApp }, { variant });
    await captureScreen(page, 'settings');

    await captureSubscreen(page, {
      t,
      rowName: t('settings.notifications.title'),
      name: 'settings-notifications',
    });
    await page.getByRole('button', { name: t('settings.deletion.title') }).click();
    await captureScreen(page, 'settings-delete');
    await page.getByRole('button', { name: t('settings.deletion.start') }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'settings-delete-confirmation');
  });
}

test('settings pages', async ({ backend, openApp }) => {
  const page = await openSettings({ backend, openApp });

  await captureSubscreen(page, { rowName: 'Language', name: 'settings-language' });
  await captureSubscreen(page, { rowName: 'Safety tips', name: 'settings-safety-tips' });
  await captureSubscreen(page, { rowName: 'Community standards', name: 'settings-standards' });
  await captureSubscreen(page, { rowName: 'Privacy notice', name: 'settings-privacy-notice' });
  await captureSubscreen(page, { rowName: 'Terms of use', name: 'settings-terms' });
  await captureSubscreen(page, { rowName: 'Data credits', name: 'settings-credits' });
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

test('settings sheets and the offline state', async ({ backend, openApp }) => {
  const page = await openSettings({ backend, openApp }, { verification: 'none' });

  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScreen(page, 'settings-appearance', WITH_DARK_MODE);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Pause my profile' }).click();
  await page.getByRole('button', { name: 'Pause profile' }).click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await captureScreen(page, 'settings-pause-offline');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('switch', { name: 'Show my city' }).click();
  await captureScreen(page, 'settings-offline');
});

test('settings of a family-only account', async ({ backend, openApp }) => {
  const page = await openApp({
    account: await backend.createRelative({ email: createEmail('hansa') }),
  });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Become a member' })).toBeVisible();
  await captureScreen(page, 'settings-family');

  await page.getByRole('button', { name: 'Change your name' }).click();
  await expect(page.getByLabel('Your first name')).toBeVisible();
  await captureScreen(page, 'settings-family-name');
});

test('settings of a moderator', async ({ backend, openApp }) => {
  const page = await openApp({
    account: await backend.createModerator({ email: createEmail('maya') }),
  });

  await page.getByRole('button', { name: 'Profile and settings' }).click();
  await expect(page.getByRole('button', { name: 'Appearance' })).toBeVisible();
  await captureScreen(page, 'settings-moderator');
});

test('deletion of a suspended account', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createMember({ status: 'suspended' }) });

  await page.getByRole('button', { name: /Delete/ }).click();
  await expect(page.getByText('prevents a new sign-up')).toBeVisible();
  await captureScreen(page, 'settings-delete-suspended');
});
