import { RESEND_DELAY_MS } from '@toran/domain/signIn';
import { useState } from 'react';

import { useLanguage } from '../useLanguage';
import { useOperationMutation } from '../useOperationMutation';

/** Sends sign-in codes. `delivery` is `{ address, resendAt }` once one has been sent. */
export function useCodeDelivery() {
  const { languageCode } = useLanguage();
  const [delivery, setDelivery] = useState(null);
  const [lastAddress, setLastAddress] = useState(null);
  const mutation = useOperationMutation('sendSignInCode', {
    onSuccess: ({ address }) => setDelivery({ address, resendAt: Date.now() + RESEND_DELAY_MS }),
  });

  return {
    delivery,
    lastAddress,
    mutation,
    sendCode: input => mutation.mutate({ ...input, languageCode }),
    clearDelivery() {
      setLastAddress(delivery.address);
      setDelivery(null);
      mutation.reset();
    },
  };
}
