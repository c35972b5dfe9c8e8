import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { createStyles } from '../../styles/createStyles';
import { useDiscoverCardHeight } from './DiscoverCard';

export function DiscoverSkeleton() {
  const styles = useStyles();
  const height = useDiscoverCardHeight();
  return (
    <SkeletonGroup style={styles.list}>
      {[0, 1].map(index => (
        <View key={index} style={[styles.card, { height }]}>
          <Skeleton width="45%" height={28} />
          <Skeleton width="55%" />
          <Skeleton width="75%" height={30} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.md },
  card: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
}));
