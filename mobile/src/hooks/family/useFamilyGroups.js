import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { subscribeToGroups } from '../../services/family/subscriptions';
import { useLiveQuery } from '../useLiveQuery';
import { useOperationQuery } from '../useOperationQuery';
import { useRestrictedDocument } from './useRestrictedDocument';

export function useFamilyGroups() {
  const { db } = useServices();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['familyGroups'],
    subscribe: (onData, onError) => subscribeToGroups(db, userId, onData, onError),
    isPersisted: true,
  });
}

export function useFamilyGroup(groupId) {
  return useRestrictedDocument(`familyGroups/${groupId}`);
}

/** Returns `getPerson(userId)`, whose result is `{ userId, firstName, photo, relation }`. */
export function useFamilyPeople(group) {
  const { t } = useTranslation();
  const input = { groupId: group.id };
  const { data } = useOperationQuery('getFamilyPeople', input, {
    queryKey: ['getFamilyPeople', input, group.viewerIds],
    placeholderData: keepPreviousData,
    isPersisted: true,
  });

  return function getPerson(userId) {
    const person = data?.people.find(candidate => candidate.userId === userId);
    const isInGroup = group.viewerIds.includes(userId);
    return {
      userId,
      firstName: person?.firstName ?? t(isInGroup ? 'family.relative' : 'family.formerMember'),
      photo: person?.photo ?? null,
      relation: group.members[userId]?.relation ?? null,
    };
  };
}
