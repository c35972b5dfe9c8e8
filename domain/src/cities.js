const SECTION_MARKER = '#';
const ASCII_PATTERN = /^[ -~]*$/;
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;
// Letters that have no Unicode decomposition into a base letter and an accent.
const ASCII_BY_LETTER = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** Returns `text` in lower case, without Latin accents, with one space between words. */
export function createCitySearchKey(text) {
  let key = text.toLowerCase();
  if (!ASCII_PATTERN.test(key)) {
    key = key
      .normalize('NFD')
      .replace(LATIN_ACCENT_PATTERN, '')
      .replace(/[øłđıßæ]/g, letter => ASCII_BY_LETTER[letter]);
  }
  return key
    .replace(/[.'‘’`]/g, '')
    .replace(/[\s,()/–-]+/g, ' ')
    .trim();
}

/**
 * Parses the text of data/cities.tsv into cities, most populous first.
 * A section row holds the region, country and time zone of the city rows below it.
 */
export function parseCities(tsvText) {
  const cities = [];
  let section;
  for (const row of tsvText.trim().split(/\r?\n/)) {
    const columns = row.split('\t');
    if (columns[0] === SECTION_MARKER) {
      const [, region, country, countryCode, timeZone] = columns;
      section = { region, country, countryCode, timeZone };
    } else {
      const [id, name, lat, lng, populationThousands, ...aliases] = columns;
      cities.push({
        id,
        name,
        lat: Number(lat),
        lng: Number(lng),
        population: Number(populationThousands) * 1000,
        aliases,
        ...section,
      });
    }
  }
  return cities.sort((cityA, cityB) => cityB.population - cityA.population);
}
