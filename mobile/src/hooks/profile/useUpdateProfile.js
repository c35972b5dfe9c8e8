import { useOperationMutation } from '../useOperationMutation';

// Their scores, distances and eligibility depend on the viewer's profile.
const DEPENDENT_OPERATIONS = [
  'discoverProfiles',
  'listCityMembers',
  'getProfile',
  'listInterests',
  'getVerificationStatus',
];

/** Returns the mutation of an `operation` that edits the profile. */
export function useUpdateProfile(operation) {
  return useOperationMutation(operation, { invalidates: DEPENDENT_OPERATIONS });
}
