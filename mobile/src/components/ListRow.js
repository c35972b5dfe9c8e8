import { Pressable, View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useIsNarrowLayout } from '../styles/useIsNarrowLayout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function ListRow({
  title,
  caption,
  icon,
  iconTone,
  left,
  right,
  value,
  onPress,
  hasChevron = Boolean(onPress) && !value,
  isStrong = false,
  isDestructive = false,
  isLoading = false,
  disabled = false,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  // On a narrow window or with large text, long words need the icon's space.
  const isIconShown = !useIsNarrowLayout() && Boolean(icon);

  const content = (
    <>
      {isIconShown ? <IconTile icon={icon} tone={iconTone} /> : left}
      <View style={styles.content}>
        <View style={value ? styles.textsBesideValue : styles.texts}>
          <Text variant={isStrong ? 'bodyStrong' : 'body'} color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        {value ? <Text variant="caption">{value}</Text> : null}
        {right}
      </View>
      {isLoading && <Spinner aria-hidden />}
      {!isLoading && hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...containerProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ opacities, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // `right` moves below the texts when it leaves them too little room; `value`, before they wrap.
  texts: { flex: 1, minWidth: '40%' },
  textsBesideValue: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
