import { PagedList } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useInterestList } from '../../hooks/interests/useInterests';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { InterestsEmptyState } from './InterestsEmptyState';
import { RECEIVED_PHOTO_HEIGHT, ReceivedCard } from './ReceivedCard';

function ReceivedSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1, 2, 3].map(index => (
        <Skeleton
          key={index}
          width="48%"
          height={RECEIVED_PHOTO_HEIGHT + 100}
          radius={radii.card}
        />
      ))}
    </SkeletonGroup>
  );
}

export function ReceivedList() {
  const styles = useStyles();
  const columnCount = useIsCompactLayout() ? 1 : 2;
  const columnStyles = columnCount === 2 ? [styles.leftCard, styles.rightCard] : [];

  return (
    <PagedList
      {...useInterestList('received')}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <ReceivedCard member={item} style={[styles.card, columnStyles[index % 2]]} />
      )}
      skeleton={<ReceivedSkeleton />}
      emptyState={<InterestsEmptyState direction="received" />}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  card: { marginBottom: spacing.md },
  leftCard: { marginRight: spacing.md / 2 },
  rightCard: { marginLeft: spacing.md / 2 },
}));
