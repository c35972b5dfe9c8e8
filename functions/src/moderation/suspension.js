import { REINSTATEMENT_REASONS, SUSPENSION_REASONS } from '@toran/domain/moderation';
import { FieldValue } from 'firebase-admin/firestore';

import { writeProfile } from '../core/profileStore.js';
import { assertModeratable } from './accounts.js';
import { writeAuditEntry } from './auditLog.js';
import { createAccountAction } from './createAccountAction.js';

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

function writeReinstatement(transaction, context, account, { reason, note }) {
  if (account.user.status === 'active') return;

  writeStatus(transaction, context, account, {
    status: 'active',
    suspensionReason: FieldValue.delete(),
  });
  writeAuditEntry(transaction, context, {
    action: 'accountReinstated',
    targetUserId: account.userId,
    reason,
    note,
  });
}

export const suspendAccount = createAccountAction(SUSPENSION_REASONS, writeSuspension);
export const reinstateAccount = createAccountAction(REINSTATEMENT_REASONS, writeReinstatement);
