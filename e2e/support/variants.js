import { readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { REPOSITORY_ROOT } from '../../dev/stack/stackConfig.js';

const DEFAULT_VARIANT = {
  name: 'default',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  languageCode: 'en',
  locale: 'en-GB',
  textScalePercent: 100,
};

/** Device settings under which a screen can be opened. */
export const VARIANTS = {
  default: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  largeText: {
    ...DEFAULT_VARIANT,
    name: 'large-text',
    viewport: { width: 320, height: 640 },
    textScalePercent: 200,
  },
  gujarati: { ...DEFAULT_VARIANT, name: 'gujarati', languageCode: 'gu', locale: 'gu-IN' },
  tamil: { ...DEFAULT_VARIANT, name: 'tamil', languageCode: 'ta', locale: 'ta-IN' },
};

export const MAIN_VARIANTS = Object.values(VARIANTS);

/** The remaining languages, and the widest script with large text. */
export const LANGUAGE_VARIANTS = [
  { ...DEFAULT_VARIANT, name: 'hindi', languageCode: 'hi', locale: 'hi-IN' },
  { ...DEFAULT_VARIANT, name: 'punjabi', languageCode: 'pa', locale: 'pa-IN' },
  { ...DEFAULT_VARIANT, name: 'sinhala', languageCode: 'si', locale: 'si-LK' },
  { ...VARIANTS.largeText, name: 'tamil-large-text', languageCode: 'ta', locale: 'ta-IN' },
];

function readCatalog(languageCode) {
  const catalogPath = path.join(REPOSITORY_ROOT, `mobile/src/locales/${languageCode}.json`);
  return { translation: JSON.parse(readFileSync(catalogPath, 'utf8')) };
}

/** Returns a `t` function for the app's strings in the language of `variant`. */
export function getTranslator({ languageCode } = DEFAULT_VARIANT) {
  const instance = i18next.createInstance();
  instance.init({
    lng: languageCode,
    fallbackLng: 'en',
    resources: { en: readCatalog('en'), [languageCode]: readCatalog(languageCode) },
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
