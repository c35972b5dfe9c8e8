import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCell } from '../../components/ListCell';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useOwnCheckIns } from '../../hooks/places/useCheckIns';
import { addBatchIds, usePlace } from '../../hooks/places/usePlaceData';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { CategoryTile } from './CategoryTile';
import { getCheckInVisibility } from './getCheckInVisibility';
import { RemoveCheckInSheet } from './RemoveCheckInSheet';

function CheckInRow({ checkIn, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const styles = useStyles();
  const { placeId, batchIds, expiresAt } = checkIn;
  const place = usePlace(placeId, batchIds).data;
  const name = place?.name ?? t('places.myCheckIns.unknownPlace');
  const facts = [
    t('places.checkedInUntil', { date: formatDate(expiresAt) }),
    t(`places.visibility.${getCheckInVisibility(checkIn)}`),
  ];

  return (
    <View style={styles.row}>
      <ListRow
        isStrong
        title={name}
        caption={facts.join('\n')}
        left={<CategoryTile category={place?.category ?? 'temple'} />}
        hasChevron={false}
        onPress={() => navigation.navigate('PlaceDetail', { placeId })}
        style={styles.place}
      />
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('places.myCheckIns.remove', { name })}
        onPress={() => onRemove(placeId)}
      />
    </View>
  );
}

export function MyCheckInsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useOwnCheckIns();
  const [removedPlaceId, setRemovedPlaceId] = useState(null);

  const emptyState = (
    <EmptyState
      icon="location-outline"
      title={t('places.myCheckIns.emptyTitle')}
      message={t('places.myCheckIns.emptyMessage')}
      actionLabel={t('places.myCheckIns.findPlaces')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Places' })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('places.myCheckIns.title')} />}
      isScrollable={false}
      isPadded={false}
    >
      <FlashList
        data={addBatchIds(query.data ?? [], checkIn => checkIn.placeId)}
        keyExtractor={checkIn => checkIn.placeId}
        renderItem={({ item }) => <CheckInRow checkIn={item} onRemove={setRemovedPlaceId} />}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          query.data?.length > 0 ? (
            <Text variant="secondary" style={styles.caption}>
              {t('places.myCheckIns.caption')}
            </Text>
          ) : null
        }
        ListEmptyComponent={<QueryBoundary query={query}>{() => emptyState}</QueryBoundary>}
        contentContainerStyle={styles.list}
      />
      <RemoveCheckInSheet placeId={removedPlaceId} onClose={() => setRemovedPlaceId(null)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  caption: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
}));
