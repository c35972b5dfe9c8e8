import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { Text } from './Text';

export function SectionTitle({ title, caption, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.texts}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
