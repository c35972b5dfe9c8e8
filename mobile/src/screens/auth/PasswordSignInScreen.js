import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@toran/domain/signIn';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePasswordSignIn } from '../../hooks/auth/useSignIn';
import { EmailField } from './EmailField';
import { StepHeading } from './StepHeading';
import { SubmitButton } from './SubmitButton';

const formSchema = z.object({ email: emailSchema, password: z.string().min(1, 'required') });

export function PasswordSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const signIn = usePasswordSignIn();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  function openChoosePassword(purpose) {
    navigation.navigate('ChoosePassword', { purpose, email: getValues('email') });
  }

  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading
        icon="key-outline"
        title={t('auth.passwordTitle')}
        message={t('auth.passwordMessage')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={submitForm}
      />
      <SubmitButton mutation={signIn} label={t('auth.signIn')} onPress={submitForm} />
      <Button
        variant="tonal"
        label={t('auth.register.title')}
        onPress={() => openChoosePassword('register')}
      />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => openChoosePassword('reset')}
      />
    </Screen>
  );
}
