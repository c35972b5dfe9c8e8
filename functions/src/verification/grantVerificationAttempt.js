import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { assertModeratable, readAccount } from '../moderation/accounts.js';
import { writeAuditEntry } from '../moderation/auditLog.js';
import { getRemainingAttemptCount, readState, writeState } from './verificationState.js';

/** Has no effect while an attempt remains, so a retry never grants a second one. */
export const grantVerificationAttempt = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  async handleRequest({ userId }, context) {
    await context.db.runTransaction(async transaction => {
      assertModeratable(await readAccount(transaction, context, userId));
      const state = await readState(transaction, context, userId);
      if (getRemainingAttemptCount(state) > 0) return;

      writeState(transaction, context, userId, { attemptLimit: state.attemptCount + 1 });
      writeAuditEntry(transaction, context, { action: 'attemptGranted', targetUserId: userId });
    });
  },
};
