// A paged query without `items`, such as the search for Sacred Connect cards, lists no members.
const PAGED_QUERY_FILTERS = { predicate: query => Boolean(query.state.data?.pages?.[0]?.items) };

/** Removes a blocked or unmatched member from the query cache, and so from the offline copy. */
export function removeCachedMember(queryClient, userId) {
  queryClient.removeQueries({ predicate: query => query.queryHash.includes(userId) });
  queryClient.setQueriesData(PAGED_QUERY_FILTERS, data => ({
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      items: page.items.filter(item => item.userId !== userId),
    })),
  }));
  queryClient.invalidateQueries(PAGED_QUERY_FILTERS);
}
