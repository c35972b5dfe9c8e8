import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, useWindowDimensions } from 'react-native';

import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useCheckedInPlaceIds } from '../../hooks/places/useCheckIns';
import { useDeviceLocation } from '../../hooks/places/useDeviceLocation';
import { usePlaceExplorer } from '../../hooks/places/usePlaceExplorer';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { CitySheet } from '../profile/CitySheet';
import { SacredConnectBanner } from '../sacredConnect/SacredConnectBanner';
import { CategoryChips } from './CategoryChips';
import { CityResults } from './CityResults';
import { LocationNotice } from './LocationNotice';
import { MapControls } from './map/MapControls';
import { MapLegend } from './map/MapLegend';
import { PlacesMap } from './map/PlacesMap';
import { PlaceList } from './PlaceList';
import { PlaceListSheet, SNAP_INDEX } from './PlaceListSheet';

const HALF_SHEET_FRACTION = 0.52;
// The search field with its margins, at the default text size.
const INITIAL_SEARCH_HEIGHT = 76;
// Three buttons, their gap and the legend. On a shorter map, the controls would cover the pins.
const MIN_MAP_HEIGHT_FOR_CONTROLS = 170;

export function PlacesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const location = useDeviceLocation();
  const explorer = usePlaceExplorer(location.position);
  const checkedInPlaceIds = useCheckedInPlaceIds();
  const sheetRef = useRef(null);
  const [size, setSize] = useState(windowSize);
  const [searchHeight, setSearchHeight] = useState(INITIAL_SEARCH_HEIGHT);
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const { camera, maxZoom, setCamera } = explorer;
  const halfSheetHeight = Math.round(size.height * HALF_SHEET_FRACTION);
  const areControlsDocked =
    size.height - halfSheetHeight - searchHeight < MIN_MAP_HEIGHT_FOR_CONTROLS;

  function showCity({ lat, lng }) {
    Keyboard.dismiss();
    explorer.setSearchText('');
    setCamera({ lat, lng });
    sheetRef.current.snapToIndex(SNAP_INDEX.half);
  }

  function showOwnPosition() {
    setCamera(null);
    location.locateDevice();
  }

  const controls = (
    <MapControls
      camera={camera}
      maxZoom={maxZoom}
      isLocating={location.isLocating}
      onCameraChange={setCamera}
      onLocate={location.permission?.status === 'granted' ? showOwnPosition : null}
      top={searchHeight}
      isDocked={areControlsDocked}
    />
  );
  const listHeader = (
    <>
      {explorer.query.trim() ? (
        <CityResults query={explorer.query} onSelect={showCity} />
      ) : (
        <>
          <LocationNotice location={location} onCitySearch={() => setIsCitySheetOpen(true)} />
          <SacredConnectBanner />
        </>
      )}
      <CategoryChips category={explorer.category} onChange={explorer.setCategory} />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('tabs.places')} />} isScrollable={false} isPadded={false}>
      <View style={styles.map} onLayout={event => setSize(event.nativeEvent.layout)}>
        <PlacesMap
          size={size}
          visibleRange={{ top: searchHeight, bottom: size.height - halfSheetHeight }}
          camera={camera}
          maxZoom={maxZoom}
          entries={explorer.entries}
          position={location.position}
          checkedInPlaceIds={checkedInPlaceIds}
          onCameraChange={setCamera}
        />
        <View
          style={styles.search}
          onLayout={event => setSearchHeight(event.nativeEvent.layout.height)}
        >
          <SearchField
            label={t('places.searchPlaceholder')}
            placeholder={t(
              isCompact ? 'places.searchPlaceholderShort' : 'places.searchPlaceholder'
            )}
            value={explorer.searchText}
            onChangeText={explorer.setSearchText}
            onFocus={() => sheetRef.current.snapToIndex(SNAP_INDEX.expanded)}
          />
        </View>
        {!areControlsDocked && controls}
        <PlaceListSheet
          ref={sheetRef}
          halfHeight={halfSheetHeight}
          expandedHeight={size.height - searchHeight}
          legend={<MapLegend camera={camera} />}
          controls={areControlsDocked && controls}
        >
          <PlaceList
            explorer={explorer}
            checkedInPlaceIds={checkedInPlaceIds}
            header={listHeader}
          />
        </PlaceListSheet>
      </View>
      <CitySheet
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}
        title={t('places.location.searchByCity')}
        onSelect={showCity}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  search: { paddingVertical: spacing.md, paddingHorizontal: spacing.screen },
}));
