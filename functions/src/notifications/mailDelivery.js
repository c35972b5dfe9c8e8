import { isNotificationEnabled } from '@toran/domain/notifications';
import { MINUTE_MS } from '@toran/domain/time';

import { getMailRecipient, getUserAddresses } from '../auth/addresses.js';
import { logger } from '../core/logger.js';
import { getTranslator } from '../core/translate.js';
import { processEach } from '../core/processEach.js';

const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
// With doubling delays, the last attempt is about 17 hours after the first.
const MAX_ATTEMPT_COUNT = 10;
const RETRY_BATCH_SIZE = 40;

/** Schedules the next attempt before this one starts, so a duplicate trigger finds nothing due. */
function claimMailJob({ db, clock }, ref) {
  return db.runTransaction(async transaction => {
    const job = (await transaction.get(ref)).data();
    if (!job || job.nextAttemptAt > clock.getTime()) return null;
    transaction.update(ref, {
      attemptCount: job.attemptCount + 1,
      nextAttemptAt: clock.getTime() + FIRST_RETRY_DELAY_MS * 2 ** job.attemptCount,
    });
    return job;
  });
}

/** Returns the mail for `job`, or null if its recipient should not or cannot receive it. */
async function composeMail(context, { recipientId, type, params }) {
  const { db } = context;
  const snapshots = await db.getAll(
    db.doc(`users/${recipientId}`),
    db.doc(`settings/${recipientId}`)
  );
  const [user, settings] = snapshots.map(snapshot => snapshot.data());
  if (user?.status !== 'active' || !isNotificationEnabled(settings, type, 'email')) return null;

  const to = getMailRecipient(context, getUserAddresses(user)[0]);
  if (!to) return null;

  const t = getTranslator(user.languageCode);
  const body = t(`mail.notification.${type}.text`, params);
  return {
    to,
    // Subjects take no parameters, so user text never reaches a header.
    subject: t(`mail.notification.${type}.subject`),
    text: user.email ? `${body}\n\n${t('mail.notification.footer')}` : body,
  };
}

export async function deliverMailJob(context, jobId) {
  const ref = context.db.doc(`mailJobs/${jobId}`);
  const job = await claimMailJob(context, ref);
  if (!job) return;

  const mail = await composeMail(context, job);
  try {
    if (mail) await context.mailer.sendMail(mail);
  } catch (error) {
    logger.warn(
      `jobId=${jobId} failed with code=${error.code} at attemptCount=${job.attemptCount}`
    );
    if (job.attemptCount + 1 < MAX_ATTEMPT_COUNT) return;
  }
  await ref.delete();
}

export async function retryDueMailJobs(context) {
  const { docs } = await context.db
    .collection('mailJobs')
    .where('nextAttemptAt', '<=', context.clock.getTime())
    .limit(RETRY_BATCH_SIZE)
    .get();
  await processEach(docs, ({ id }) => deliverMailJob(context, id));
}
