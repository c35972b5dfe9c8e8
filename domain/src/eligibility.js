/** Returns whether `profile` (possibly null) exists, is active and is verified. */
export function isProfileVerified(profile) {
  return profile?.status === 'active' && profile.verification === 'verified';
}

/** Returns whether `profile` (possibly null) may be shown to members who have no link to it. */
export function isProfileListed(profile) {
  return isProfileVerified(profile) && !profile.isPaused;
}

/** Returns whether each profile's `seeking` includes the other's `gender`. */
function isSeekingMutual(profileA, profileB) {
  return profileA.seeking.includes(profileB.gender) && profileB.seeking.includes(profileA.gender);
}

/** Returns whether the two profiles may be offered to each other as a match. */
export function isMatchEligible(profileA, profileB) {
  return (
    profileA.intent !== 'community' &&
    profileB.intent !== 'community' &&
    isSeekingMutual(profileA, profileB)
  );
}

/** Returns whether `profile` publicly lives in the city of `viewerProfile`. */
export function isShownInViewerCity(viewerProfile, profile) {
  return profile.showCity && profile.cityId === viewerProfile.cityId;
}
