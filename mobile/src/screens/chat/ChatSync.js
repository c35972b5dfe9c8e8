import { useChatSync } from '../../hooks/chat/useChatSync';

export function ChatSync() {
  useChatSync();
  return null;
}
