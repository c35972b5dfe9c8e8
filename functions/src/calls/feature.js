import { callLifecycle } from './callLifecycle.js';
import { finishCalls } from './callStore.js';
import { acceptCall, endCall, refreshCall } from './liveCallOperations.js';
import { startCall } from './startCall.js';

// Each call takes 4 writes, all in one transaction.
const EXPIRY_BATCH_SIZE = 100;

const expireCalls = {
  schedule: 'every 5 minutes',

  runJob(context) {
    const query = context.db
      .collection('calls')
      .where('isLive', '==', true)
      .where('expiresAt', '<=', context.clock.getTime())
      .limit(EXPIRY_BATCH_SIZE);
    return finishCalls(context, query);
  },
};

export const callsFeature = {
  operations: { startCall, acceptCall, refreshCall, endCall },
  jobs: { expireCalls },
  lifecycle: callLifecycle,
};
