import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadRequests, projectRequest } from '../verification/requests.js';
import { getRemainingAttemptCount, loadState } from '../verification/verificationState.js';
import { loadAccounts } from './accounts.js';
import { loadReportHistory } from './reportHistory.js';
import { projectStaffAccount, projectStaffPhotos } from './staffProjections.js';

/** Returns what a moderator needs to judge an account: its state, photos and history. */
export async function loadAccountRecord(context, userId) {
  const [accounts, state, reports] = await Promise.all([
    loadAccounts(context, [userId]),
    loadState(context, userId),
    loadReportHistory(context, userId),
  ]);
  const account = accounts.get(userId);
  const requests = await loadRequests(context, state.requestIds);

  return {
    ...projectStaffAccount(context, account),
    createdAt: account.user?.createdAt ?? null,
    suspensionReason: account.user?.suspensionReason ?? null,
    bio: account.profile?.bio ?? '',
    photos: projectStaffPhotos(context, account.profile),
    remainingAttemptCount: getRemainingAttemptCount(state),
    attempts: requests.map(projectRequest),
    reports,
  };
}

export const getAccountRecord = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  handleRequest({ userId }, context) {
    return loadAccountRecord(context, userId);
  },
};
