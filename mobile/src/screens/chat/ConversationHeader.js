import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useSession } from '../../contexts/SessionContext';
import { createStyles } from '../../styles/createStyles';
import { CallButtons } from '../calls/CallButtons';
import { SafetySheet } from '../safety/SafetySheet';
import { PeerAvatar, PeerName } from './PeerIdentity';

// Below this window width, the name needs the avatar's space.
const MIN_WIDTH_FOR_AVATAR = 350;

export function ConversationHeader({ conversationId, peer, canSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile } = useSession();
  const { width } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openProfile = () => navigation.navigate('ProfileDetail', { userId: peer.userId });

  const extraActions = [
    !peer.isUnavailable && {
      label: t('chat.menu.viewProfile'),
      icon: 'person-outline',
      onPress: openProfile,
    },
    canSend &&
      profile.intent !== 'community' && {
        label: t('chat.menu.propose'),
        caption: t('chat.menu.proposeCaption'),
        icon: 'people-outline',
        onPress: () => navigation.navigate('Propose', { candidateUserId: peer.userId }),
      },
  ];
  const buttons = (
    <>
      {canSend && <CallButtons conversationId={conversationId} />}
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <>
      <ScreenHeader hasBorder right={buttons} style={styles.header}>
        <View style={styles.identity}>
          <Pressable
            role="button"
            aria-label={peer.name ?? t('chat.menu.viewProfile')}
            accessibilityHint={t('chat.menu.viewProfile')}
            disabled={peer.isUnavailable}
            onPress={openProfile}
            style={({ pressed }) => [styles.peer, pressed && styles.pressed]}
          >
            {width >= MIN_WIDTH_FOR_AVATAR && <PeerAvatar peer={peer} size={40} />}
            <PeerName peer={peer} variant="headerName" />
          </Pressable>
          {peer.isVerified && <VerifiedBadge size={16} />}
        </View>
      </ScreenHeader>
      <SafetySheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        userId={peer.userId}
        firstName={peer.name ?? t('chat.unknownMember')}
        conversationId={conversationId}
        isPeerDeleted={peer.isDeleted}
        extraActions={extraActions}
      />
    </>
  );
}

const useStyles = createStyles(({ opacities, sizes, spacing }) => ({
  header: { paddingRight: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  peer: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: opacities.pressed },
}));
