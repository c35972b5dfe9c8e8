const createProposalRoute = ({ proposalId }) => ({ name: 'Proposal', params: { proposalId } });
const createConversationRoute = conversationId => ({
  name: 'Conversation',
  params: { conversationId },
});
const createVerificationRoute = () => ({ name: 'Verification' });
const createPhotosRoute = () => ({ name: 'ManagePhotos' });

/** The appearance of each notification type, and the route that a tap opens. */
export const NOTIFICATION_TARGETS = {
  memberJoined: {
    icon: 'person-add-outline',
    tone: 'accent',
    createRoute: ({ groupId }) => ({ name: 'FamilyGroup', params: { groupId } }),
  },
  proposalCreated: { icon: 'people-outline', tone: 'accent', createRoute: createProposalRoute },
  voteReminder: { icon: 'time-outline', tone: 'accent', createRoute: createProposalRoute },
  proposalClosed: { icon: 'ribbon-outline', tone: 'accent', createRoute: createProposalRoute },
  interestReceived: {
    icon: 'heart-outline',
    tone: 'primary',
    createRoute: () => ({ name: 'Tabs', params: { screen: 'Interests' } }),
  },
  matchCreated: {
    icon: 'heart',
    tone: 'primary',
    createRoute: ({ matchId }) => createConversationRoute(matchId),
  },
  sacredMutual: {
    icon: 'sparkles-outline',
    tone: 'accent',
    createRoute: () => ({ name: 'SacredConnect' }),
  },
  verificationApproved: {
    icon: 'shield-checkmark-outline',
    tone: 'secondary',
    createRoute: createVerificationRoute,
  },
  verificationRejected: {
    icon: 'shield-outline',
    tone: 'error',
    createRoute: createVerificationRoute,
  },
  verificationRevoked: {
    icon: 'shield-outline',
    tone: 'error',
    createRoute: createVerificationRoute,
  },
  photoApproved: { icon: 'image-outline', tone: 'secondary', createRoute: createPhotosRoute },
  photoRemoved: { icon: 'image-outline', tone: 'error', createRoute: createPhotosRoute },
  messageReceived: {
    icon: 'chatbubble-outline',
    tone: 'primary',
    createRoute: ({ conversationId }) => createConversationRoute(conversationId),
  },
};

export function getNotificationRoute({ type, params }) {
  return NOTIFICATION_TARGETS[type].createRoute(params);
}

/** A newer server can send a type that this version of the app does not have. */
export function isKnownNotification({ type }) {
  return type in NOTIFICATION_TARGETS;
}
