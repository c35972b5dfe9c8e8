import {
  moderatorNoteSchema,
  REINSTATEMENT_REASONS,
  SUSPENSION_REASONS,
} from '@toran/domain/moderation';
import { documentIdSchema } from '@toran/domain/schemas';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { writeProfile } from '../core/profileStore.js';
import { assertModeratable, readAccount } from './accounts.js';
import { writeAuditEntry } from './auditLog.js';

function writeStatus(transaction, context, { userId, profile }, { status, suspensionReason }) {
  transaction.update(context.db.doc(`users/${userId}`), { status, suspensionReason });
  if (profile) {
    writeProfile(transaction, context, { previousProfile: profile, changes: { status } });
  }
}

/**
 * Suspends `account`, which was read in `transaction`, unless it is suspended already.
 * The caller runs `lifecycle.handleProfileChange` after the commit.
 */
export function writeSuspension(transaction, context, account, { reason, note, targetId }) {
  assertModeratable(account);
  if (account.user.status === 'suspended') return;

  writeStatus(transaction, context, account, { status: 'suspended', suspensionReason: reason });
  writeAuditEntry(transaction, context, {
    action: 'accountSuspended',
    targetUserId: account.userId,
    targetId,
    reason,
    note,
  });
}

export const suspendAccount = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({
    userId: documentIdSchema,
    reason: z.enum(SUSPENSION_REASONS),
    note: moderatorNoteSchema,
  }),

  async handleRequest({ userId, reason, note }, context) {
    await context.db.runTransaction(async transaction => {
      const account = await readAccount(transaction, context, userId);
      writeSuspension(transaction, context, account, { reason, note });
    });
    await context.lifecycle.handleProfileChange(context, { userId });
  },
};

export const reinstateAccount = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({
    userId: documentIdSchema,
    reason: z.enum(REINSTATEMENT_REASONS),
    note: moderatorNoteSchema,
  }),

  async handleRequest({ userId, reason, note }, context) {
    await context.db.runTransaction(async transaction => {
      const account = await readAccount(transaction, context, userId);
      assertModeratable(account);
      if (account.user.status === 'active') return;

      writeStatus(transaction, context, account, {
        status: 'active',
        suspensionReason: FieldValue.delete(),
      });
      writeAuditEntry(transaction, context, {
        action: 'accountReinstated',
        targetUserId: userId,
        reason,
        note,
      });
    });
    await context.lifecycle.handleProfileChange(context, { userId });
  },
};
