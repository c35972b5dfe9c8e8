import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useIsOverdue } from '../../hooks/auth/useIsOverdue';
import { createStyles } from '../../styles/createStyles';

/** Continues the splash screen while the account loads, and offers a way out if it does not. */
export function LaunchScreen({ query, signOut }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOverdue = useIsOverdue(query ? 'account' : null);
  const isStalled = isOverdue || query?.isError || query?.isPaused;

  return (
    <Screen
      background="brand"
      isScrollable={false}
      footer={
        isStalled && (
          <>
            <Button label={t('common.retry')} onPress={query.refetch} />
            <Button label={t('auth.signOut')} variant="text" onPress={signOut} />
          </>
        )
      }
    >
      <View style={styles.content}>
        <Logo size={96} />
        {isStalled ? <Text align="center">{t('auth.launchStalled')}</Text> : <Spinner />}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
}));
