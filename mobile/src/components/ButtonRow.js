import { Children } from 'react';
import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';

/** Lays out buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
