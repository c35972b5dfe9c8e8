import { deleteQueryResults } from '../core/batches.js';
import { writeProfile } from '../core/profileStore.js';
import { loadAccounts, readAccount } from '../moderation/accounts.js';
import { deleteImages } from './imageStore.js';
import { getPhotoReviewRef, syncPhotoReview } from './photoQueue.js';
import { closeRequest, projectRequest, readRequest } from './requests.js';
import {
  getRemainingAttemptCount,
  getStateRef,
  loadState,
  readState,
  writeState,
} from './verificationState.js';

function getUserRequestsQuery({ db }, userId) {
  return db.collection('verificationRequests').where('userId', '==', userId);
}

/** Closes the member's pending request, if any, deletes its images and refunds the attempt. */
async function cancelPendingRequest(context, userId) {
  const cancelledRequest = await context.db.runTransaction(async transaction => {
    const { profile } = await readAccount(transaction, context, userId);
    const state = await readState(transaction, context, userId);
    const [requestId] = state.requestIds;
    const request = requestId && (await readRequest(transaction, context, requestId));
    if (request?.status !== 'pending') return null;

    closeRequest(transaction, context, request, { status: 'cancelled' });
    writeState(transaction, context, userId, { attemptCount: state.attemptCount - 1 });
    if (profile) {
      writeProfile(transaction, context, {
        previousProfile: profile,
        changes: { verification: 'none' },
      });
    }
    return request;
  });
  if (cancelledRequest) await deleteImages(context, cancelledRequest.imageId);
}

export const verificationLifecycle = {
  async handleProfileChange(context, { userId }) {
    const { user } = (await loadAccounts(context, [userId])).get(userId);
    if (user?.status !== 'active') await cancelPendingRequest(context, userId);
    await syncPhotoReview(context, userId);
  },

  async exportAccountData(context, { userId }) {
    const [state, { docs }] = await Promise.all([
      loadState(context, userId),
      getUserRequestsQuery(context, userId).get(),
    ]);
    return {
      verification: {
        remainingAttemptCount: getRemainingAttemptCount(state),
        rejection: state.rejection,
        requests: docs.map(snapshot => projectRequest(snapshot.data())),
      },
    };
  },

  async deleteAccountData(context, { userId }) {
    await cancelPendingRequest(context, userId);
    await deleteQueryResults(getUserRequestsQuery(context, userId));
    await Promise.all([
      getStateRef(context, userId).delete(),
      getPhotoReviewRef(context, userId).delete(),
    ]);
  },
};
