import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { MINUTE_MS } from '@toran/domain/time';
import { expect, test } from 'vitest';

import { queueNotification } from './queueNotification.js';

const backend = useTestBackend();

/** Queues a proposal notification and returns the id of its mail job. */
async function queueProposalMail({ userId }, firstName = 'Anjali') {
  await backend.db.runTransaction(async transaction =>
    queueNotification(transaction, backend.context, {
      recipientId: userId,
      type: 'proposalCreated',
      eventId: 'proposal',
      params: { firstName },
    })
  );
  const [job] = await backend.listDocuments('mailJobs', { recipientId: userId });
  return job.id;
}

const runDelivery = jobId => backend.runTrigger('deliverMail', { params: { jobId } });
const listMailTo = address => backend.mailer.sentMail.filter(mail => mail.to === address);

test('a trigger delivered twice sends one mail', async () => {
  const relative = await backend.createRelative();
  const jobId = await queueProposalMail(relative);

  await Promise.all([runDelivery(jobId), runDelivery(jobId)]);

  expect(listMailTo(relative.email)).toHaveLength(1);
});

test('a phone-only account is reached through the SMS gateway', async () => {
  const relative = await backend.createRelative({ email: null, phoneNumber: '+919876543210' });

  await runDelivery(await queueProposalMail(relative));

  expect(listMailTo('919876543210@sms.toran.test')).toMatchObject([
    { text: 'Anjali would like your opinion on someone. Open Toran to see them and vote.' },
  ]);
});

test('the retry job sends a mail that SMTP refused', async () => {
  const relative = await backend.createRelative();
  backend.mailer.isFailing = true;
  await runDelivery(await queueProposalMail(relative));
  backend.mailer.isFailing = false;
  backend.clock.advanceTime(3 * MINUTE_MS);

  await backend.runJob('retryMail');

  expect(listMailTo(relative.email)).toHaveLength(1);
});

test('sends no mail for a category that the recipient turned off', async () => {
  const relative = await backend.createRelative();
  await backend.db
    .doc(`settings/${relative.userId}`)
    .set({ notifications: { family: { email: false } } });

  await runDelivery(await queueProposalMail(relative));

  expect(listMailTo(relative.email)).toEqual([]);
});

test('a name with markup or catalog syntax stays text', async () => {
  const relative = await backend.createRelative();

  await runDelivery(await queueProposalMail(relative, '<b>$t(mail.notification.footer){{x}}'));

  expect(listMailTo(relative.email)[0].text).toMatch(
    /^<b>\$t\(mail\.notification\.footer\)\{\{x\}\} would/
  );
});

test('a block removes the match notification of both members', async () => {
  const [member, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
  await backend.matchMembers(member, peer);

  await backend.callOperation(member, 'blockMember', { userId: peer.userId });

  expect(await backend.listDocuments('inboxItems', { type: 'matchCreated' })).toEqual([]);
});
