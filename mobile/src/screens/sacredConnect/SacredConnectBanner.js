import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useSacredCards } from '../../hooks/sacredConnect/useSacredCards';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { createStyles } from '../../styles/createStyles';
import { ThemeScope } from '../../styles/ThemeProvider';

function getCaption(t, cards) {
  if (cards?.mutualCards.length > 0) {
    return t('sacredConnect.banner.mutual', { count: cards.mutualCards.length });
  }
  if (cards?.newCards.length > 0) {
    return t('sacredConnect.banner.new', { count: cards.newCards.length });
  }
  return t('sacredConnect.banner.default');
}

export function SacredConnectBanner({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile } = useSession();
  const requireVerification = useVerificationGate();
  const isCompact = useIsCompactLayout();
  const { data: cards } = useSacredCards();

  if (profile.intent === 'community') return null;
  return (
    <ThemeScope scheme="dark">
      <PressableScale
        style={[styles.banner, style]}
        onPress={() => requireVerification() && navigation.navigate('SacredConnect')}
      >
        {!isCompact && <Icon name="sparkles" size={28} color="accent" />}
        <View style={styles.texts}>
          <Text variant="headerTitle">{t('sacredConnect.title')}</Text>
          <Text variant="caption" color="text">
            {getCaption(t, cards)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </PressableScale>
    </ThemeScope>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.sacredSurface,
  },
  texts: { flex: 1, gap: 2 },
}));
