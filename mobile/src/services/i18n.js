import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

const STORAGE_KEY = 'languageCode';

// A catalog is evaluated only when its language is selected.
const CATALOG_LOADERS = {
  en: () => require('../locales/en.json'),
  gu: () => require('../locales/gu.json'),
  hi: () => require('../locales/hi.json'),
  pa: () => require('../locales/pa.json'),
  si: () => require('../locales/si.json'),
  ta: () => require('../locales/ta.json'),
};

const catalogBackend = {
  type: 'backend',
  init() {},
  read: (languageCode, namespace, callback) => callback(null, CATALOG_LOADERS[languageCode]()),
};

function getDeviceLanguageCode() {
  const languageCodes = getLocales().map(locale => locale.languageCode);
  return languageCodes.find(code => UI_LANGUAGE_CODES.includes(code)) ?? 'en';
}

/** Returns an i18next instance in the chosen language, or else the device's. */
export async function createI18n() {
  const i18n = createInstance().use(catalogBackend);
  await i18n.init({
    lng: (await AsyncStorage.getItem(STORAGE_KEY)) ?? getDeviceLanguageCode(),
    fallbackLng: 'en',
    supportedLngs: UI_LANGUAGE_CODES,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export async function saveLanguage(i18n, languageCode) {
  await i18n.changeLanguage(languageCode);
  await AsyncStorage.setItem(STORAGE_KEY, languageCode);
}
