import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { PressableScale } from '../../components/PressableScale';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useOperationPages } from '../../hooks/useOperationPages';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { useIsNarrowLayout } from '../../styles/useIsNarrowLayout';

const MIN_TILE_WIDTH = 76;
const ARCH_ASPECT_RATIO = 1.25;

function useTileLayout() {
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.screen + spacing.md;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + spacing.md));
  const columnCount = useIsNarrowLayout() ? 2 : Math.max(2, fittingCount);
  return { columnCount, tileWidth: Math.floor(rowWidth / columnCount - spacing.md) };
}

function VisitorTile({ visitor, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const styles = useStyles();
  return (
    <PressableScale
      onPress={() => navigation.navigate('ProfileDetail', { userId: visitor.userId })}
      style={[styles.tile, { width }]}
    >
      <ArchPhoto photo={visitor.photo} name={visitor.firstName} width={width} />
      <Text variant="captionStrong" align="center">
        {visitor.userId === userId ? t('common.you') : visitor.firstName}
      </Text>
    </PressableScale>
  );
}

function VisitorGrid({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnCount, tileWidth } = useTileLayout();
  const visitors = query.data?.pages.flatMap(page => page.items);

  if (!visitors && query.isPaused) {
    return <Notice icon="cloud-offline-outline" message={t('places.visitors.offline')} />;
  }
  if (!visitors) {
    return query.error ? null : (
      <SkeletonGroup style={styles.grid}>
        {Array.from({ length: columnCount }, (_, index) => (
          <Skeleton key={index} width={tileWidth} height={tileWidth * ARCH_ASPECT_RATIO} />
        ))}
      </SkeletonGroup>
    );
  }
  if (visitors.length === 0) {
    return <Notice icon="people-outline" message={t('places.visitors.empty')} />;
  }
  return (
    <View style={styles.grid}>
      {visitors.map(visitor => (
        <VisitorTile key={visitor.userId} visitor={visitor} width={tileWidth} />
      ))}
    </View>
  );
}

export function PlaceVisitors({ placeId, visitorCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Never fresh, so that a block or a changed setting shows when the screen regains focus.
  const query = useOperationPages('listPlaceVisitors', { placeId }, { staleTime: 0 });

  return (
    <View style={styles.section}>
      <SectionTitle
        title={
          visitorCount > 0
            ? t('places.visitors.count', { count: visitorCount })
            : t('places.visitors.title')
        }
        caption={t('places.visitors.caption')}
      />
      <VisitorGrid query={query} />
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {query.hasNextPage && (
        <Button
          label={t('places.showMore')}
          variant="outline"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { gap: spacing.xs },
}));
