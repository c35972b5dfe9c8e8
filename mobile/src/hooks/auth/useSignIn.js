import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { signInWithPassword, signInWithToken } from '../../services/auth/session';
import { useLanguage } from '../useLanguage';

/** Returns a mutation that runs `operation` and signs in with the token that it returns. */
export function useTokenOperation(operation, { extraInput, onBeforeSignIn, onSuccess } = {}) {
  const { api, auth } = useServices();
  return useMutation({
    async mutationFn(input) {
      const { customToken } = await api.callOperation(operation, { ...input, ...extraInput });
      onBeforeSignIn?.();
      await signInWithToken(auth, customToken);
    },
    onSuccess,
  });
}

/** Returns a mutation of `{ address, code, password? }`. */
export function useCodeSignIn(options) {
  const { languageCode } = useLanguage();
  return useTokenOperation('verifySignInCode', { ...options, extraInput: { languageCode } });
}

/** Returns a mutation of `{ email, password }`. */
export function usePasswordSignIn() {
  const { auth } = useServices();
  return useMutation({ mutationFn: credentials => signInWithPassword(auth, credentials) });
}
