import { View } from 'react-native';

import { ArchFrame } from '../../components/ArchFrame';
import { ArchPhoto } from '../../components/ArchPhoto';
import { Icon } from '../../components/Icon';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';

/** A candidate's arch photo beside `children`; an empty arch when `card` is missing. */
export function PhotoRow({ card, photoWidth, children }) {
  const styles = useStyles();
  const isRow = !useIsCompactLayout();
  const size = { width: photoWidth, height: Math.round(photoWidth * 1.3) };

  return (
    <View style={[styles.container, isRow && styles.row]}>
      {card ? (
        <ArchPhoto photo={card.photo} name={card.firstName} {...size} />
      ) : (
        <ArchFrame tone="neutral" {...size}>
          <Icon name="person-outline" size={28} color="textSecondary" />
        </ArchFrame>
      )}
      <View style={[styles.texts, isRow && styles.flexible]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.sm },
  flexible: { flex: 1 },
}));
