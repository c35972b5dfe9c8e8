import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { getMessage } from '../../services/chat/messageFeed';

/** Returns `loadedMessage`, or fetches the original when it is on a page that is not loaded. */
export function useQuotedMessage({ conversationId, messageId, loadedMessage }) {
  const { db } = useServices();
  const { data } = useQuery({
    queryKey: ['quotedMessage', conversationId, messageId],
    queryFn: () => getMessage(db, { conversationId, messageId }),
    enabled: !loadedMessage,
    staleTime: Infinity,
  });
  return loadedMessage ?? data;
}
