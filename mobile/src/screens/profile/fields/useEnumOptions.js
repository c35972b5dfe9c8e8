import { useTranslation } from 'react-i18next';

/** Returns `{ value, label }` options for `values`, labelled from `<keyPrefix>.<value>`. */
export function useEnumOptions(keyPrefix, values) {
  const { t } = useTranslation();
  return values.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));
}
