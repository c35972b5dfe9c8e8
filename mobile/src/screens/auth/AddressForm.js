import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, phoneInputSchema } from '@toran/domain/signIn';
import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '../../components/Notice';
import { useAppConfig } from '../../hooks/useAppConfig';
import { EmailField } from './EmailField';
import { PhoneField } from './PhoneField';
import { SubmitButton } from './SubmitButton';

const FORM_SCHEMAS = {
  email: z.object({ address: emailSchema }),
  phone: z.object({ address: phoneInputSchema, regionCode: z.string() }),
};

/** Asks for an e-mail address or a phone number, by `channel`, and sends a code to it. */
export function AddressForm({ channel, defaultValues, codeDelivery, autoFocus }) {
  const { t } = useTranslation();
  const { data: config } = useAppConfig();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(FORM_SCHEMAS[channel]),
    defaultValues: {
      address: '',
      regionCode: getLocales()[0].regionCode ?? 'IN',
      ...defaultValues,
    },
  });
  const submitForm = handleSubmit(codeDelivery.sendCode);
  const fieldProps = { control, autoFocus, onSubmitEditing: submitForm };

  if (channel === 'phone' && config?.isPhoneSignInAvailable === false) {
    return <Notice tone="accent" message={t('errors.PHONE_SIGN_IN_UNAVAILABLE')} />;
  }
  return (
    <>
      {channel === 'phone' ? (
        <PhoneField {...fieldProps} />
      ) : (
        <EmailField name="address" {...fieldProps} />
      )}
      <SubmitButton
        mutation={codeDelivery.mutation}
        label={t('auth.sendCode')}
        onPress={submitForm}
      />
    </>
  );
}
