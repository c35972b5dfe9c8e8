import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOnboardingDraft } from '../../hooks/profile/useOnboardingDraft';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { STEPS } from './steps';

/** Returns the form of one step. While the step is focused, the draft follows it. */
export function useStepForm(stepIndex, draftValues) {
  const { updateDraft } = useOnboardingDraft();
  const form = useProfileForm(STEPS[stepIndex].fieldNames, draftValues);
  const { subscribe } = form;

  useFocusEffect(
    useCallback(() => {
      updateDraft({ stepIndex });
      return subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ stepIndex, values }),
      });
    }, [stepIndex, subscribe, updateDraft])
  );
  return form;
}
