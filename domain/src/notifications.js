/**
 * Each notification type, with its settings category and whether it is also sent by mail.
 * `params` of a notification hold only the names listed here, and never a proposal's candidate.
 */
export const NOTIFICATION_TYPES = {
  // params: groupId, groupName, firstName (the relative)
  memberJoined: { category: 'family', isMailed: false },
  // params: proposalId, groupId, firstName (the seeker)
  proposalCreated: { category: 'family', isMailed: true },
  // params: proposalId, groupId, firstName (the seeker)
  voteReminder: { category: 'family', isMailed: true },
  // params: proposalId, groupId, groupName
  proposalClosed: { category: 'family', isMailed: true },
  interestReceived: { category: 'interests', isMailed: false },
  // params: matchId
  matchCreated: { category: 'matches', isMailed: true },
  sacredMutual: { category: 'matches', isMailed: false },
  verificationApproved: { category: 'verification', isMailed: true },
  verificationRejected: { category: 'verification', isMailed: true },
  verificationRevoked: { category: 'verification', isMailed: true },
  photoApproved: { category: 'verification', isMailed: false },
  photoRemoved: { category: 'verification', isMailed: false },
  // params: conversationId. One item per conversation; raises a push and is not listed in the inbox.
  messageReceived: { category: 'messages', isMailed: false },
};

export const NOTIFICATION_CHANNELS_BY_CATEGORY = {
  messages: ['push'],
  interests: ['push'],
  matches: ['push', 'email'],
  family: ['push', 'email'],
  verification: ['push', 'email'],
};

/** Returns whether `settings` (a settings document, or undefined) allow `type` on `channel`. */
export function isNotificationEnabled(settings, type, channel) {
  const { category } = NOTIFICATION_TYPES[type];
  return settings?.notifications?.[category]?.[channel] ?? true;
}
