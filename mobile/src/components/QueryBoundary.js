import { useIsOnline } from '../hooks/useIsOnline';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

/** Renders `children(data)` for a react-query result. Cached data takes priority over an error. */
export function QueryBoundary({ query, skeleton = <ListSkeleton />, children }) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline || (query.error && !query.isFetching)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
