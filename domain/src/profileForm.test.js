import { expect, test } from 'vitest';

import {
  convertFormToDetails,
  convertProfileToForm,
  createProfileFormSchema,
  EMPTY_PROFILE_FORM,
} from './profileForm.js';

const DETAILS = {
  seeking: ['man'],
  cityId: '2644668',
  geoHash: 'gcr5q',
  tradition: 'jain',
  community: '',
  languages: ['en'],
  intent: 'match',
  birthTime: '19:05',
  birthCityId: '1275339',
  zodiacSign: null,
  diet: 'vegan',
  drinks: 'no',
  smokes: false,
  lifestyleTags: [],
  bio: '',
};
const PROFILE = { ...DETAILS, birthDate: '1995-03-21', city: 'Leicester', birthPlace: 'Mumbai' };

function listProblems(values) {
  const { error } = createProfileFormSchema(Object.keys(values)).safeParse(values);
  return error?.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`) ?? [];
}

test.each([
  [{ day: '', month: 3, year: '1995' }, 'incompleteDate'],
  [{ day: '21', month: 3, year: '95' }, 'incompleteDate'],
  [{ day: '31', month: 2, year: '1995' }, 'impossibleDate'],
  [{ day: '1', month: 1, year: String(new Date().getFullYear() - 17) }, 'underAge'],
])('the birth date %j has the problem %s', (birthDateParts, expectedProblem) => {
  expect(listProblems({ birthDateParts })).toEqual([`birthDateParts: ${expectedProblem}`]);
});

test.each([
  [null, ['zodiac.method: selectOne']],
  ['birthDetails', ['zodiac.timeParts: invalidTime', 'zodiac.birthCity: selectCity']],
  ['manual', ['zodiac.sign: selectOne']],
  ['none', []],
])('an empty zodiac section with method=%s has the problems %j', (method, expectedProblems) => {
  expect(listProblems({ zodiac: { ...EMPTY_PROFILE_FORM.zodiac, method } })).toEqual(
    expectedProblems
  );
});

test('each consent is required', () => {
  expect(
    listProblems({ consent: { terms: true, sensitiveData: true, familySharing: false } })
  ).toEqual(['consent.familySharing: consentRequired']);
});

test('an unchanged form converts back to the same details', () => {
  expect(convertFormToDetails(convertProfileToForm(PROFILE))).toEqual(DETAILS);
});

test('birth details typed earlier are not sent once a sign is chosen by hand', () => {
  const values = convertProfileToForm(PROFILE);

  const details = convertFormToDetails({
    ...values,
    zodiac: { ...values.zodiac, method: 'manual', sign: 'leo' },
  });

  expect(details).toMatchObject({ birthTime: null, birthCityId: null, zodiacSign: 'leo' });
});
