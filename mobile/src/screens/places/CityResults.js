import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCityDirectory } from '../../hooks/cities/useCityDirectory';

const MIN_QUERY_LENGTH = 3;
const MAX_CITY_COUNT = 3;

/** The cities that match `query`; choosing one moves the map and the list there. */
export function CityResults({ query, onSelect }) {
  const { t } = useTranslation();
  const directory = useCityDirectory().data;
  const cities = useMemo(
    () => (query.trim().length < MIN_QUERY_LENGTH ? [] : (directory?.searchCities(query) ?? [])),
    [directory, query]
  );

  if (cities.length === 0) return null;
  return (
    <ListGroup title={t('places.list.cities')}>
      {cities.slice(0, MAX_CITY_COUNT).map(city => (
        <ListRow
          key={city.id}
          icon="business-outline"
          title={city.name}
          caption={[city.region, city.country].filter(Boolean).join(', ')}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
}
