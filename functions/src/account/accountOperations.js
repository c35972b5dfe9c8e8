import { emptyInputSchema } from '@toran/domain/schemas';
import { DAY_MS } from '@toran/domain/time';
import { z } from 'zod';

import { assertRecentSignIn } from '../auth/recentSignIn.js';
import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { listChangedFields } from '../core/changedFields.js';
import { OperationError } from '../core/OperationError.js';
import { readProfile, writeProfile } from '../core/profileStore.js';
import { startAccountDeletion } from './accountDeletion.js';

export const updateVisibility = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z
    .strictObject({ showInPlaces: z.boolean(), showCity: z.boolean(), isPaused: z.boolean() })
    .partial()
    .refine(changes => Object.keys(changes).length > 0, 'required'),

  async handleRequest(changes, context) {
    const { db, userId } = context;
    const changedFields = await db.runTransaction(async transaction => {
      const previousProfile = await readProfile(transaction, context, userId);
      if (!previousProfile) {
        throw new OperationError('PROFILE_REQUIRED', `userId=${userId} has no profile`);
      }
      writeProfile(transaction, context, { previousProfile, changes });
      return listChangedFields(previousProfile, changes);
    });
    await context.lifecycle.handleProfileChange(context, { userId, changedFields });
  },
};

export const exportAccount = {
  accessLevel: ACCESS_LEVEL.SIGNED_IN,
  inputSchema: emptyInputSchema,
  // An export reads every message that the user has sent.
  rateLimits: [{ name: 'accountExports', limit: 10, windowMs: DAY_MS }],

  async handleRequest(input, context) {
    const { clock, lifecycle, user, userId } = context;
    return {
      exportedAt: clock.getTime(),
      account: user,
      ...(await lifecycle.exportAccountData(context, { userId })),
    };
  },
};

export const deleteAccount = {
  accessLevel: ACCESS_LEVEL.SIGNED_IN,
  inputSchema: emptyInputSchema,

  async handleRequest(input, context) {
    assertRecentSignIn(context);
    await startAccountDeletion(context, context.userId);
  },
};
