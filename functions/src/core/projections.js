// The allowlists of what one user can learn about another. No projection holds a birth date, birth
// time, birth place, geohash, e-mail address, phone number or unrounded distance.
import { calculateAge, getAgeReferenceDate } from '@toran/domain/age';
import { calculateCompatibility, describeCompatibility } from '@toran/domain/compatibility';
import { calculateGeoHashDistanceKm } from '@toran/domain/distance';
import { isProfileListed } from '@toran/domain/eligibility';

import { isSeparated } from './exclusions.js';
import { projectPhoto } from './photoUrls.js';

export function getApprovedPhotos(profile) {
  return profile.photos.filter(photo => photo.status === 'approved');
}

export function getProfileAge({ clock }, profile) {
  return calculateAge(profile.birthDate, getAgeReferenceDate(clock.getTime()));
}

/** Returns whether the viewer may see `profile`. A match keeps a paused or unverified one visible. */
export function isProfileVisible(profile, { viewerId, exclusions }) {
  if (profile?.status !== 'active' || isSeparated(exclusions, profile.userId)) return false;
  return (
    profile.userId === viewerId ||
    isProfileListed(profile) ||
    exclusions.matchedIds.includes(profile.userId)
  );
}

/** For a row in a visitor list. */
export function projectVisitor(context, profile) {
  const [primaryPhoto] = getApprovedPhotos(profile);
  return {
    userId: profile.userId,
    firstName: profile.firstName,
    photo: primaryPhoto ? projectPhoto(context, primaryPhoto) : null,
  };
}

/** For a chat row, a chat header and the match screen. */
export function projectSummary(context, profile) {
  return {
    ...projectVisitor(context, profile),
    age: getProfileAge(context, profile),
    isVerified: profile.verification === 'verified',
  };
}

/** For a card in Discover, My city and Interests. */
export function projectCard(context, profile, viewerProfile) {
  return {
    ...projectSummary(context, profile),
    city: profile.showCity ? profile.city : null,
    distanceKm: profile.showCity
      ? calculateGeoHashDistanceKm(viewerProfile.geoHash, profile.geoHash)
      : null,
    tradition: profile.tradition,
    community: profile.community,
    diet: profile.diet,
    intent: profile.intent,
    compatibility: calculateCompatibility(viewerProfile, profile).total,
  };
}

/** For Profile Detail. */
export function projectDetail(context, profile, viewerProfile) {
  return {
    ...projectCard(context, profile, viewerProfile),
    bio: profile.bio,
    languages: profile.languages,
    zodiacSign: profile.zodiacSign,
    drinks: profile.drinks,
    smokes: profile.smokes,
    lifestyleTags: profile.lifestyleTags,
    photos: getApprovedPhotos(profile).map(photo => projectPhoto(context, photo)),
    compatibilityParts: calculateCompatibility(viewerProfile, profile),
    compatibilityReasons: describeCompatibility(viewerProfile, profile),
  };
}

/** For relatives: the reduced profile, without user id or photo. */
export function projectFamilyCard(context, profile, seekerProfile) {
  return {
    firstName: profile.firstName,
    age: getProfileAge(context, profile),
    city: profile.showCity ? profile.city : null,
    tradition: profile.tradition,
    compatibility: calculateCompatibility(seekerProfile, profile).total,
  };
}

/** For Sacred Connect: coarse enough that a card cannot be matched with a Discover card. */
export function projectAnonymousCard(context, profile, compatibility) {
  const rangeStart = Math.floor(getProfileAge(context, profile) / 5) * 5;
  return {
    tradition: profile.tradition,
    ageRange: { min: Math.max(rangeStart, 18), max: rangeStart + 4 },
    compatibility: Math.round(compatibility / 10) * 10,
  };
}
