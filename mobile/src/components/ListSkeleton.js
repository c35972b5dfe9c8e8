import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function ListSkeleton({ rowCount = 5, style }) {
  const styles = useStyles();
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={24} />
          <View style={styles.lines}>
            <Skeleton width="45%" />
            <Skeleton width="75%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
