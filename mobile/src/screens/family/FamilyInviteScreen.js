import { isGroupFull } from '@toran/domain/family';
import { formatInviteCode } from '@toran/domain/inviteCode';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { useFamilyGroup } from '../../hooks/family/useFamilyGroups';
import { useFamilyInvite } from '../../hooks/family/useFamilyInvite';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTheme } from '../../styles/ThemeProvider';
import { MissingGroupScreen } from './FamilyGroupScreen';
import { FamilyHero } from './FamilyHero';
import { FamilyPromises } from './FamilyPromises';
import { InviteCodeCard } from './InviteCodeCard';

function InviteSkeleton() {
  const { t } = useTranslation();
  const { radii } = useTheme();
  return (
    <>
      <FamilyHero title={t('family.invite.title')} message={t('family.invite.message')} />
      <SkeletonGroup>
        <Skeleton height={120} radius={radii.card} />
      </SkeletonGroup>
      <FamilyPromises />
    </>
  );
}

function ShareButtons({ invite, groupName }) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const { profile } = useSession();
  const { formatDate } = useDateFormat();
  const { showToast, showErrorToast } = useToast();

  function shareInvite() {
    const message = t('family.invite.shareMessage', {
      name: profile.firstName,
      groupName,
      url: invite.url,
      code: formatInviteCode(invite.code),
      date: formatDate(invite.expiresAt),
    });
    shareService.shareText({ message }).catch(showErrorToast);
  }

  function copyCode() {
    setStringAsync(invite.code).then(() => showToast(t('common.copied')), showErrorToast);
  }

  return (
    <>
      <Button label={t('family.invite.share')} icon="share-social" onPress={shareInvite} />
      <Button
        label={t('family.invite.copy')}
        icon="copy-outline"
        variant="tonal"
        onPress={copyCode}
      />
    </>
  );
}

function InviteMenu({ isBusy, onRenew, onRevoke }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        isLoading={isBusy}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('family.invite.codeLabel')}
        actions={[
          {
            label: t('family.invite.renew'),
            caption: t('family.invite.renewCaption'),
            icon: 'refresh',
            onPress: onRenew,
          },
          {
            label: t('family.invite.revoke'),
            caption: t('family.invite.revokeCaption'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: onRevoke,
          },
        ]}
      />
    </>
  );
}

function InactiveInviteNotice({ invite }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const message = invite
    ? t('family.invite.expired', { date: formatDate(invite.expiresAt) })
    : t('family.invite.none');
  return <Notice tone="accent" icon="time-outline" message={message} />;
}

export function FamilyInviteScreen({ route }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { groupId } = route.params;
  const groupQuery = useFamilyGroup(groupId);
  const { inviteQuery, renewal, revocation } = useFamilyInvite(groupId);
  const currentTime = useCurrentTime();
  const group = groupQuery.data;
  if (!group) return <MissingGroupScreen groupQuery={groupQuery} />;

  const invite = inviteQuery.data?.invite;
  const isActive = Boolean(invite) && invite.expiresAt > currentTime;
  const revokeInvite = () => revocation.mutate({ groupId }, { onError: showErrorToast });
  const renewInvite = () =>
    renewal.mutate(
      { groupId },
      { onSuccess: () => showToast(t('family.invite.renewed')), onError: showErrorToast }
    );

  const menu = isActive && (
    <InviteMenu
      isBusy={renewal.isPending || revocation.isPending}
      onRenew={renewInvite}
      onRevoke={revokeInvite}
    />
  );
  const footer = isActive ? (
    <ShareButtons invite={invite} groupName={group.name} />
  ) : (
    <Button label={t('family.invite.renew')} isLoading={renewal.isPending} onPress={renewInvite} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('family.group.inviteFamily')} right={menu} />}
      footer={inviteQuery.data && footer}
    >
      <QueryBoundary query={inviteQuery} skeleton={<InviteSkeleton />}>
        {() => (
          <>
            <FamilyHero title={t('family.invite.title')} message={t('family.invite.message')} />
            {isGroupFull(group) && <Notice tone="accent" message={t('family.invite.full')} />}
            {isActive ? (
              <InviteCodeCard invite={invite} />
            ) : (
              <InactiveInviteNotice invite={invite} />
            )}
            <FamilyPromises />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
