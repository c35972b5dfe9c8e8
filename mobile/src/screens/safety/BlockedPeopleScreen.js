import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useBlockedMembers, useUnblockMember } from '../../hooks/safety/useBlockedMembers';
import { useDateFormat } from '../../hooks/useDateFormat';

function UnblockConfirmation({ member: { userId, firstName: name }, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const unblock = useUnblockMember({
    onSuccess() {
      onClose();
      showToast(t('safety.unblock.done', { name }));
    },
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('safety.unblock.title', { name })}
      message={t('safety.unblock.message')}
      confirmLabel={t('safety.unblock.action')}
      isLoading={unblock.isPending}
      error={unblock.error}
      onConfirm={() => unblock.mutate({ userId })}
      onClose={onClose}
    />
  );
}

function BlockedMemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  return (
    <ListRow
      isStrong
      title={member.firstName}
      caption={t('safety.blockedPeople.blockedOn', { date: formatDate(member.createdAt) })}
      left={<Avatar name={member.firstName} />}
      value={
        <Text variant="label" color="primary">
          {t('safety.unblock.action')}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const blockedMembers = useBlockedMembers();
  const [selectedMember, setSelectedMember] = useState(null);

  return (
    <Screen
      header={<ScreenHeader title={t('safety.blockedPeople.title')} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={blockedMembers}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => (
          <BlockedMemberRow member={item} onPress={() => setSelectedMember(item)} />
        )}
        hasDividers
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="secondary"
            title={t('safety.blockedPeople.emptyTitle')}
            message={t('safety.blockedPeople.emptyMessage')}
          />
        }
      />
      {selectedMember && (
        <UnblockConfirmation member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
