import { isProfileListed } from '@toran/domain/eligibility';

/** Returns whether the seeker's family may see the candidate. Either profile can be null. */
export function isCandidateAvailable(candidateProfile, seekerProfile) {
  return (
    seekerProfile?.status === 'active' &&
    isProfileListed(candidateProfile) &&
    candidateProfile.intent !== 'community'
  );
}
