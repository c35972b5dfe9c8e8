import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../contexts/SessionContext';
import { useFamilyGroup, useFamilyPeople } from '../../hooks/family/useFamilyGroups';
import { ConfirmOperationSheet } from './ConfirmOperationSheet';
import { FallbackScreen } from './FallbackScreen';
import { GroupNameSheet } from './GroupNameSheet';
import { GroupProposals } from './GroupProposals';
import { MemberList } from './MemberList';

const EXIT_ACTIONS = {
  owner: { key: 'delete', operation: 'deleteFamilyGroup', icon: 'trash-outline' },
  member: { key: 'leave', operation: 'leaveFamilyGroup', icon: 'exit-outline' },
};

function GroupActions({ group, isOwner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { key, operation, icon } = isOwner ? EXIT_ACTIONS.owner : EXIT_ACTIONS.member;

  return (
    <>
      <ListGroup>
        {isOwner && (
          <ListRow
            icon="create-outline"
            title={t('family.group.rename')}
            onPress={() => setOpenSheet('rename')}
          />
        )}
        <ListRow
          icon={icon}
          iconTone="error"
          isDestructive
          title={t(`family.group.${key}`)}
          onPress={() => setOpenSheet('exit')}
        />
      </ListGroup>
      <GroupNameSheet isOpen={openSheet === 'rename'} onClose={closeSheet} group={group} />
      <ConfirmOperationSheet
        isOpen={openSheet === 'exit'}
        onClose={closeSheet}
        operation={operation}
        input={{ groupId: group.id }}
        title={t(`family.group.${key}Title`, { groupName: group.name })}
        message={t(`family.group.${key}Message`)}
        confirmLabel={t(`family.group.${key}`)}
        onSuccess={() => navigation.popTo('Tabs', { screen: 'Family' })}
      />
    </>
  );
}

function GroupDetails({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const getPerson = useFamilyPeople(group);
  const isOwner = group.ownerUserId === userId;
  const memberList = <MemberList group={group} getPerson={getPerson} />;

  return (
    <Screen
      header={<ScreenHeader title={group.name} />}
      footer={
        isOwner && (
          <Button
            label={t('family.group.inviteFamily')}
            icon="person-add"
            onPress={() => navigation.navigate('FamilyInvite', { groupId: group.id })}
          />
        )
      }
    >
      {isOwner && memberList}
      <GroupProposals group={group} getPerson={getPerson} />
      {!isOwner && memberList}
      <GroupActions group={group} isOwner={isOwner} />
    </Screen>
  );
}

export function MissingGroupScreen({ groupQuery }) {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      query={groupQuery}
      title={t('family.group.goneTitle')}
      message={t('family.group.goneMessage')}
    />
  );
}

export function FamilyGroupScreen({ route }) {
  const groupQuery = useFamilyGroup(route.params.groupId);
  if (!groupQuery.data) return <MissingGroupScreen groupQuery={groupQuery} />;
  return <GroupDetails group={groupQuery.data} />;
}
