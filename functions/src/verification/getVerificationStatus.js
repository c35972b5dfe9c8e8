import { emptyInputSchema } from '@toran/domain/schemas';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { getPendingRequestsQuery, loadRequests } from './requests.js';
import { getRemainingAttemptCount, loadState } from './verificationState.js';

async function loadQueuePosition(context, requestId) {
  const [{ submittedAt }] = await loadRequests(context, [requestId]);
  const aggregate = await getPendingRequestsQuery(context)
    .where('submittedAt', '<', submittedAt)
    .count()
    .get();
  return { submittedAt, aheadCount: aggregate.data().count };
}

export const getVerificationStatus = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: emptyInputSchema,

  async handleRequest(input, context) {
    const status = context.profile.verification;
    const state = await loadState(context, context.userId);
    return {
      status,
      remainingAttemptCount: getRemainingAttemptCount(state),
      rejection: status === 'rejected' ? state.rejection : null,
      queuePosition:
        status === 'pending' ? await loadQueuePosition(context, state.requestIds[0]) : null,
    };
  },
};
