export function formatDistance(t, distanceKm) {
  return Math.round(distanceKm) === 0
    ? t('places.distanceUnderOneKm')
    : t('places.distance', { distanceKm: Math.round(distanceKm) });
}
