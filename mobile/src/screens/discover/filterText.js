import { MAX_AGE } from '@toran/domain/age';

export function formatDistanceFilter(t, maxDistanceKm) {
  return maxDistanceKm === null
    ? t('discover.filters.anywhere')
    : t('discover.filters.within', { distanceKm: maxDistanceKm });
}

export function formatAgeFilter(t, { minAge, maxAge }) {
  return t(maxAge === MAX_AGE ? 'discover.filters.ageFrom' : 'discover.filters.ageRange', {
    minAge,
    maxAge,
  });
}
