import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useCodeDelivery } from '../../hooks/auth/useCodeDelivery';
import { useCodeSignIn } from '../../hooks/auth/useSignIn';
import { CodeForm } from './CodeForm';
import { SubmitButton } from './SubmitButton';

/** Renews the sign-in time with a code sent to one of the account's own addresses. */
export function ConfirmIdentity({ onConfirmed }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const codeDelivery = useCodeDelivery();
  const verification = useCodeSignIn({ onSuccess: () => onConfirmed() });
  const [channel, setChannel] = useState(user.email ? 'email' : 'phone');
  const otherChannel = channel === 'email' ? 'phone' : 'email';
  const addressByChannel = { email: user.email, phone: user.phoneNumber };
  const address = addressByChannel[channel];

  if (codeDelivery.delivery) {
    return (
      <>
        <Text color="textSecondary">{t('auth.codeSentTo', { address })}</Text>
        <CodeForm codeDelivery={codeDelivery} verification={verification} />
      </>
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('auth.confirmMessage', { address })}</Text>
      <SubmitButton
        mutation={codeDelivery.mutation}
        label={t('auth.sendCode')}
        onPress={() => codeDelivery.sendCode({ address })}
      />
      {Boolean(addressByChannel[otherChannel]) && (
        <Button
          variant="text"
          label={t(`auth.${otherChannel}.useInstead`)}
          disabled={codeDelivery.mutation.isPending}
          onPress={() => setChannel(otherChannel)}
        />
      )}
    </>
  );
}
