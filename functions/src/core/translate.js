import i18next from 'i18next';

import en from '../locales/en.json' with { type: 'json' };
import gu from '../locales/gu.json' with { type: 'json' };
import hi from '../locales/hi.json' with { type: 'json' };
import pa from '../locales/pa.json' with { type: 'json' };
import si from '../locales/si.json' with { type: 'json' };
import ta from '../locales/ta.json' with { type: 'json' };

const i18n = i18next.createInstance();
i18n.init({
  resources: Object.fromEntries(
    Object.entries({ en, gu, hi, pa, si, ta }).map(([code, translation]) => [code, { translation }])
  ),
  fallbackLng: 'en',
  initAsync: false,
  // Mail is plain text, and the `html` template tag escapes pages.
  interpolation: { escapeValue: false },
});

/** Returns i18next's `t` for `languageCode`. */
export function getTranslator(languageCode) {
  return i18n.getFixedT(languageCode);
}
