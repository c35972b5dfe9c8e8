import { useQueries, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { getPersistenceOptions } from '../services/queryCache';
import { useIsScreenFocused } from './useIsScreenFocused';

// A summary is `{ userId, isAvailable, firstName, age, isVerified, photo }`. For a member who is
// blocked, unmatched, suspended or deleted it is `{ userId, isAvailable: false }`.
function getSummaryQueryOptions(memberSummaryLoader, userId) {
  return {
    queryKey: ['memberSummary', userId],
    queryFn: () => memberSummaryLoader.load(userId),
    enabled: Boolean(userId),
    ...getPersistenceOptions({ isPersisted: true, isEssential: true }),
  };
}

function combineSummaries(queries) {
  const summaries = queries.map(query => query.data).filter(Boolean);
  return {
    summaries: Object.fromEntries(summaries.map(summary => [summary.userId, summary])),
    isPending: queries.some(query => query.isPending),
  };
}

/** Returns the query for one member's summary. Rows that mount together share one request. */
export function useMemberSummary(userId) {
  const { memberSummaryLoader } = useServices();
  const subscribed = useIsScreenFocused();
  return useQuery({ ...getSummaryQueryOptions(memberSummaryLoader, userId), subscribed });
}

/** Returns `{ summaries, isPending }`, with `summaries` keyed by user id. */
export function useMemberSummaries(userIds) {
  const { memberSummaryLoader } = useServices();
  return useQueries({
    queries: [...new Set(userIds)].map(userId =>
      getSummaryQueryOptions(memberSummaryLoader, userId)
    ),
    combine: combineSummaries,
    subscribed: useIsScreenFocused(),
  });
}
