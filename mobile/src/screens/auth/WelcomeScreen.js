import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Garland } from '../../components/Garland';
import { Logo } from '../../components/Logo';
import { PortraitTrio } from '../../components/PortraitTrio';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';

const MAX_ILLUSTRATION_WIDTH = 420;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const { width, height } = useWindowDimensions();
  const illustrationWidth = Math.min(
    width - 2 * spacing.screen,
    height * 0.42,
    MAX_ILLUSTRATION_WIDTH
  );
  const openSignIn = channel => navigation.navigate('CodeSignIn', { channel });

  return (
    <Screen background="brand" isPadded={false} contentStyle={styles.screen}>
      <Garland />
      <View style={styles.content}>
        <View style={styles.topRow}>
          <Logo hasWordmark />
          <Button
            variant="neutral"
            size="small"
            icon="language"
            label={t('app.languageName')}
            onPress={() => navigation.navigate('Language')}
          />
        </View>
        <PortraitTrio width={illustrationWidth} style={styles.illustration} />
        <View style={styles.pitch}>
          <Text variant="display" role="heading">
            {t('auth.welcome.title')}
          </Text>
          <Text color="textSecondary">{t('auth.welcome.message')}</Text>
        </View>
        <View style={styles.actions}>
          <Button icon="call" label={t('auth.welcome.phone')} onPress={() => openSignIn('phone')} />
          <Button
            variant="outline"
            icon="mail-outline"
            label={t('auth.welcome.email')}
            onPress={() => openSignIn('email')}
          />
          <Button
            variant="text"
            label={t('auth.welcome.familyInvite')}
            onPress={() => navigation.navigate('JoinFamily')}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  screen: { flexGrow: 1, gap: spacing.sm, paddingTop: 0 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.screen },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  illustration: { alignSelf: 'center' },
  pitch: { flexGrow: 1, gap: spacing.sm },
  actions: { gap: 10, paddingBottom: spacing.lg },
}));
