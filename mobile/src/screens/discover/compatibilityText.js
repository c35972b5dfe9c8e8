const MAX_LISTED_VALUE_COUNT = 3;

function listValues(t, values, fallbackKey) {
  const listedValues = values.filter(Boolean).slice(0, MAX_LISTED_VALUE_COUNT);
  return listedValues.length > 0 ? [...new Set(listedValues)].join(', ') : t(fallbackKey);
}

function getHabitsKey({ isDrinkingSame, isSmokingSame }) {
  if (isDrinkingSame && isSmokingSame) return 'compatibility.lifestyle.sameHabits';
  if (isDrinkingSame || isSmokingSame) return 'compatibility.lifestyle.someHabits';
  return 'compatibility.lifestyle.differentHabits';
}

/** Returns the short text beside each bar, from the result of `describeCompatibility`. */
export function formatReasons(t, { zodiac, culture, diet, lifestyle }) {
  const cultureValues = [
    culture.tradition && t(`profile.tradition.${culture.tradition}`),
    culture.community,
    ...culture.languages.map(code => t(`profile.language.${code}`)),
  ];
  return {
    zodiac: t(`compatibility.zodiac.${zodiac.element ?? zodiac.reason}`),
    culture: listValues(t, cultureValues, 'compatibility.culture.different'),
    diet: t(`compatibility.diet.${diet.diet ?? diet.reason}`),
    lifestyle: listValues(
      t,
      lifestyle.tags.map(tag => t(`profile.tag.${tag}`)),
      getHabitsKey(lifestyle)
    ),
  };
}

export function formatVerdict(t, total) {
  if (total >= 75) return t('compatibility.verdict.high');
  return t(total >= 50 ? 'compatibility.verdict.medium' : 'compatibility.verdict.low');
}
