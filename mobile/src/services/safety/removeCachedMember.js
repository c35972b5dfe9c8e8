const PAGED_QUERY_FILTERS = { predicate: query => Boolean(query.state.data?.pages) };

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
