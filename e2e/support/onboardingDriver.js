import { expect } from '@playwright/test';

import { renderPortrait } from '../../dev/fixtures/media.js';
import { getTranslator } from './variants.js';

/** Returns the actions that fill in onboarding on `page`, in the language of `variant`. */
export function createOnboardingDriver(page, variant) {
  const t = getTranslator(variant);
  const clickControl = (role, key) => page.getByRole(role, { name: t(key), exact: true }).click();
  const fillField = (key, text) =>
    page.getByRole('textbox', { name: t(key), exact: true }).fill(text);

  // Some languages give the same answer label to several questions.
  function chooseAnswer(questionKey, answerKey) {
    return page
      .getByRole('radiogroup', { name: t(`${questionKey}.label`), exact: true })
      .getByRole('radio', { name: t(`${questionKey}.${answerKey}`), exact: true })
      .click();
  }

  async function chooseCity(labelKey, query, cityName) {
    await clickControl('button', labelKey);
    await page.getByPlaceholder(t('cities.search')).fill(query);
    await page.getByRole('dialog').getByRole('button', { name: cityName }).first().click();
  }

  return {
    clickControl,
    fillField,

    async continueToStep(step) {
      await clickControl('button', 'common.continue');
      await expect(
        page.getByRole('progressbar', { name: t('common.stepOf', { step, stepCount: 5 }) })
      ).toBeVisible();
    },

    async fillBasics({ firstName = 'Anjali', year = '1997', city = 'Leicester' } = {}) {
      await fillField('profileForm.firstName.label', firstName);
      await fillField('profileForm.birthDate.day', '21');
      await clickControl('button', 'profileForm.birthDate.month');
      await page.getByRole('dialog').getByRole('radio').nth(2).click();
      await fillField('profileForm.birthDate.year', year);
      await clickControl('radio', 'profile.gender.woman');
      await clickControl('checkbox', 'profile.seeking.man');
      await chooseCity('profileForm.city.label', city, city);
    },

    async fillRoots({ community = 'Gujarati' } = {}) {
      await clickControl('radio', 'profile.tradition.jain');
      await fillField('profileForm.community.label', community);
      await clickControl('button', 'profileForm.languages.label');
      await clickControl('checkbox', 'profile.language.en');
      await clickControl('checkbox', 'profile.language.gu');
      await clickControl('button', 'common.done');
      await clickControl('radio', 'profile.intent.match');
    },

    async fillBirthDetails() {
      await clickControl('radio', 'profileForm.zodiac.method.birthDetails');
      await fillField('profileForm.birthTime.hour', '7');
      await fillField('profileForm.birthTime.minute', '30');
      await clickControl('radio', 'profileForm.birthTime.am');
      await chooseCity('profileForm.birthPlace.label', 'Bombay', 'Mumbai');
      await expect(page.getByText(t('profileForm.zodiac.result'))).toBeVisible();
    },

    async fillLifestyle() {
      await clickControl('radio', 'profile.diet.vegetarian');
      await chooseAnswer('profileForm.drinks', 'no');
      await chooseAnswer('profileForm.smokes', 'false');
      await clickControl('checkbox', 'profile.tag.seva');
      await clickControl('checkbox', 'profile.tag.hiking');
    },

    async pickPhotos(buffers) {
      await clickControl('button', 'photos.add');
      const chooserPromise = page.waitForEvent('filechooser');
      await clickControl('button', 'photos.chooseFromLibrary');
      await (
        await chooserPromise
      ).setFiles(
        buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }))
      );
    },

    async addPortraits(styleIndexes) {
      await this.pickPhotos(
        await Promise.all(styleIndexes.map(index => renderPortrait('woman-01', index)))
      );
      const position = styleIndexes.length;
      await expect(
        page.getByRole('button', { name: t('photos.tile', { position }) })
      ).toBeVisible();
    },

    async acceptConsents() {
      for (const purpose of ['terms', 'sensitiveData', 'familySharing']) {
        await clickControl('checkbox', `onboarding.consent.${purpose}`);
      }
    },
  };
}
