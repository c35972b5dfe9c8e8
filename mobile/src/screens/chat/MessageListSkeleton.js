import { StyleSheet } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';

const BUBBLES = [
  { width: '68%', height: 68, alignSelf: 'flex-start' },
  { width: '56%', height: 48, alignSelf: 'flex-end' },
  { width: '44%', height: 48, alignSelf: 'flex-start' },
  { width: '72%', height: 68, alignSelf: 'flex-end' },
];

export function MessageListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {BUBBLES.map(({ alignSelf, ...size }) => (
        <Skeleton key={size.width} {...size} radius={20} style={{ alignSelf }} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: 8, paddingVertical: 20 },
});
