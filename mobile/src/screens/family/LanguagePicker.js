import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../settings/languageNames';

const OPTIONS = UI_LANGUAGE_CODES.map(code => ({ value: code, label: LANGUAGE_NAMES[code] }));

export function LanguagePicker() {
  const { t } = useTranslation();
  const { languageCode, changeLanguage } = useLanguage();
  return (
    <ChipGroup
      label={t('family.join.language')}
      options={OPTIONS}
      value={languageCode}
      onChange={changeLanguage}
    />
  );
}
