import { useTranslation } from 'react-i18next';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  danger: { background: 'hangUp', foreground: 'white' },
};

/** `label` is the accessible name, and is required. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 44,
  badgeCount,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = VARIANTS[variant];
  const circleStyle = { width: size, height: size, backgroundColor: colors[background] };

  return (
    <PressableScale
      aria-label={badgeCount ? t('common.labelWithBadge', { label, badgeCount }) : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.circle, circleStyle, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {isLoading ? (
        <Spinner color={color ?? foreground} aria-hidden />
      ) : (
        <Icon name={icon} size={Math.max(23, size * 0.42)} color={color ?? foreground} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ opacities, radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  badge: { position: 'absolute', top: 3, right: 1 },
  disabled: { opacity: opacities.disabled },
}));
