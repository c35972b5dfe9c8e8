import { splitWords, getCanonicalWord } from '@toran/domain/placeNames';
import { roundPosition } from '@toran/domain/places';
import { z } from 'zod';

const RELIGION_PATTERN = /\b(hindu|buddhis|jain|sikh)/i;
const CULTURAL_AMENITIES = ['community_centre', 'social_centre', 'arts_centre'];
const LIFECYCLE_KEYS = ['disused', 'abandoned', 'ruins'];

const exportSchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });
const elementSchema = z.looseObject({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int().positive(),
  tags: z.record(z.string(), z.string()).default({}),
});
const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** An input problem that the operator can fix; printed without a stack trace. */
export class ImportError extends Error {}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(
      `The export is not valid JSON (${error.message}). Download it again with [out:json].`
    );
  }
}

function cleanText(text = '') {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function getName(tags) {
  return cleanText(tags['name:en']) || cleanText(tags.name) || cleanText(tags.official_name);
}

function getCategory(tags) {
  const nameWords = splitWords(getName(tags)).map(getCanonicalWord);
  if (CULTURAL_AMENITIES.includes(tags.amenity)) {
    return 'cultural_centre';
  }
  if (tags.amenity !== 'place_of_worship' && tags.amenity !== 'monastery') {
    return null;
  }
  if (/sikh/i.test(tags.religion)) {
    return 'gurdwara';
  }
  const isMonastery = [tags.amenity, tags.building, ...nameWords].includes('monastery');
  return isMonastery ? 'monastery' : 'temple';
}

/** Reads the position from `out` (nodes), `out center`, `out bb` or `out geom` output. */
function getPosition({ lat, lon, center, bounds }) {
  const boundsCenter = bounds && {
    lat: (bounds.minlat + bounds.maxlat) / 2,
    lon: (bounds.minlon + bounds.maxlon) / 2,
  };
  const { data: point } = pointSchema.safeParse(center ?? boundsCenter ?? { lat, lon });
  return point && roundPosition({ lat: point.lat, lng: point.lon });
}

function formatAddress(tags) {
  const street = tags['addr:street'] && `${tags['addr:housenumber'] ?? ''} ${tags['addr:street']}`;
  const parts = [street, tags['addr:city'] ?? tags['addr:suburb'], tags['addr:postcode']];
  return parts.map(cleanText).filter(Boolean).join(', ') || cleanText(tags['addr:full']);
}

function getSkipReason(element) {
  const { tags } = element;
  if (!RELIGION_PATTERN.test(tags.religion ?? '')) {
    return 'other or missing religion';
  }
  if (!getCategory(tags)) {
    return 'unsupported amenity';
  }
  if (LIFECYCLE_KEYS.some(key => tags[key] === 'yes') || tags.access === 'private') {
    return 'closed or private';
  }
  if (!getName(tags)) {
    return 'no name';
  }
  return getPosition(element) ? null : 'missing or invalid position';
}

/** Parses Overpass JSON into `{ candidates, skippedElements: [{ label, reason }] }`. */
export function parseOverpassExport(text) {
  const { data } = exportSchema.safeParse(parseJson(text));
  if (!data) {
    throw new ImportError(
      'The export has no "elements" array. Expected raw Overpass JSON, not GeoJSON.'
    );
  }
  // After a timeout, Overpass answers with the elements found so far and this remark.
  if (data.remark?.includes('error')) {
    throw new ImportError(`The export is incomplete: remark="${data.remark}".`);
  }
  const candidates = [];
  const skippedElements = [];
  data.elements.forEach((rawElement, index) => {
    const { data: element } = elementSchema.safeParse(rawElement);
    if (!element) {
      skippedElements.push({ label: `elements[${index}]`, reason: 'malformed element' });
      return;
    }
    const { type, id, tags } = element;
    const reason = getSkipReason(element);
    if (reason) {
      skippedElements.push({ label: `${type}/${id}`, reason });
      return;
    }
    candidates.push({
      id: `osm-${type}-${id}`,
      providerId: `osm:${type}/${id}`,
      name: getName(tags),
      category: getCategory(tags),
      ...getPosition(element),
      address: formatAddress(tags),
    });
  });
  return { candidates, skippedElements };
}
