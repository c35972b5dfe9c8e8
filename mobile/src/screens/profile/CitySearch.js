import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SearchField } from '../../components/SearchField';
import { useCityDirectory } from '../../hooks/cities/useCityDirectory';
import { createStyles } from '../../styles/createStyles';

const VISIBLE_RESULT_COUNT = 8;

function CityResults({ directory, query, onSelect }) {
  const { t } = useTranslation();
  const cities = useMemo(
    () => directory.searchCities(query).slice(0, VISIBLE_RESULT_COUNT),
    [directory, query]
  );

  if (cities.length === 0) {
    return <Notice icon="search" message={t('cities.noResults')} />;
  }
  return (
    <>
      <ListGroup>
        {cities.map(city => (
          <ListRow
            key={city.id}
            icon="location-outline"
            title={city.name}
            caption={[city.region, city.country].filter(Boolean).join(', ')}
            hasChevron={false}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListGroup>
      <Footnote text={t('cities.credit')} />
    </>
  );
}

/** A search field with its results below it. `children` show while the field is empty. */
export function CitySearch({ onSelect, autoFocus, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const directoryQuery = useCityDirectory();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <View style={styles.container}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('cities.search')}
        autoFocus={autoFocus}
        autoCorrect={false}
      />
      {deferredQuery === '' ? (
        children
      ) : (
        <QueryBoundary query={directoryQuery} skeleton={<ListSkeleton rowCount={3} />}>
          {directory => (
            <CityResults directory={directory} query={deferredQuery} onSelect={onSelect} />
          )}
        </QueryBoundary>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.md } }));
