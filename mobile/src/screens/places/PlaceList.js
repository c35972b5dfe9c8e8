import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Text } from '../../components/Text';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { createStyles } from '../../styles/createStyles';
import { PlaceRow } from './PlaceRow';

// Sized for the half-open sheet, which is too short for the EmptyState illustration.
function EmptyList({ isFiltered }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = isFiltered ? 'noResults' : 'emptyArea';
  return (
    <View style={styles.empty}>
      <IconTile
        icon={isFiltered ? 'search' : 'map-outline'}
        tone="primary"
        shape="arch"
        size={56}
      />
      <Text variant="subheading" role="heading" align="center">
        {t(`places.list.${state}.title`)}
      </Text>
      <Text variant="secondary" align="center">
        {t(`places.list.${state}.message`)}
      </Text>
    </View>
  );
}

function SuggestButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireVerification = useVerificationGate();
  const styles = useStyles();
  return (
    <Button
      label={t('places.suggest.title')}
      icon="add"
      variant="tonal"
      onPress={() => requireVerification() && navigation.navigate('SuggestPlace')}
      style={styles.suggestButton}
    />
  );
}

/** The content of the list sheet. `explorer` is the result of `usePlaceExplorer`. */
export function PlaceList({ explorer, checkedInPlaceIds, header }) {
  const styles = useStyles();
  const { areaQuery, entries, isAroundDevice, query, category } = explorer;
  return (
    <BottomSheetFlatList
      data={entries}
      keyExtractor={entry => entry.place.id}
      renderItem={({ item }) => (
        <PlaceRow
          entry={item}
          hasDistance={isAroundDevice}
          isCheckedIn={checkedInPlaceIds.includes(item.place.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryBoundary query={areaQuery}>
          {() => <EmptyList isFiltered={Boolean(query.trim() || category)} />}
        </QueryBoundary>
      }
      ListFooterComponent={SuggestButton}
      // Each page of 20 rendered rows costs a request for its visitor counts.
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  header: { gap: spacing.sm },
  empty: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  suggestButton: { marginTop: spacing.lg },
}));
