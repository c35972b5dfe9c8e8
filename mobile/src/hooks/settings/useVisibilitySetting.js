import { useSession } from '../../contexts/SessionContext';
import { useOperationMutation } from '../useOperationMutation';

const AFFECTED_OPERATIONS = ['getProfile', 'getPlaces', 'listPlaceVisitors', 'listCityMembers'];

/**
 * Reads and writes the profile's `showInPlaces`, `showCity` or `isPaused`. While a change is being
 * saved, `value` is the requested value.
 */
export function useVisibilitySetting(fieldName) {
  const { profile } = useSession();
  const { mutate, isPending, variables, error, reset } = useOperationMutation('updateVisibility', {
    invalidates: AFFECTED_OPERATIONS,
    // Saves run in order, so that the last of two quick taps wins.
    scope: { id: fieldName },
  });

  return {
    value: isPending ? variables[fieldName] : profile[fieldName],
    saveValue: (value, callbacks) => mutate({ [fieldName]: value }, callbacks),
    isSaving: isPending,
    error,
    clearError: reset,
  };
}
