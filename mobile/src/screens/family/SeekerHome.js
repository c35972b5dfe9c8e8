import { useNavigation } from '@react-navigation/native';
import { MAX_OWNED_GROUP_COUNT } from '@toran/domain/family';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CountBadge } from '../../components/CountBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../contexts/SessionContext';
import { useDueProposals } from '../../hooks/family/useProposals';
import { FamilyHero } from './FamilyHero';
import { FamilyPromises } from './FamilyPromises';
import { GroupNameSheet } from './GroupNameSheet';
import { GroupSummary } from './GroupSummary';

function JoinedGroups({ groups, dueProposals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (groups.length === 0) return null;

  return (
    <ListGroup title={t('family.home.joinedGroups')}>
      {groups.map(({ id, name }) => {
        const count = dueProposals.filter(proposal => proposal.groupId === id).length;
        return (
          <ListRow
            key={id}
            icon="people"
            iconTone="accent"
            isStrong
            title={name}
            caption={count > 0 ? t('family.home.dueCount', { count }) : t('family.home.noneDue')}
            right={count > 0 && <CountBadge count={count} />}
            onPress={() => navigation.navigate('FamilyGroup', { groupId: id })}
          />
        );
      })}
    </ListGroup>
  );
}

function Introduction({ onCreate, onJoin }) {
  const { t } = useTranslation();
  return (
    <>
      <FamilyHero title={t('family.home.introTitle')} message={t('family.home.introMessage')} />
      <FamilyPromises />
      <Button label={t('family.home.createGroup')} icon="add" onPress={onCreate} />
      <Button label={t('family.home.haveInvite')} variant="tonal" onPress={onJoin} />
    </>
  );
}

/** The Family tab of a member: their own groups in full, and the groups in which they vote. */
export function SeekerHome({ groups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const dueProposals = useDueProposals();
  const [isCreating, setIsCreating] = useState(false);
  const ownedGroups = groups.filter(group => group.ownerUserId === userId);
  const startCreating = () => setIsCreating(true);
  const openJoinScreen = () => navigation.navigate('JoinFamily');

  const joinedGroupList = (
    <JoinedGroups
      groups={groups.filter(group => group.ownerUserId !== userId)}
      dueProposals={dueProposals}
    />
  );
  const isJoinedListFirst = dueProposals.length > 0 || ownedGroups.length === 0;

  return (
    <>
      {isJoinedListFirst && joinedGroupList}
      {ownedGroups.map(group => (
        <GroupSummary key={group.id} group={group} />
      ))}
      {!isJoinedListFirst && joinedGroupList}
      {ownedGroups.length === 0 ? (
        <Introduction onCreate={startCreating} onJoin={openJoinScreen} />
      ) : (
        <ListGroup>
          {ownedGroups.length < MAX_OWNED_GROUP_COUNT && (
            <ListRow
              icon="add"
              title={t('family.home.createAnotherGroup')}
              onPress={startCreating}
            />
          )}
          <ListRow
            icon="key-outline"
            title={t('family.home.haveInvite')}
            onPress={openJoinScreen}
          />
        </ListGroup>
      )}
      <GroupNameSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={groupId => navigation.navigate('FamilyInvite', { groupId })}
      />
    </>
  );
}
