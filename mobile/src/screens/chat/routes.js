import { useUnreadMessageCount } from '../../hooks/chat/useConversations';
import { AUDIENCE } from '../../navigation/audiences';
import { ChatsScreen } from './ChatsScreen';
import { ChatSync } from './ChatSync';
import { ConversationScreen } from './ConversationScreen';

const audiences = [AUDIENCE.MEMBER];

export const chatRoutes = {
  screens: [{ name: 'Conversation', component: ConversationScreen, audiences }],
  tabs: [{ name: 'Chats', component: ChatsScreen, useBadgeCount: useUnreadMessageCount }],
  overlays: [{ component: ChatSync, audiences }],
};
