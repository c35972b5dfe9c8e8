import { convertFormToDetails, convertFormToIdentity } from '@toran/domain/profileForm';
import { CONSENT_VERSION } from '@toran/domain/profileSchemas';

import { usePendingRoute } from '../../contexts/PendingRouteContext';
import { useOperationMutation } from '../useOperationMutation';
import { useOnboardingDraft } from './useOnboardingDraft';

/** Submits the onboarding form. The live profile then changes the audience, and Verification opens. */
export function useCreateProfile() {
  const { setPendingRoute } = usePendingRoute();
  const { removeDraft } = useOnboardingDraft();
  const mutation = useOperationMutation('createProfile', {
    // The profile listener can fire before the response arrives, so the route is set beforehand.
    onMutate: () => setPendingRoute({ name: 'Verification' }),
    onError: () => setPendingRoute(null),
    onSuccess: removeDraft,
  });

  return {
    error: mutation.error,
    isPending: mutation.isPending || mutation.isSuccess,
    createProfile: values =>
      mutation.mutate({
        ...convertFormToIdentity(values),
        ...convertFormToDetails(values),
        consentVersion: CONSENT_VERSION,
      }),
  };
}
