import { useNavigation } from '@react-navigation/native';

import { useSession } from '../contexts/SessionContext';

/** Returns `requireVerification()`: true for a verified member, otherwise it opens the prompt. */
export function useVerificationGate() {
  const navigation = useNavigation();
  const { profile } = useSession();

  return function requireVerification() {
    const isVerified = profile?.verification === 'verified';
    if (!isVerified) navigation.navigate('VerificationPrompt');
    return isVerified;
  };
}
