import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

export function Instruction({ title, titleVariant = 'heading', message }) {
  const styles = useStyles();
  return (
    <View style={styles.instruction}>
      <Text variant={titleVariant} role="heading" align="center" aria-live="polite">
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  instruction: { gap: spacing.xs },
}));
