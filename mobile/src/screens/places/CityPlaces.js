import { useNavigation } from '@react-navigation/native';
import { PAGE_SIZE } from '@toran/domain/limits';
import { decodePosition } from '@toran/domain/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useSession } from '../../contexts/SessionContext';
import { useCheckedInPlaceIds } from '../../hooks/places/useCheckIns';
import { useNearbyPlaces } from '../../hooks/places/usePlaceData';
import { PlaceRow } from './PlaceRow';

const CITY_RADIUS_KM = 25;
const INITIAL_ROW_COUNT = 3;

/** The section of My city that lists the places around the member's home cell. */
export function CityPlaces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const query = useNearbyPlaces(decodePosition(profile.geoHash), CITY_RADIUS_KM);
  const checkedInPlaceIds = useCheckedInPlaceIds();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={INITIAL_ROW_COUNT} />}>
      {entries => (
        <ListGroup title={t('places.city.title', { city: profile.city })}>
          {entries.slice(0, rowCount).map(entry => (
            <PlaceRow
              key={entry.place.id}
              entry={entry}
              isCheckedIn={checkedInPlaceIds.includes(entry.place.id)}
            />
          ))}
          {entries.length > rowCount && (
            <ListRow
              title={t('places.city.showMore')}
              icon="chevron-down"
              hasChevron={false}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
          {entries.length === 0 && (
            <ListRow
              icon="map-outline"
              title={t('places.list.emptyArea.title')}
              caption={t('places.city.emptyCaption')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Places' })}
            />
          )}
        </ListGroup>
      )}
    </QueryBoundary>
  );
}
