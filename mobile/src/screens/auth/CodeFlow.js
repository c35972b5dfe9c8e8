import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useCodeDelivery } from '../../hooks/auth/useCodeDelivery';
import { AddressForm } from './AddressForm';
import { CodeForm } from './CodeForm';
import { StepHeading } from './StepHeading';

/**
 * Asks for an address, then for the code sent to it. Mount it with `key={channel}`.
 * `heading` and `children` appear above and below the address step.
 */
export function CodeFlow({
  channel,
  verification,
  initialAddress = '',
  hasPasswordField,
  autoFocus = true,
  heading,
  children,
}) {
  const { t } = useTranslation();
  const codeDelivery = useCodeDelivery();
  const { delivery } = codeDelivery;

  if (!delivery) {
    return (
      <>
        {heading}
        <AddressForm
          channel={channel}
          codeDelivery={codeDelivery}
          defaultValues={{ address: codeDelivery.lastAddress ?? initialAddress }}
          autoFocus={autoFocus}
        />
        {children}
      </>
    );
  }

  function editAddress() {
    verification.reset();
    codeDelivery.clearDelivery();
  }

  return (
    <>
      <StepHeading
        icon="keypad-outline"
        title={t('auth.enterCode')}
        message={t('auth.codeSentTo', { address: delivery.address })}
      />
      <CodeForm
        codeDelivery={codeDelivery}
        verification={verification}
        hasPasswordField={hasPasswordField}
      />
      <Button variant="text" label={t(`auth.${channel}.change`)} onPress={editAddress} />
    </>
  );
}
