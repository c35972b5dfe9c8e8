import { deleteConversations, leaveConversationsIfDeleted } from './deleteConversations.js';
import { exportMessages } from './exportMessages.js';
import { markMessagesRead } from './markMessagesRead.js';
import { setMessageReaction } from './setMessageReaction.js';
import { syncConversation } from './syncConversation.js';

export const chatFeature = {
  operations: { markMessagesRead, setMessageReaction },
  triggers: { syncConversation },
  lifecycle: {
    handleProfileChange: leaveConversationsIfDeleted,
    exportAccountData: exportMessages,
    deleteAccountData: deleteConversations,
  },
};
