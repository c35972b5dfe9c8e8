import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { AUDIENCE } from '../../navigation/audiences';
import { createStyles } from '../../styles/createStyles';
import { AccountMenu } from './AccountMenu';
import { STEPS } from './steps';

export function StepLayout({ stepIndex, children, ...screenProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNewAccount = useSession().audience === AUDIENCE.ONBOARDING;
  const { name } = STEPS[stepIndex];
  const progress = { step: stepIndex + 1, stepCount: STEPS.length };

  const header = (
    <View>
      <ScreenHeader
        hasBackButton={stepIndex > 0 || !isNewAccount}
        right={isNewAccount && <AccountMenu />}
      >
        <Text variant="caption" align="right">
          {t('common.stepOf', progress)}
        </Text>
      </ScreenHeader>
      <StepProgress {...progress} style={styles.progress} />
    </View>
  );

  return (
    <Screen header={header} {...screenProps}>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text variant="secondary">{t(`onboarding.${name}.subtitle`)}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  heading: { gap: 2 },
}));
