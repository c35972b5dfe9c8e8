import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { runDeletionTrigger } from '@toran/dev/fixtures/account';
import { addMessages, createConversation, createNumberedMessages } from '@toran/dev/fixtures/chat';
import { MINUTE_MS } from '@toran/domain/time';
import { afterEach, expect, test, vi } from 'vitest';

import { isAddressRefused } from '../auth/refusedAddresses.js';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

async function deleteAndRemove(account) {
  await backend.callOperation(account, 'deleteAccount');
  await runDeletionTrigger(backend, account);
}

async function runFinalPass() {
  backend.clock.advanceTime(15 * MINUTE_MS);
  await backend.runJob('finishAccountDeletions');
}

async function countMessages(conversationId) {
  const query = backend.db.collection(`conversations/${conversationId}/messages`).count();
  return (await query.get()).data().count;
}

test('refuses a session that signed in 11 minutes ago', async () => {
  const member = await backend.createMember();
  const authTime = backend.clock.getTime() - 11 * MINUTE_MS;

  await expect(
    backend.callOperation({ ...member, authTime }, 'deleteAccount')
  ).rejects.toMatchObject({
    code: 'RECENT_SIGN_IN_REQUIRED',
  });
});

test('ends the session before the job runs', async () => {
  const member = await backend.createMember();

  await backend.callOperation(member, 'deleteAccount');

  await expect(backend.callOperation(member, 'getOwnPhotos')).rejects.toMatchObject({
    code: 'SESSION_EXPIRED',
  });
});

test('hides the profile before the job runs', async () => {
  const [member, viewer] = await Promise.all([backend.createMember(), backend.createMember()]);

  await backend.callOperation(member, 'deleteAccount');

  const userIds = [member.userId];
  expect(await backend.callOperation(viewer, 'getMemberSummaries', { userIds })).toEqual({
    summaries: [{ userId: member.userId, isAvailable: false }],
  });
});

test.each([
  ['an account without a profile', () => backend.createAccount()],
  ['a family-only account', () => backend.createRelative()],
  ['a moderator', () => backend.createModerator()],
  ['a suspended member', () => backend.createMember({ status: 'suspended' })],
  [
    'a phone-only account',
    () => backend.createAccount({ email: null, phoneNumber: '+447400123456' }),
  ],
])('deletes %s', async (_, createAccount) => {
  const account = await createAccount();

  await deleteAndRemove(account);

  expect((await backend.getDocument(`users/${account.userId}`)).status).toBe('deleted');
  expect((await backend.auth.getUsers([{ uid: account.userId }])).users).toEqual([]);
});

test('refuses the address of a suspended account afterwards', async () => {
  const member = await backend.createMember({ status: 'suspended' });

  await deleteAndRemove(member);

  expect(await isAddressRefused(backend.context, member.email)).toBe(true);
});

test('allows the address of an active account afterwards', async () => {
  const member = await backend.createMember();

  await deleteAndRemove(member);

  expect(await isAddressRefused(backend.context, member.email)).toBe(false);
});

test('the final pass removes a document that was written after the first pass', async () => {
  const member = await backend.createMember();
  await deleteAndRemove(member);
  await backend.db.doc(`settings/${member.userId}`).set({ notifications: {} });

  await runFinalPass();

  expect(await backend.getDocument(`settings/${member.userId}`)).toBeNull();
});

test('a failed final pass is repeated by the next run of the job', async () => {
  await runFinalPass();
  const member = await backend.createMember();
  await backend.callOperation(member, 'deleteAccount');
  vi.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await runFinalPass();
  expect((await backend.auth.getUser(member.userId)).uid).toBe(member.userId);

  await runFinalPass();

  await expect(backend.auth.getUser(member.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('keeps 5,000 messages for the peer, until the peer deletes their account', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(member, 5000));

  await deleteAndRemove(member);
  expect(await countMessages(conversationId)).toBe(5000);

  await deleteAndRemove(peer);
  expect(await countMessages(conversationId)).toBe(0);
});

test('the final pass removes an address that a request in flight wrote', async () => {
  const member = await backend.createMember();
  await deleteAndRemove(member);
  await backend.db.doc(`users/${member.userId}`).update({ email: 'late@example.test' });

  await runFinalPass();

  expect(await backend.getDocument(`users/${member.userId}`)).not.toHaveProperty('email');
});
