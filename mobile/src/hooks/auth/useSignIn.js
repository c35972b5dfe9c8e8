import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { signInWithPassword, signInWithToken } from '../../services/auth/session';
import { useLanguage } from '../useLanguage';

/** Returns a mutation that runs `operation` and signs in with the token that it returns. */
export function useTokenOperation(operation, { extraInput, onBeforeSignIn, ...options } = {}) {
  const { api, auth } = useServices();
  // A code works once, so a retry of a failed sign-in reuses the token that the code gave.
  const unusedTokensRef = useRef(new Map());

  return useMutation({
    async mutationFn(input) {
      const unusedTokens = unusedTokensRef.current;
      const inputKey = hashKey([input]);
      if (!unusedTokens.has(inputKey)) {
        const { customToken } = await api.callOperation(operation, { ...input, ...extraInput });
        unusedTokens.set(inputKey, customToken);
      }
      onBeforeSignIn?.();
      await signInWithToken(auth, unusedTokens.get(inputKey));
      unusedTokens.delete(inputKey);
    },
    ...options,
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
