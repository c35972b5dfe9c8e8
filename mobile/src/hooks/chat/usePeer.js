import { getPeerIdFromPairId } from '@toran/domain/pairId';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useMemberSummary } from '../useMemberSummaries';

/**
 * Returns the other participant as `{ userId, name, photo, isVerified, isDeleted, isUnavailable }`.
 * `name` is undefined while it loads, and a translated substitute when the profile is gone.
 */
export function usePeer(conversationId, conversationStatus) {
  const { t } = useTranslation();
  const userId = getPeerIdFromPairId(conversationId, useSession().userId);
  const { data: summary, isError, isPaused } = useMemberSummary(userId);
  const isDeleted = conversationStatus === 'readOnly';
  const hasLoadFailed = isError || isPaused;

  return useMemo(() => {
    if (isDeleted) return { userId, name: t('common.deletedUser'), isDeleted, isUnavailable: true };
    if (!summary) return { userId, name: hasLoadFailed ? t('chat.unknownMember') : undefined };
    if (!summary.isAvailable)
      return { userId, name: t('chat.unavailableMember'), isUnavailable: true };
    return {
      userId,
      name: summary.firstName,
      photo: summary.photo,
      isVerified: summary.isVerified,
    };
  }, [userId, summary, isDeleted, hasLoadFailed, t]);
}
