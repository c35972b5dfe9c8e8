import { createPortraitMember, createPortraitPhoto } from '../../dev/fixtures/media.js';
import { captureScreen, expect, getTranslator, MAIN_VARIANTS, test } from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';
import { denyPhotoLibrary } from '../support/specimenCamera.js';

const PROFILE = {
  seeking: ['man'],
  tradition: 'jain',
  community: 'Gujarati',
  languages: ['en', 'gu'],
  bio: 'Hospital pharmacist, born in Leicester. I dance all nine nights of Navratri.',
};

async function openEditProfile(openApp, { account, variant }) {
  const t = getTranslator(variant);
  const page = await openApp({ account, variant });
  await page.getByRole('button', { name: t('common.profileAndSettings') }).click();
  await page.getByRole('button', { name: t('settings.editProfile') }).click();
  await expect(page.getByRole('button', { name: t('editProfile.changePhotos') })).toBeVisible();
  return page;
}

for (const variant of MAIN_VARIANTS) {
  test(`profile editing, ${variant.name}`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const photos = [
      await createPortraitPhoto(backend, 'woman-01'),
      await createPortraitPhoto(backend, 'woman-01', { styleIndex: 1 }),
      await createPortraitPhoto(backend, 'woman-01', { styleIndex: 3, status: 'pending' }),
    ];
    const account = await backend.createMember({ ...PROFILE, photos });
    const page = await openEditProfile(openApp, { account, variant });
    await captureScreen(page, 'profile-edit');

    await page.getByRole('button', { name: t('editProfile.changePhotos') }).click();
    await expect(page.getByRole('button', { name: t('photos.add') })).toBeVisible();
    await captureScreen(page, 'profile-photos');
  });
}

test('profile editing states', async ({ backend, openApp }) => {
  const account = await createPortraitMember(backend, 'woman-01', { ...PROFILE, photoCount: 3 });
  const page = await openEditProfile(openApp, { account });

  await pressButton(page, 'Change your photos');
  await pressButton(page, 'Photo 3');
  await captureScreen(page, 'profile-state-photo-actions');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'profile-state-photo-delete');
  await pressButton(page, 'Cancel');

  const t = getTranslator();
  await denyPhotoLibrary(page);
  await pressButton(page, t('photos.add'));
  await captureScreen(page, 'profile-state-photo-source');
  await pressButton(page, t('photos.chooseFromLibrary'));
  await waitForText(page, t('errors.PHOTO_LIBRARY_DENIED'));
  await captureScreen(page, 'profile-state-photo-access-denied');
  await pressButton(page, 'Back');

  await pressButton(page, 'Name, birth date and gender');
  await page.getByRole('textbox', { name: 'First name' }).fill('Anju');
  await captureScreen(page, 'profile-state-identity');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-state-identity-warning');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-state-unsaved');
});

test('profile editing while verification is pending', async ({ backend, openApp }) => {
  const account = await createPortraitMember(backend, 'woman-01', {
    photoCount: 2,
    verification: 'pending',
  });
  const page = await openEditProfile(openApp, { account });

  await page.getByRole('button', { name: 'Change your photos' }).click();
  await expect(page.getByRole('button', { name: 'Photo 2' })).toBeVisible();
  await captureScreen(page, 'profile-state-photos-locked');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Name, birth date and gender' }).click();
  await captureScreen(page, 'profile-state-identity-locked');
});

test('dragging a photo to the front makes it the main photo', async ({ backend, openApp }) => {
  const account = await createPortraitMember(backend, 'woman-01', { photoCount: 3 });
  const page = await openEditProfile(openApp, { account });
  await page.getByRole('button', { name: 'Change your photos' }).click();
  await page.getByRole('button', { name: 'Photo 3' }).hover();
  const target = await page.getByRole('button', { name: 'Photo 1' }).boundingBox();

  await page.mouse.down();
  // The capture also outlasts the hold that starts a drag.
  await captureScreen(page, 'profile-state-photo-lifted');
  await page.mouse.move(target.x + 20, target.y + target.height / 2, { steps: 20 });
  await captureScreen(page, 'profile-state-photo-dragged');
  await page.mouse.up();

  await expect
    .poll(async () => (await backend.getDocument(`profiles/${account.userId}`)).photos[0].id)
    .toBe(account.profile.photos[2].id);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
