import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useTheme } from '../../styles/ThemeProvider';

/** A large card, a section title and a second card: the outline of every family screen. */
export function FamilySkeleton() {
  const { radii, spacing } = useTheme();
  return (
    <SkeletonGroup style={{ gap: spacing.lg }}>
      <Skeleton height={190} radius={radii.card} />
      <Skeleton width={140} height={20} />
      <Skeleton height={132} radius={radii.card} />
    </SkeletonGroup>
  );
}
