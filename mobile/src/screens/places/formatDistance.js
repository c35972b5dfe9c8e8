export function formatDistance(t, distanceKm) {
  return distanceKm < 1
    ? t('places.distanceUnderOneKm')
    : t('places.distance', { distanceKm: Math.round(distanceKm) });
}
