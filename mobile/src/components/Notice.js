import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline message that screen readers announce. Renders nothing without `message`. */
export function Notice({ message, title, tone = 'neutral', icon, actionLabel, onAction, style }) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  const { background, foreground } = tones[tone];
  const isError = tone === 'error';
  const defaultIcon = isError ? 'alert-circle' : 'information-circle-outline';

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : 'status'}>
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={isError ? foreground : 'text'}>
            {message}
          </Text>
        </View>
        {onAction && (
          <Button
            label={actionLabel}
            variant="outline"
            size="small"
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.input },
  content: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start' },
}));
