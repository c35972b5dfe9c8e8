import { useOperationMutation } from '../useOperationMutation';
import { useOperationPages } from '../useOperationPages';

export function useBlockedMembers() {
  return useOperationPages('listBlockedMembers');
}

export function useUnblockMember({ onSuccess }) {
  return useOperationMutation('unblockMember', {
    invalidates: ['listBlockedMembers', 'discoverProfiles', 'listCityMembers'],
    onSuccess,
  });
}
