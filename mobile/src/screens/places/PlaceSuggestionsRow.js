import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '../../components/CountBadge';
import { ListRow } from '../../components/ListRow';
import { useOperationPages } from '../../hooks/useOperationPages';

/** The moderator's link to the queue of suggested places. */
export function PlaceSuggestionsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useOperationPages('listPlaceSuggestions').data?.pages[0].pendingCount ?? 0;
  return (
    <ListRow
      icon="location-outline"
      iconTone="accent"
      title={t('places.review.title')}
      right={<CountBadge count={pendingCount} />}
      onPress={() => navigation.navigate('PlaceSuggestions')}
    />
  );
}
