import { useQuery, useQueryClient } from '@tanstack/react-query';
import { EMPTY_PROFILE_FORM } from '@toran/domain/profileForm';
import { useCallback } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useAccountStorage } from '../useAccountStorage';
import { useIsScreenFocused } from '../useIsScreenFocused';

const STORAGE_KEY = 'onboardingDraft';
const QUERY_KEY = [STORAGE_KEY];

/** Queries the `{ stepIndex, values }` of an unfinished onboarding, which is saved on every change. */
export function useOnboardingDraft() {
  const storage = useAccountStorage();
  // A relative who becomes a member has already given a name.
  const { firstName = '' } = useSession().user;
  const queryClient = useQueryClient();

  const query = useQuery({
    queryKey: QUERY_KEY,
    async queryFn() {
      const saved = JSON.parse(await storage.getItem(STORAGE_KEY));
      return {
        stepIndex: saved?.stepIndex ?? 0,
        values: { ...EMPTY_PROFILE_FORM, firstName, ...saved?.values },
      };
    },
    staleTime: Infinity,
    gcTime: Infinity,
    networkMode: 'always',
    subscribed: useIsScreenFocused(),
  });

  const updateDraft = useCallback(
    ({ stepIndex, values }) => {
      const draft = queryClient.setQueryData(QUERY_KEY, previous => ({
        stepIndex,
        values: { ...previous.values, ...values },
      }));
      storage.setItem(STORAGE_KEY, JSON.stringify(draft));
    },
    [queryClient, storage]
  );

  return { query, updateDraft, removeDraft: () => storage.removeItem(STORAGE_KEY) };
}
