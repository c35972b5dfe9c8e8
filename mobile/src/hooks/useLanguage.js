import { useTranslation } from 'react-i18next';

import { saveLanguage } from '../services/i18n';

export function useLanguage() {
  const { i18n } = useTranslation();
  return {
    languageCode: i18n.language,
    changeLanguage: languageCode => saveLanguage(i18n, languageCode),
  };
}
