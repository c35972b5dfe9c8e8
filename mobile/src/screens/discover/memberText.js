/** Joins independent facts, skipping absent ones: "Leicester · 6 km away". */
export function joinFacts(facts) {
  return facts.filter(Boolean).join(' · ');
}

export function formatNameAndAge(t, { firstName, age }) {
  return t('common.nameAndAge', { name: firstName, age });
}

/** Returns null for a member whose city is hidden. */
export function formatDistance(t, distanceKm) {
  if (distanceKm === null) return null;
  return distanceKm === 0 ? t('discover.nearby') : t('discover.distance', { distanceKm });
}

export function formatLocation(t, { city, distanceKm }) {
  return joinFacts([city, formatDistance(t, distanceKm)]);
}

/** Returns the accessible name of a card. */
export function describeMember(t, member) {
  return joinFacts([
    formatNameAndAge(t, member),
    member.isVerified && t('common.idVerified'),
    formatLocation(t, member),
    t(`profile.tradition.${member.tradition}`),
    t('discover.compatible', { percent: member.compatibility }),
  ]);
}
