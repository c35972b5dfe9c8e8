import { View } from 'react-native';

import { ArchFrame } from '../../components/ArchFrame';
import { Icon } from '../../components/Icon';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { Instruction } from './Instruction';

export function StatusHero({ icon, tone = 'secondary', title, message }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const archScale = useIsCompactLayout() ? 0.6 : 1;

  return (
    <View style={styles.hero}>
      <ArchFrame width={128 * archScale} height={156 * archScale} tone={tone} style={styles.arch}>
        <Icon name={icon} size={58 * archScale} color={tones[tone].foreground} />
      </ArchFrame>
      <Instruction title={title} titleVariant="title" message={message} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { gap: spacing.xs, paddingVertical: spacing.xs },
  arch: { alignSelf: 'center', marginBottom: spacing.md },
}));
