import { useOperationQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 60_000;

/** Queries `{ openReportCount, photoReviewCount }`, each capped at 100. */
export function useModerationCounts() {
  return useOperationQuery('getModerationCounts', {}, { refetchInterval: POLL_INTERVAL_MS });
}

export function useOpenReportCount() {
  return useModerationCounts().data?.openReportCount ?? 0;
}
