import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSchema, signInCodeSchema } from '@toran/domain/signIn';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { useFormField } from '../../hooks/useFormField';
import { NewPasswordField } from './NewPasswordField';
import { SubmitButton } from './SubmitButton';

const codeFormSchema = z.object({ code: signInCodeSchema });
const codeAndPasswordFormSchema = codeFormSchema.extend({ password: passwordSchema });

function ResendButton({ resendAt, isLoading, onPress }) {
  const { t } = useTranslation();
  const secondCount = useCountdown(resendAt);
  if (secondCount > 0) {
    return (
      <Text variant="secondary" align="center">
        {t('auth.resendIn', { secondCount })}
      </Text>
    );
  }
  return (
    <Button variant="tonal" label={t('auth.resend')} isLoading={isLoading} onPress={onPress} />
  );
}

/** Asks for the code that `codeDelivery` sent, and passes it to the `verification` mutation. */
export function CodeForm({ codeDelivery, verification, hasPasswordField }) {
  const { t } = useTranslation();
  const { address, resendAt } = codeDelivery.delivery;
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(hasPasswordField ? codeAndPasswordFormSchema : codeFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const codeField = useFormField({ control, name: 'code' });
  const submitForm = handleSubmit(values => verification.mutate({ address, ...values }));

  function resendCode() {
    resetField('code');
    verification.reset();
    codeDelivery.sendCode({ address });
  }

  return (
    <>
      <CodeField
        label={t('auth.code')}
        value={codeField.value}
        error={codeField.error}
        autoFocus
        onChangeText={codeField.onChange}
        onComplete={hasPasswordField ? undefined : () => submitForm()}
      />
      {hasPasswordField && <NewPasswordField control={control} onSubmitEditing={submitForm} />}
      <SubmitButton mutation={verification} label={t('common.continue')} onPress={submitForm} />
      <ErrorNotice error={codeDelivery.mutation.error} />
      <ResendButton
        key={resendAt}
        resendAt={resendAt}
        isLoading={codeDelivery.mutation.isPending}
        onPress={resendCode}
      />
    </>
  );
}
