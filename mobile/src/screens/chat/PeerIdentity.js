import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

/** The icon shows through when there is no photo, or none that can load while offline. */
export function PeerAvatar({ peer, size }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Icon name="person" size={size * 0.45} color="outline" />
      {peer.photo && (
        <Photo
          photo={peer.photo}
          size="small"
          contentPosition={{ top: '20%', left: '50%' }}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </View>
  );
}

export function PeerName({ peer, ...textProps }) {
  const styles = useStyles();
  if (!peer.name) return <Skeleton width={96} />;
  return (
    <Text numberOfLines={1} style={styles.name} {...textProps}>
      {peer.name}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { backgroundColor: colors.transparent },
  name: { flexShrink: 1 },
}));
