import { View } from 'react-native';

import { PortraitTrio } from '../../components/PortraitTrio';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';

export function FamilyHero({ title, message, titleVariant = 'title', pictureWidth = 264 }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.hero}>
      {!isCompact && <PortraitTrio variant="family" width={pictureWidth} />}
      <View style={styles.texts}>
        <Text
          variant={titleVariant}
          role="heading"
          align="center"
          style={!isCompact && styles.title}
        >
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  // Balances the two lines of a long title.
  title: { alignSelf: 'center', maxWidth: 320 },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
}));
