import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createDiscoveryFixtures } from '@toran/dev/fixtures/discovery';
import { expect, test } from 'vitest';

const backend = useTestBackend();
const { callWithPeer, createPendingInterest, getInterest, listInterests } =
  createDiscoveryFixtures(backend);

test('a block deletes the pending interest and refuses a new one', async () => {
  const { sender, recipient } = await createPendingInterest();

  await callWithPeer('blockMember', recipient, sender);

  expect(await getInterest(sender, recipient)).toBeNull();
  await expect(callWithPeer('sendInterest', sender, recipient)).rejects.toMatchObject({
    code: 'MEMBER_UNAVAILABLE',
  });
});

test.each([{ status: 'suspended' }, { verification: 'none' }])(
  'a sender changed to %j loses the pending interest',
  async changes => {
    const { sender, recipient } = await createPendingInterest();

    await backend.updateMember(sender, changes);

    expect(await getInterest(sender, recipient)).toBeNull();
  }
);

test('a recipient who must verify again keeps the interest', async () => {
  const { sender, recipient } = await createPendingInterest();

  await backend.updateMember(recipient, { verification: 'none' });

  expect(await listInterests(recipient, 'received')).toMatchObject([{ userId: sender.userId }]);
});

test('a Sacred Connect match accepts the pending interest', async () => {
  const { sender, recipient } = await createPendingInterest();
  const matchId = await backend.matchMembers(sender, recipient, { source: 'sacred' });

  const after = await backend.getDocument(`matches/${matchId}`);
  await backend.runTrigger('acceptInterestsOfMatch', { params: { matchId }, after });

  expect(await listInterests(recipient, 'received')).toEqual([]);
});

test('the export holds interests and matches', async () => {
  const { sender, recipient } = await createPendingInterest();
  const { matchId } = await callWithPeer('acceptInterest', recipient, sender);

  const data = await backend.lifecycle.exportAccountData(backend.context, {
    userId: sender.userId,
  });

  expect(data).toMatchObject({
    interests: [{ toUserId: recipient.userId, status: 'accepted' }],
    matches: [{ id: matchId, source: 'interest' }],
  });
});

test.each(['sender', 'recipient'])('deleting the %s deletes an answered interest', async role => {
  const members = await createPendingInterest();
  await callWithPeer('declineInterest', members.recipient, members.sender);

  await backend.lifecycle.deleteAccountData(backend.context, { userId: members[role].userId });

  expect(await getInterest(members.sender, members.recipient)).toBeNull();
});
