import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { SafetySheet } from '../safety/SafetySheet';
import { formatNameAndAge } from './memberText';
import { hasProfileActions, ProfileActions } from './ProfileActions';
import { ProfileBody, ProfileSkeleton, useHeroHeight } from './ProfileBody';
import { ProfileHeader } from './ProfileHeader';
import { UnavailableMember } from './UnavailableMember';

// The header turns opaque this far above the photo's bottom edge, before text reaches the buttons.
const HEADER_CLEARANCE = 140;

export function ProfileDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, isUnavailable } = useMemberProfile(route.params.userId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const opaqueHeaderOffset = useHeroHeight() - HEADER_CLEARANCE;
  if (isUnavailable) return <UnavailableMember />;

  const member = query.data;
  const isPeer = Boolean(member) && member.relationship.state !== 'self';
  return (
    <Screen
      hasTopInset={false}
      isPadded={false}
      onScroll={event => setIsHeaderOpaque(event.nativeEvent.contentOffset.y > opaqueHeaderOffset)}
      header={
        <ProfileHeader
          title={member && formatNameAndAge(t, member)}
          isOpaque={isHeaderOpaque}
          onOpenMenu={isPeer ? () => setIsMenuOpen(true) : null}
        />
      }
      footer={member && hasProfileActions(member) ? <ProfileActions member={member} /> : null}
    >
      <QueryBoundary query={query} skeleton={<ProfileSkeleton />}>
        {data => <ProfileBody member={data} />}
      </QueryBoundary>
      {isPeer && (
        <SafetySheet
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          userId={member.userId}
          firstName={member.firstName}
          conversationId={member.relationship.matchId ?? undefined}
        />
      )}
    </Screen>
  );
}
