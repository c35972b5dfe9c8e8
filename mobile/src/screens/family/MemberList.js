import { getMemberCount, MAX_GROUP_MEMBER_COUNT } from '@toran/domain/family';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../contexts/SessionContext';
import { ConfirmOperationSheet } from './ConfirmOperationSheet';

export function MemberList({ group, getPerson }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  // The person outlives `isOpen`, so that the title stays while the sheet animates away.
  const [removal, setRemoval] = useState({ isOpen: false, person: null });
  const isOwner = group.ownerUserId === userId;
  const people = group.viewerIds.map(getPerson).filter(person => !isOwner || person.relation);
  const memberCount = getMemberCount(group);

  return (
    <>
      <ListGroup
        title={t('family.group.members')}
        caption={t('family.group.relativeCount', { memberCount, maxCount: MAX_GROUP_MEMBER_COUNT })}
      >
        {people.length === 0 && (
          <ListRow icon="people-outline" iconTone="accent" title={t('family.group.noMembers')} />
        )}
        {people.map(person => (
          <ListRow
            key={person.userId}
            isStrong
            left={<Avatar photo={person.photo} name={person.firstName} />}
            title={person.userId === userId ? t('common.you') : person.firstName}
            caption={
              person.relation ? t(`family.relation.${person.relation}`) : t('family.group.owner')
            }
            right={
              isOwner && (
                <IconButton
                  icon="person-remove-outline"
                  color="textSecondary"
                  label={t('family.group.removeMember', { name: person.firstName })}
                  onPress={() => setRemoval({ isOpen: true, person })}
                />
              )
            }
          />
        ))}
      </ListGroup>
      <ConfirmOperationSheet
        isOpen={removal.isOpen}
        onClose={() => setRemoval(current => ({ ...current, isOpen: false }))}
        operation="removeFamilyMember"
        input={{ groupId: group.id, userId: removal.person?.userId }}
        title={t('family.group.removeTitle', { name: removal.person?.firstName })}
        message={t('family.group.removeMessage')}
        confirmLabel={t('common.remove')}
      />
    </>
  );
}
