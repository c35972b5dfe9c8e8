import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormat } from '../utils/dateFormat';

/** Returns the formatters of `createDateFormat` for the UI language. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createDateFormat(t, i18n.language), [t, i18n.language]);
}
