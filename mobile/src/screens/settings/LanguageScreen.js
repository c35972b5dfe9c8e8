import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { OptionGroup } from '../../components/OptionGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from './languageNames';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { languageCode, changeLanguage } = useLanguage();
  const options = UI_LANGUAGE_CODES.map(code => ({
    value: code,
    label: LANGUAGE_NAMES[code],
    caption: code === languageCode ? undefined : t(`profile.language.${code}`),
  }));

  return (
    <Screen header={<ScreenHeader title={t('settings.language.title')} />}>
      <OptionGroup options={options} value={languageCode} onChange={changeLanguage} />
      <Footnote icon="language-outline" text={t('settings.language.footnote')} />
    </Screen>
  );
}
