import { readFileSync } from 'node:fs';

import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { describe, expect, test } from 'vitest';

const CATALOG_DIRECTORIES = ['mobile/src/locales', 'functions/src/locales'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const SCRIPT_BY_LANGUAGE = {
  hi: 'Devanagari',
  gu: 'Gujarati',
  pa: 'Gurmukhi',
  ta: 'Tamil',
  si: 'Sinhala',
};

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`)
  );
}

function readCatalog(directory, languageCode) {
  const url = new URL(`../${directory}/${languageCode}.json`, import.meta.url);
  return new Map(flattenCatalog(JSON.parse(readFileSync(url, 'utf8'))));
}

/** Returns the keys that `languageCode` needs: those of `english`, with each of its plural forms. */
function listExpectedKeys(english, languageCode) {
  const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
  const keys = [...english.keys()].flatMap(key =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : key
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}|<\/?\w+>/g))].sort().join();
}

describe.each(CATALOG_DIRECTORIES)('%s', directory => {
  const english = readCatalog(directory, 'en');

  test.each(UI_LANGUAGE_CODES)('%s has every key and plural form, and no other', languageCode => {
    const keys = [...readCatalog(directory, languageCode).keys()].sort();

    expect(keys).toEqual(listExpectedKeys(english, languageCode));
  });

  // Hindi, Gujarati, Punjabi and Sinhala use the `one` form for 0 too, so every form needs the count.
  test.each(UI_LANGUAGE_CODES)('%s has the placeholders of the English text', languageCode => {
    const mismatchedKeys = [...readCatalog(directory, languageCode)]
      .filter(
        ([key, text]) =>
          listPlaceholders(text) !==
          listPlaceholders(english.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')))
      )
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });

  test.each(Object.entries(SCRIPT_BY_LANGUAGE))(
    'every %s sentence is in %s',
    (languageCode, script) => {
      const scriptPattern = new RegExp(`\\p{Script=${script}}`, 'u');
      const untranslatedKeys = [...readCatalog(directory, languageCode)]
        .filter(([, text]) => /\b[a-z]+ [a-z]+\b/.test(text) && !scriptPattern.test(text))
        .map(([key]) => key);

      expect(untranslatedKeys).toEqual([]);
    }
  );
});
