import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSchema } from '@toran/domain/signIn';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { useTokenOperation } from '../../hooks/auth/useSignIn';
import { CodeFlow } from './CodeFlow';
import { ConfirmIdentity } from './ConfirmIdentity';
import { NewPasswordField } from './NewPasswordField';
import { StepHeading } from './StepHeading';
import { SubmitButton } from './SubmitButton';

const passwordFormSchema = z.object({ password: passwordSchema });

function PasswordForm({ mutationOptions }) {
  const { t } = useTranslation();
  const setPassword = useTokenOperation('setPassword', mutationOptions);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(values => setPassword.mutate(values));

  return (
    <>
      <StepHeading
        icon="key-outline"
        title={t('auth.methods.password')}
        message={t('auth.methods.passwordMessage')}
      />
      <NewPasswordField control={control} autoFocus onSubmitEditing={submitForm} />
      <SubmitButton mutation={setPassword} label={t('common.save')} onPress={submitForm} />
    </>
  );
}

function AddressChangeForm({ channel, mutationOptions }) {
  const { t } = useTranslation();
  const linkAddress = useTokenOperation('linkAddress', mutationOptions);
  const heading = (
    <StepHeading
      icon={channel === 'phone' ? 'call-outline' : 'mail-outline'}
      title={t(`auth.methods.${channel}`)}
      message={t('auth.methods.addressMessage')}
    />
  );
  return <CodeFlow channel={channel} verification={linkAddress} heading={heading} />;
}

export function ChangeSignInMethodScreen({ navigation, route }) {
  const { method } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const mutationOptions = {
    onSuccess() {
      showToast(t('common.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
    onError(error) {
      if (error.code === 'RECENT_SIGN_IN_REQUIRED') setIsConfirmed(false);
    },
  };

  return (
    <Screen header={<ScreenHeader title={t('auth.methods.title')} />}>
      {!isConfirmed && (
        <>
          <StepHeading icon="lock-closed-outline" title={t('auth.confirmTitle')} />
          <ConfirmIdentity onConfirmed={() => setIsConfirmed(true)} />
        </>
      )}
      {isConfirmed && method === 'password' && <PasswordForm mutationOptions={mutationOptions} />}
      {isConfirmed && method !== 'password' && (
        <AddressChangeForm channel={method} mutationOptions={mutationOptions} />
      )}
    </Screen>
  );
}
