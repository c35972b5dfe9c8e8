import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';

export function Footnote({ icon, text, align = 'left', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, align === 'center' && styles.centered, style]}>
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <Text variant="caption" align={align} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
