import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useTheme } from '../../styles/ThemeProvider';

export function PeerAvatar({ peer, size }) {
  const { colors } = useTheme();
  if (peer.photo) return <Avatar photo={peer.photo} size={size} />;

  const circleStyle = { width: size, height: size, backgroundColor: colors.surfaceMuted };
  return (
    <View style={[styles.placeholder, circleStyle, { borderRadius: size / 2 }]}>
      <Icon name="person" size={size * 0.45} color="outline" />
    </View>
  );
}

export function PeerName({ peer, ...textProps }) {
  if (!peer.name) return <Skeleton width={96} />;
  return (
    <View style={styles.nameRow}>
      <Text numberOfLines={1} style={styles.name} {...textProps}>
        {peer.name}
      </Text>
      {peer.isVerified && <VerifiedBadge size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  name: { flexShrink: 1 },
});
