import { MAX_PHOTO_COUNT } from '@toran/domain/imageLimits';

import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { createStyles } from '../../../styles/createStyles';
import { useTheme } from '../../../styles/ThemeProvider';

export function PhotoGridSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
        <Skeleton key={index} width="31.5%" height={138} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: 0,
  },
}));
