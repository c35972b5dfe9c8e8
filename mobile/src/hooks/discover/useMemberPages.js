import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOperationPages } from '../useOperationPages';

function getMemberKey(member) {
  return member.userId;
}

// A member whose rank fell between two requests is in two pages.
function listUniqueMembers(pages = []) {
  const members = pages.flatMap(page => page.items);
  return [...new Map(members.map(member => [member.userId, member])).values()];
}

/** Pages an operation that lists members, and returns the matching `PagedList` props. */
export function useMemberPages(operation, input, options) {
  const queryClient = useQueryClient();
  const query = useOperationPages(operation, input, { isPersisted: true, ...options });
  const pages = query.data?.pages;
  const items = useMemo(() => listUniqueMembers(pages), [pages]);

  // A refresh starts at the top of the list, and would otherwise request every loaded page again.
  function refetchFirstPage() {
    queryClient.setQueryData(
      [operation, input],
      data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    );
    return query.refetch();
  }

  return { query: { ...query, refetch: refetchFirstPage }, items, keyExtractor: getMemberKey };
}
