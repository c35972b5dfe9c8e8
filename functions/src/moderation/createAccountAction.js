import { moderatorNoteSchema } from '@toran/domain/moderation';
import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { assertModeratable, readAccount } from './accounts.js';

/**
 * Returns a moderator's operation on one account, with one of `reasons` and a note. It calls
 * `applyAction(transaction, context, account, { reason, note })`, then the profile change handlers.
 */
export function createAccountAction(reasons, applyAction) {
  return {
    accessLevel: ACCESS_LEVEL.MODERATOR,
    inputSchema: z.strictObject({
      userId: documentIdSchema,
      reason: z.enum(reasons),
      note: moderatorNoteSchema,
    }),

    async handleRequest({ userId, reason, note }, context) {
      await context.db.runTransaction(async transaction => {
        const account = await readAccount(transaction, context, userId);
        assertModeratable(account);
        await applyAction(transaction, context, account, { reason, note });
      });
      await context.lifecycle.handleProfileChange(context, { userId });
    },
  };
}
