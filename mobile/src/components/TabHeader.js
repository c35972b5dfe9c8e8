import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../contexts/SessionContext';
import { useUnreadInboxCount } from '../hooks/notifications/useUnreadInboxCount';
import { useOwnAvatar } from '../hooks/useOwnAvatar';
import { AUDIENCE } from '../navigation/audiences';
import { createStyles } from '../styles/createStyles';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadInboxCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('common.inbox')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { photo, name } = useOwnAvatar();
  return (
    <PressableScale
      aria-label={t('common.profileAndSettings')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.avatarTarget}
    >
      <Avatar photo={photo} name={name} size={38} />
    </PressableScale>
  );
}

export function TabHeader({ title, right }) {
  const { audience } = useSession();
  const styles = useStyles();

  // Moderators receive no notifications, and family-only accounts have Settings as a tab.
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {right}
      {audience !== AUDIENCE.MODERATOR && <InboxButton />}
      {audience !== AUDIENCE.FAMILY && <SettingsButton />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
  avatarTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
