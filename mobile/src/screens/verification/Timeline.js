import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

const MARKER_BY_STATE = {
  done: { name: 'checkmark-circle', color: 'secondary' },
  current: { name: 'time', color: 'accent' },
  upcoming: { name: 'ellipse-outline', color: 'outline' },
};

/** `steps` are `{ state, title, caption }`; `state` is 'done', 'current' or 'upcoming'. */
export function Timeline({ steps }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {steps.map(({ state, title, caption }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.rail}>
              <Icon size={26} {...MARKER_BY_STATE[state]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <Text variant="bodyStrong">{title}</Text>
              {caption ? <Text variant="caption">{caption}</Text> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.screen },
}));
