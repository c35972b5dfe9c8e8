import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { beforeAll, expect, test } from 'vitest';

import { OPERATIONS } from './features.js';

const backend = useTestBackend();

// Written out, so that adding an operation or changing its access level fails until it is listed.
const OPERATION_NAMES_BY_ACCESS_LEVEL = {
  public: ['getAppConfig', 'previewFamilyInvite', 'sendSignInCode', 'verifySignInCode'],
  signedIn: ['deleteAccount', 'exportAccount', 'setLanguage'],
  active: ['linkAddress', 'setPassword'],
  personal: [
    'addProfilePhoto',
    'castVote',
    'createProfile',
    'createUpload',
    'deleteOwnPhoto',
    'getFamilyPeople',
    'getMoonSign',
    'getOwnPhotos',
    'getProposalCards',
    'joinFamilyGroup',
    'leaveFamilyGroup',
    'listClosedProposals',
    'renameRelative',
    'reorderOwnPhotos',
  ],
  member: [
    'blockMember',
    'createCheckIn',
    'createFamilyGroup',
    'createFamilyInvite',
    'declineInterest',
    'deleteFamilyGroup',
    'discoverProfiles',
    'endCall',
    'getFamilyInvite',
    'getFamilyMarkers',
    'getMemberSummaries',
    'getPlaces',
    'getProfile',
    'getVerificationStatus',
    'issueSelfiePose',
    'listAddedPlaces',
    'listBlockedMembers',
    'listCityMembers',
    'listInterests',
    'listPlaceVisitors',
    'markMatchSeen',
    'markMessagesRead',
    'remindVoters',
    'removeCheckIn',
    'removeFamilyMember',
    'renameFamilyGroup',
    'reportSacredCard',
    'revokeFamilyInvite',
    'setPlaceSacredConnect',
    'submitReport',
    'submitVerification',
    'unblockMember',
    'unmatchMember',
    'updateIdentity',
    'updateProfile',
    'updateVisibility',
    'withdrawInterest',
    'withdrawProposal',
  ],
  verified: [
    'acceptCall',
    'acceptInterest',
    'createProposal',
    'findSacredCards',
    'previewProposal',
    'refreshCall',
    'respondToSacredCard',
    'sendInterest',
    'setMessageReaction',
    'startCall',
    'suggestPlace',
  ],
  moderator: [
    'allowAddress',
    'approvePhoto',
    'approveVerification',
    'claimVerification',
    'findAccounts',
    'getAccountRecord',
    'getModerationCounts',
    'getReport',
    'getVerificationImages',
    'grantVerificationAttempt',
    'listAuditEntries',
    'listPhotoQueue',
    'listPlaceSuggestions',
    'listReports',
    'listVerificationQueue',
    'reinstateAccount',
    'rejectVerification',
    'releaseVerification',
    'removeMemberPhoto',
    'resolveReport',
    'reviewPlaceSuggestion',
    'revokeVerification',
    'suspendAccount',
  ],
};

const CALLER_FACTORIES = {
  signedOut: async () => null,
  unconfirmed: async () => ({ userId: 'without-account-document' }),
  deleted: () => backend.createMember({ status: 'deleted' }),
  revokedSession: async () => ({
    ...(await backend.createMember({ user: { tokensValidAfter: 2000 } })),
    authTime: 1000,
  }),
  suspendedMember: () => backend.createMember({ status: 'suspended' }),
  suspendedRelative: () => backend.createRelative({ status: 'suspended' }),
  suspendedModerator: () => backend.createModerator({ status: 'suspended' }),
  onboarding: () => backend.createAccount(),
  relative: () => backend.createRelative(),
  unverified: () => backend.createMember({ verification: 'none' }),
  pending: () => backend.createMember({ verification: 'pending' }),
  rejected: () => backend.createMember({ verification: 'rejected' }),
  verified: () => backend.createMember(),
  communityOnly: () => backend.createMember({ intent: 'community' }),
  moderator: () => backend.createModerator(),
};

const VERIFIED = ['verified', 'communityOnly'];
const MEMBERS = ['unverified', 'pending', 'rejected', ...VERIFIED];
const PERSONAL = ['onboarding', 'relative', ...MEMBERS];
const ACTIVE = [...PERSONAL, 'moderator'];

const ADMITTED_CALLERS_BY_ACCESS_LEVEL = {
  public: Object.keys(CALLER_FACTORIES),
  signedIn: ['suspendedMember', 'suspendedRelative', 'suspendedModerator', ...ACTIVE],
  active: ACTIVE,
  personal: PERSONAL,
  member: MEMBERS,
  verified: VERIFIED,
  moderator: ['moderator'],
};

const callers = {};

beforeAll(async () => {
  for (const [callerName, createCaller] of Object.entries(CALLER_FACTORIES)) {
    callers[callerName] = await createCaller();
  }
});

// Validation follows authorization, so only an admitted caller gets INVALID_INPUT, and nothing runs.
async function listAdmittedCallers(operationName) {
  const errorCodes = await Promise.all(
    Object.values(callers).map(caller =>
      backend.callOperation(caller, operationName, 'not an object').catch(error => error.code)
    )
  );
  return Object.keys(callers).filter((callerName, index) => errorCodes[index] === 'INVALID_INPUT');
}

test('the table lists every operation once', () => {
  const listedNames = Object.values(OPERATION_NAMES_BY_ACCESS_LEVEL).flat();

  expect(listedNames.sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(
  Object.entries(OPERATION_NAMES_BY_ACCESS_LEVEL).flatMap(([accessLevel, names]) =>
    names.map(name => [name, accessLevel])
  )
)('%s admits exactly the callers of level %s', async (operationName, accessLevel) => {
  expect(await listAdmittedCallers(operationName)).toEqual(
    ADMITTED_CALLERS_BY_ACCESS_LEVEL[accessLevel]
  );
});

test.each(['constructor', '__proto__', 'missingOperation'])(
  'refuses the operation name %s',
  async name => {
    await expect(backend.callOperation(callers.verified, name)).rejects.toMatchObject({
      code: 'UNKNOWN_OPERATION',
    });
  }
);
