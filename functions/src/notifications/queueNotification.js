import { NOTIFICATION_TYPES } from '@toran/domain/notifications';
import { DAY_MS } from '@toran/domain/time';

import { createSignature } from '../core/signing.js';

const INBOX_RETENTION_MS = 90 * DAY_MS;
const MAIL_RETENTION_MS = 3 * DAY_MS;

/**
 * Writes an inbox item and, for mailed types, a mail job. Both commit with the action, and the mail
 * is sent later, so an SMTP failure never fails the action. A repeated `eventId` replaces the item.
 * `aboutUserId` names another user whom the recipient already knows to be involved; the item is
 * deleted with that user's account.
 */
export function queueNotification(
  transaction,
  context,
  { recipientId, type, eventId, params = {}, aboutUserId = null }
) {
  const { db, clock } = context;
  const id = createSignature(context, 'notification', `${recipientId}:${type}:${eventId}`);
  const createdAt = clock.getTime();
  const notification = { recipientId, aboutUserId, type, params, createdAt };

  transaction.set(db.doc(`inboxItems/${id}`), {
    ...notification,
    isListed: type !== 'messageReceived',
    isRead: false,
    deleteAt: new Date(createdAt + INBOX_RETENTION_MS),
  });
  if (NOTIFICATION_TYPES[type].isMailed) {
    transaction.set(db.doc(`mailJobs/${id}`), {
      ...notification,
      attemptCount: 0,
      nextAttemptAt: createdAt,
      deleteAt: new Date(createdAt + MAIL_RETENTION_MS),
    });
  }
}
