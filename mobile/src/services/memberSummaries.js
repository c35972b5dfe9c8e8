import { MAX_SUMMARY_BATCH_SIZE } from '@toran/domain/limits';
import DataLoader from 'dataloader';

/** Returns a loader that combines the ids requested in one tick into one operation. */
export function createMemberSummaryLoader(api) {
  return new DataLoader(
    async userIds => (await api.callOperation('getMemberSummaries', { userIds })).summaries,
    { cache: false, maxBatchSize: MAX_SUMMARY_BATCH_SIZE, batchScheduleFn: run => setTimeout(run) }
  );
}
