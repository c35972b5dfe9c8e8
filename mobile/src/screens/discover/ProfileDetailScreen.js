import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { createStyles } from '../../styles/createStyles';
import { SafetySheet } from '../safety/SafetySheet';
import { hasProfileActions, ProfileActions } from './ProfileActions';
import { ProfileBody, ProfileSkeleton } from './ProfileBody';
import { UnavailableMember } from './UnavailableMember';

function FloatingHeader({ onBack, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.statusBarBackdrop, { height: top }]} />
      <View style={[styles.header, { top }]}>
        <IconButton
          icon="chevron-back"
          variant="surface"
          style={styles.button}
          label={t('common.back')}
          onPress={onBack}
        />
        {onOpenMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="surface"
            style={styles.button}
            label={t('common.more')}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </>
  );
}

export function ProfileDetailScreen({ navigation, route }) {
  const { query, isUnavailable } = useMemberProfile(route.params.userId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (isUnavailable) return <UnavailableMember />;

  const member = query.data;
  const isPeer = Boolean(member) && member.relationship.state !== 'self';
  return (
    <Screen
      hasTopInset={false}
      isPadded={false}
      header={
        <FloatingHeader
          onBack={() => navigation.goBack()}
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

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  // Keeps the status bar legible over a photo and over scrolled text.
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    opacity: 0.7,
    backgroundColor: colors.background,
  },
  button: { borderRadius: radii.full, boxShadow: shadows.raised },
  header: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
