/**
 * Appends an entry to the audit log in the transaction of the action that it records.
 * `action` is one of AUDIT_ACTIONS, and the actor is `context.userId` (absent for the operator).
 *
 * Entries are kept after account deletion and hold only ids, so `reason` and `note` go into a
 * separate document that is deleted with the target's account.
 */
export function writeAuditEntry(transaction, context, entry) {
  const { action, targetUserId = null, targetId = null, reason = null, note = '' } = entry;
  const { db, clock, userId: actorId = null } = context;
  const entryRef = db.collection('auditLog').doc();

  transaction.create(entryRef, {
    action,
    actorId,
    targetUserId,
    targetId,
    createdAt: clock.getTime(),
  });
  if (reason || note) {
    transaction.create(db.doc(`auditDetails/${entryRef.id}`), { targetUserId, reason, note });
  }
}
