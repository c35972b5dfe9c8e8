import { renderPortrait } from '../../dev/fixtures/media.js';
import { captureScreen, expect, MAIN_VARIANTS, test } from '../support/index.js';
import { createOnboardingDriver } from '../support/onboardingDriver.js';

for (const variant of MAIN_VARIANTS) {
  test(`onboarding steps, ${variant.name}`, async ({ backend, openApp }) => {
    const page = await openApp({ account: await backend.createAccount(), variant });
    const onboarding = createOnboardingDriver(page, variant);

    await onboarding.fillBasics();
    await captureScreen(page, 'onboarding-1-basics');
    await onboarding.continueToStep(2);
    await onboarding.fillRoots();
    await captureScreen(page, 'onboarding-2-roots');
    await onboarding.continueToStep(3);
    await onboarding.fillBirthDetails();
    await captureScreen(page, 'onboarding-3-moon-sign');
    await onboarding.continueToStep(4);
    await onboarding.fillLifestyle();
    await captureScreen(page, 'onboarding-4-lifestyle');
    await onboarding.continueToStep(5);
    await onboarding.addPortraits([0, 1]);
    await captureScreen(page, 'onboarding-5-photos');
    await onboarding.acceptConsents();
    await captureScreen(page, 'onboarding-5-consent');
  });
}

test('onboarding step 1 states', async ({ backend, openApp }) => {
  const account = await backend.createAccount();
  const page = await openApp({ account, query: { location: 'denied' } });
  const onboarding = createOnboardingDriver(page);

  await onboarding.clickControl('button', 'onboarding.menu.label');
  await captureScreen(page, 'onboarding-state-account-menu');
  await onboarding.clickControl('button', 'common.close');
  await onboarding.clickControl('button', 'common.continue');
  await captureScreen(page, 'onboarding-state-missing-answers');

  await onboarding.clickControl('button', 'profileForm.city.label');
  await captureScreen(page, 'onboarding-state-city');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await captureScreen(page, 'onboarding-state-location-denied');
  await page.getByPlaceholder('Search for a city').fill('lon');
  await expect(page.getByText('Ontario, Canada')).toBeVisible();
  await captureScreen(page, 'onboarding-state-city-results');
  await page.getByPlaceholder('Search for a city').fill('zzzzzz');
  await captureScreen(page, 'onboarding-state-city-no-results');
  await onboarding.clickControl('button', 'common.close');

  await onboarding.fillBasics({ year: String(new Date().getFullYear() - 16) });
  await expect(page.getByText('You must be 18 or older to use Toran.')).toBeVisible();
  await captureScreen(page, 'onboarding-state-under-age');
});

test('onboarding sign and upload states', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  const onboarding = createOnboardingDriver(page);
  await onboarding.fillBasics();
  await onboarding.continueToStep(2);
  await onboarding.fillRoots();
  await onboarding.continueToStep(3);

  await onboarding.clickControl('radio', 'profileForm.zodiac.method.manual');
  await onboarding.clickControl('radio', 'profile.zodiac.leo');
  await captureScreen(page, 'onboarding-state-manual-sign');
  await onboarding.continueToStep(4);
  await onboarding.fillLifestyle();
  await onboarding.continueToStep(5);
  await onboarding.clickControl('button', 'onboarding.photos.submit');
  await captureScreen(page, 'onboarding-state-no-photo');

  const routePromise = new Promise(resolve => page.route('**/processImage', resolve));
  await onboarding.pickPhotos([await renderPortrait('woman-01')]);
  const route = await routePromise;
  await captureScreen(page, 'onboarding-state-uploading');
  await route.abort();
  await expect(page.getByText('Not added', { exact: true })).toBeVisible();
  await captureScreen(page, 'onboarding-state-upload-failed');
});
