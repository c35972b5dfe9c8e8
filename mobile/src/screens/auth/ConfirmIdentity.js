import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useCodeDelivery } from '../../hooks/auth/useCodeDelivery';
import { useCodeSignIn } from '../../hooks/auth/useSignIn';
import { CodeForm } from './CodeForm';
import { SubmitButton } from './SubmitButton';

/** Renews the sign-in time with a code sent to the account's own address. */
export function ConfirmIdentity({ onConfirmed }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const codeDelivery = useCodeDelivery();
  const verification = useCodeSignIn({ onSuccess: () => onConfirmed() });
  const address = user.email ?? user.phoneNumber;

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
    </>
  );
}
