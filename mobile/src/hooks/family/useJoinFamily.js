import { useNavigation } from '@react-navigation/native';

import { usePendingRoute } from '../../contexts/PendingRouteContext';
import { useSession } from '../../contexts/SessionContext';
import { AUDIENCE } from '../../navigation/audiences';
import { useOperationMutation } from '../useOperationMutation';

/** Returns the mutation that joins a group and then opens the waiting proposal, or the group. */
export function useJoinFamily() {
  const navigation = useNavigation();
  const { audience } = useSession();
  const { openRoute } = usePendingRoute();

  return useOperationMutation('joinFamilyGroup', {
    onSuccess({ groupId, proposalId }) {
      const route = proposalId
        ? { name: 'Proposal', params: { proposalId } }
        : { name: 'FamilyGroup', params: { groupId } };
      // A first join changes the account's role, which replaces this screen's navigator.
      if (audience === AUDIENCE.ONBOARDING) {
        openRoute(route);
      } else if (navigation.isFocused()) {
        navigation.replace(route.name, route.params);
      }
    },
  });
}
