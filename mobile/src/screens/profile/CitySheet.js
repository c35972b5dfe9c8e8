import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { Sheet } from '../../components/Sheet';
import { createStyles } from '../../styles/createStyles';
import { CitySearch } from './CitySearch';

/** Closes itself after `onSelect(city)`. `children` show while the search field is empty. */
export function CitySheet({ isOpen, onClose, title, onSelect, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleSelect(city) {
    onSelect(city);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View style={styles.content}>
        <CitySearch onSelect={handleSelect}>
          {children ?? <Footnote icon="information-circle-outline" text={t('cities.hint')} />}
        </CitySearch>
      </View>
    </Sheet>
  );
}

// Keeps the sheet from resizing under the user's thumb for the first few results.
const useStyles = createStyles(() => ({ content: { minHeight: 340 } }));
