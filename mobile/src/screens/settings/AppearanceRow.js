import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { OptionGroup } from '../../components/OptionGroup';
import { Sheet } from '../../components/Sheet';
import { APPEARANCES, useAppearance } from '../../styles/ThemeProvider';

const ICON_BY_APPEARANCE = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceRow() {
  const { t } = useTranslation();
  const { appearance, changeAppearance } = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.appearance.title');
  const options = APPEARANCES.map(value => ({
    value,
    label: t(`settings.appearance.${value}`),
    icon: ICON_BY_APPEARANCE[value],
  }));

  return (
    <>
      <ListRow
        title={title}
        icon="contrast-outline"
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        <OptionGroup options={options} value={appearance} onChange={changeAppearance} />
      </Sheet>
    </>
  );
}
