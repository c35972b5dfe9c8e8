import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

export function StepHeading({ icon, title, message }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone="primary" shape="arch" size={56} style={styles.icon} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      {message && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
  icon: { marginBottom: spacing.md },
}));
