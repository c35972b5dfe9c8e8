import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CodeSignInForm } from './CodeSignInForm';
import { StepHeading } from './StepHeading';

export function CodeSignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <CodeSignInForm
        initialChannel={route.params.channel}
        renderHeading={channel => (
          <StepHeading
            icon={channel === 'phone' ? 'call-outline' : 'mail-outline'}
            title={t(`auth.${channel}.title`)}
            message={t(`auth.${channel}.message`)}
          />
        )}
        renderLinks={channel =>
          channel === 'email' && (
            <Button
              variant="tonal"
              label={t('auth.usePassword')}
              onPress={() => navigation.navigate('PasswordSignIn')}
            />
          )
        }
      />
    </Screen>
  );
}
