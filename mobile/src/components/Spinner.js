import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';

export function Spinner({ color = 'primary', size = 'small', ...indicatorProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      size={size}
      {...indicatorProps}
    />
  );
}
