import { useNavigation } from '@react-navigation/native';
import { createViewport } from '@toran/domain/mapViewport';
import { PAGE_SIZE } from '@toran/domain/limits';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { usePlaceClusters } from '../../../hooks/places/usePlaceClusters';
import { CategoryTile } from '../CategoryTile';
import { MapGestureLayer } from './MapGestureLayer';
import { MapMarkers } from './MapMarkers';
import { MapTiles } from './MapTiles';

// Drawn beyond each side, so that a pan reveals map before the next redraw.
const HORIZONTAL_OVERSCAN = 140;

/**
 * Fills a parent of `size`. The camera is at the centre of `visibleRange`, the `{ top, bottom }`
 * between the search field and the list.
 */
export function PlacesMap({
  size,
  visibleRange,
  camera,
  maxZoom,
  entries,
  position,
  checkedInPlaceIds,
  onCameraChange,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [clusterPlaces, setClusterPlaces] = useState([]);
  const focusY = (visibleRange.top + visibleRange.bottom) / 2;
  const width = size.width + 2 * HORIZONTAL_OVERSCAN;
  const height = 2 * Math.max(focusY, size.height - focusY);
  const viewport = useMemo(
    () => createViewport(camera, { width, height }),
    [camera, width, height]
  );
  const pins = usePlaceClusters(entries, viewport);

  function openPlace(place) {
    setClusterPlaces([]);
    navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  function handlePinPress({ places, lat, lng, expansionZoom }) {
    if (places.length === 1) {
      openPlace(places[0]);
    } else if (expansionZoom <= maxZoom) {
      onCameraChange({ lat, lng, zoom: expansionZoom });
    } else {
      setClusterPlaces(places.slice(0, PAGE_SIZE));
    }
  }

  return (
    <>
      <MapGestureLayer
        key={`${camera.lat},${camera.lng},${camera.zoom}`}
        viewport={viewport}
        focus={{ x: size.width / 2, y: focusY }}
        maxZoom={maxZoom}
        onCameraChange={onCameraChange}
      >
        <MapTiles viewport={viewport} />
        <MapMarkers
          viewport={viewport}
          visibleHeight={visibleRange.bottom - visibleRange.top}
          pins={pins}
          position={position}
          checkedInPlaceIds={checkedInPlaceIds}
          onPinPress={handlePinPress}
        />
      </MapGestureLayer>
      <Sheet
        isOpen={clusterPlaces.length > 0}
        onClose={() => setClusterPlaces([])}
        title={t('places.map.clusterTitle')}
      >
        <ListGroup>
          {clusterPlaces.map(place => (
            <ListRow
              key={place.id}
              title={place.name}
              caption={t(`places.category.${place.category}`)}
              left={<CategoryTile category={place.category} size={36} />}
              onPress={() => openPlace(place)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
