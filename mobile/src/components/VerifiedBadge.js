import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Tag } from './Tag';

const ICON_NAME = 'shield-checkmark';

function BadgeInfoButton({ label, style, children }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      onPress={() => navigation.navigate('BadgeInfo')}
      style={[styles.target, style]}
    >
      {children}
    </PressableScale>
  );
}

/** An interactive badge opens the screen that explains what was checked. */
export function VerifiedBadge({
  variant = 'icon',
  size = 18,
  isInteractive = variant === 'pill',
  style,
}) {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const label = t('common.idVerified');
  const badge =
    variant === 'pill' ? (
      <Tag label={label} tone="secondary" icon={ICON_NAME} />
    ) : (
      <Icon name={ICON_NAME} size={size} color="secondary" />
    );

  if (isInteractive) {
    // An icon's touch target extends beyond it without taking space in the layout.
    const margin = variant === 'icon' ? (size - sizes.touchTarget) / 2 : 0;
    return (
      <BadgeInfoButton label={label} style={[{ margin }, style]}>
        {badge}
      </BadgeInfoButton>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={style}>
      {badge}
    </View>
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
