import { useUnreadItemIds } from './useInbox';

export function useUnreadInboxCount() {
  return useUnreadItemIds().length;
}
