import { useOperationMutation } from '../useOperationMutation';

// One action can change several of these: a suspension also empties both queues of that member.
const MODERATION_QUERIES = [
  'getModerationCounts',
  'listVerificationQueue',
  'listPhotoQueue',
  'listReports',
  'findAccounts',
  'getAccountRecord',
  'listAuditEntries',
];

/** Returns the mutation of a moderator's operation. Hidden lists refetch when they are next shown. */
export function useModerationAction(operation, options) {
  return useOperationMutation(operation, { invalidates: MODERATION_QUERIES, ...options });
}
