import { createMessagePreview } from '@toran/domain/chat';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useAnnouncement } from '../useAnnouncement';

/** Has the screen reader speak `message` if it is an unread text from the peer. */
export function useIncomingAnnouncement({ kind, senderId, readAt, body }, peerName) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isIncoming = kind === 'text' && senderId !== userId && !readAt && Boolean(peerName);
  useAnnouncement(
    isIncoming && t('chat.message.received', { name: peerName, text: createMessagePreview(body) })
  );
}
