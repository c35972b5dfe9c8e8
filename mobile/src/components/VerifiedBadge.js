import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Tag } from './Tag';

const ICON_NAME = 'shield-checkmark';

/** A button that explains what was checked. Inside a pressable row, the row is a `TouchArea`. */
export function VerifiedBadge({ variant = 'icon', size = 18, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sizes } = useTheme();
  const styles = useStyles();
  const label = t('common.idVerified');
  const isPill = variant === 'pill';
  // An icon's touch target extends beyond it without taking space in the layout.
  const margin = isPill ? 0 : (size - sizes.touchTarget) / 2;

  return (
    <PressableScale
      aria-label={label}
      onPress={() => navigation.navigate('BadgeInfo')}
      style={[styles.target, { margin }, style]}
    >
      {isPill ? (
        <Tag label={label} tone="secondary" icon={ICON_NAME} />
      ) : (
        <Icon name={ICON_NAME} size={size} color="secondary" />
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
