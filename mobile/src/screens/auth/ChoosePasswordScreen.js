import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCodeSignIn } from '../../hooks/auth/useSignIn';
import { CodeFlow } from './CodeFlow';
import { StepHeading } from './StepHeading';

/** Registration and reset are one flow, so that neither reveals whether the account exists. */
export function ChoosePasswordScreen({ route }) {
  const { purpose, email } = route.params;
  const { t } = useTranslation();
  const verification = useCodeSignIn();

  return (
    <Screen header={<ScreenHeader />}>
      <CodeFlow
        channel="email"
        initialAddress={email}
        verification={verification}
        hasPasswordField
        heading={
          <StepHeading
            icon="key-outline"
            title={t(`auth.${purpose}.title`)}
            message={t('auth.choosePasswordMessage')}
          />
        }
      />
    </Screen>
  );
}
