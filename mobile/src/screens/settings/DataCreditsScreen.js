import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';

const CREDITS = [
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'wikidata', name: 'Wikidata', url: 'https://www.wikidata.org/wiki/Wikidata:Licensing' },
  {
    key: 'wikipedia',
    name: 'Wikipedia',
    url: 'https://en.wikipedia.org/wiki/Wikipedia:Copyrights',
  },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
  { key: 'fonts', name: 'Outfit, DM Sans', url: 'https://openfontlicense.org' },
  { key: 'icons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
];

export function DataCreditsScreen() {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();

  return (
    <Screen header={<ScreenHeader title={t('settings.credits.title')} />}>
      <Text variant="secondary">{t('settings.credits.introduction')}</Text>
      <ListGroup>
        {CREDITS.map(({ key, name, url }) => (
          <ListRow
            key={key}
            role="link"
            title={name}
            caption={t(`settings.credits.${key}`)}
            isStrong
            hasChevron={false}
            right={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => openURL(url).catch(showErrorToast)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
