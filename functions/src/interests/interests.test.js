import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createDiscoveryFixtures } from '@toran/dev/fixtures/discovery';
import { DAY_MS, HOUR_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();
const { callWithPeer, createMembers, createPendingInterest, getInterest, listInterests } =
  createDiscoveryFixtures(backend);

async function expectRefusal(promise, code) {
  await expect(promise).rejects.toMatchObject({ code });
}

describe('sendInterest', () => {
  test('notifies the recipient once when the request is retried', async () => {
    const { sender, recipient } = await createPendingInterest();

    await callWithPeer('sendInterest', sender, recipient);

    expect(
      await backend.listDocuments('inboxItems', { recipientId: recipient.userId })
    ).toMatchObject([{ type: 'interestReceived' }]);
  });

  test.each(['none', 'pending', 'rejected'])(
    'refuses a sender with verification=%s',
    async verification => {
      const sender = await backend.createMember({ verification });
      const recipient = await backend.createMember();

      await expectRefusal(callWithPeer('sendInterest', sender, recipient), 'VERIFICATION_REQUIRED');
      expect(await getInterest(sender, recipient)).toBeNull();
    }
  );

  test.each([
    [{ verification: 'none' }, 'MEMBER_UNAVAILABLE'],
    [{ isPaused: true }, 'MEMBER_UNAVAILABLE'],
    [{ status: 'suspended' }, 'MEMBER_UNAVAILABLE'],
    [{ seeking: ['man'], cityId: 'other' }, 'INTEREST_NOT_ALLOWED'],
    [{ intent: 'community', cityId: 'other' }, 'INTEREST_NOT_ALLOWED'],
    [{ intent: 'community', showCity: false }, 'INTEREST_NOT_ALLOWED'],
  ])('refuses a recipient with %j as %s', async (overrides, code) => {
    const sender = await backend.createMember();
    const recipient = await backend.createMember(overrides);

    await expectRefusal(callWithPeer('sendInterest', sender, recipient), code);
  });

  test('refuses an interest in oneself', async () => {
    const member = await backend.createMember();

    await expectRefusal(callWithPeer('sendInterest', member, member), 'INTEREST_NOT_ALLOWED');
  });

  test('lets community-only members in one city say hello', async () => {
    const [sender, recipient] = await createMembers(2, { intent: 'community', seeking: ['man'] });

    await callWithPeer('sendInterest', sender, recipient);

    expect(await getInterest(sender, recipient)).toMatchObject({ status: 'sent' });
  });

  test('creates one match from simultaneous crossed interests', async () => {
    const [memberA, memberB] = await createMembers(2);

    const results = await Promise.all([
      callWithPeer('sendInterest', memberA, memberB),
      callWithPeer('sendInterest', memberB, memberA),
    ]);

    const [userAId] = [memberA.userId, memberB.userId].sort();
    expect(results.filter(result => result.matchId)).toHaveLength(1);
    expect(await backend.listDocuments('matches', { userAId })).toHaveLength(1);
  });
});

describe('daily limit', () => {
  async function exhaustLimit(sender, recipient) {
    for (let count = 0; count < 20; count++) {
      await callWithPeer('sendInterest', sender, recipient);
      await callWithPeer('withdrawInterest', sender, recipient);
    }
  }

  test('25 concurrent interests create exactly 20', async () => {
    const [sender, ...recipients] = await createMembers(26);

    const results = await Promise.allSettled(
      recipients.map(recipient => callWithPeer('sendInterest', sender, recipient))
    );

    const refusalCodes = results.filter(result => result.reason).map(result => result.reason.code);
    expect(refusalCodes).toEqual(Array(5).fill('INTEREST_LIMIT_REACHED'));
    expect(await backend.listDocuments('interests', { fromUserId: sender.userId })).toHaveLength(
      20
    );
  });

  test('counts withdrawn interests for a rolling 24 hours', async () => {
    const [sender, recipient] = await createMembers(2);
    await exhaustLimit(sender, recipient);

    backend.clock.advanceTime(23 * HOUR_MS);
    await expectRefusal(callWithPeer('sendInterest', sender, recipient), 'INTEREST_LIMIT_REACHED');
    backend.clock.advanceTime(HOUR_MS);
    expect(await callWithPeer('sendInterest', sender, recipient)).toEqual({ matchId: null });
  });
});

describe('answers', () => {
  test('accepting creates a match and a conversation, and a retry returns the same match', async () => {
    const { sender, recipient } = await createPendingInterest();

    const { matchId } = await callWithPeer('acceptInterest', recipient, sender);

    expect(await callWithPeer('acceptInterest', recipient, sender)).toEqual({ matchId });
    expect(await backend.getDocument(`matches/${matchId}`)).toMatchObject({ source: 'interest' });
    expect(await backend.getDocument(`conversations/${matchId}`)).toMatchObject({
      status: 'active',
    });
  });

  test('the sender cannot accept their own interest', async () => {
    const { sender, recipient } = await createPendingInterest();

    await expectRefusal(callWithPeer('acceptInterest', sender, recipient), 'INTEREST_NOT_PENDING');
  });

  test('a withdrawn interest cannot be accepted', async () => {
    const { sender, recipient } = await createPendingInterest();
    await callWithPeer('withdrawInterest', sender, recipient);

    await expectRefusal(callWithPeer('acceptInterest', recipient, sender), 'INTEREST_NOT_PENDING');
  });

  test('an interest from a member who then pauses can be accepted', async () => {
    const { sender, recipient } = await createPendingInterest();
    await backend.updateMember(sender, { isPaused: true });

    await callWithPeer('acceptInterest', recipient, sender);

    expect(await getInterest(sender, recipient)).toMatchObject({ status: 'accepted' });
  });

  test('sending again is refused for 90 days from the decline', async () => {
    const { sender, recipient } = await createPendingInterest();
    backend.clock.advanceTime(10 * DAY_MS);
    await callWithPeer('declineInterest', recipient, sender);

    backend.clock.advanceTime(89 * DAY_MS);
    await expectRefusal(callWithPeer('sendInterest', sender, recipient), 'INTEREST_COOLDOWN');
    backend.clock.advanceTime(DAY_MS);
    expect(await callWithPeer('sendInterest', sender, recipient)).toEqual({ matchId: null });
  });

  test('neither withdrawing nor blocking and unblocking lifts the cooldown', async () => {
    const { sender, recipient } = await createPendingInterest();
    await callWithPeer('declineInterest', recipient, sender);

    await expectRefusal(
      callWithPeer('withdrawInterest', sender, recipient),
      'INTEREST_NOT_PENDING'
    );
    await callWithPeer('blockMember', sender, recipient);
    await callWithPeer('unblockMember', sender, recipient);

    await expectRefusal(callWithPeer('sendInterest', sender, recipient), 'INTEREST_COOLDOWN');
  });

  test('the member who declined can still send an interest', async () => {
    const { sender, recipient } = await createPendingInterest();
    await callWithPeer('declineInterest', recipient, sender);

    await callWithPeer('sendInterest', recipient, sender);

    expect(await listInterests(sender, 'received')).toMatchObject([{ userId: recipient.userId }]);
  });
});

describe('expiry', () => {
  test('an interest is expired after 30 days, before the job runs', async () => {
    const { sender, recipient } = await createPendingInterest();
    backend.clock.advanceTime(30 * DAY_MS);

    await expectRefusal(callWithPeer('acceptInterest', recipient, sender), 'INTEREST_EXPIRED');
    expect(await listInterests(recipient, 'received')).toEqual([]);
    expect(await listInterests(sender, 'sent')).toMatchObject([{ status: 'expired' }]);
  });

  test('the job stores the expired status only after 30 days', async () => {
    const { sender, recipient } = await createPendingInterest();

    backend.clock.advanceTime(29 * DAY_MS);
    await backend.runJob('expireInterests');
    expect(await getInterest(sender, recipient)).toMatchObject({ status: 'sent' });
    backend.clock.advanceTime(DAY_MS);
    await backend.runJob('expireInterests');
    expect(await getInterest(sender, recipient)).toMatchObject({ status: 'expired' });
  });
});

test('listInterests pages through received interests, newest first', async () => {
  const [recipient, ...senders] = await createMembers(23);
  for (const sender of senders) await callWithPeer('sendInterest', sender, recipient);

  const firstPage = await backend.callOperation(recipient, 'listInterests', {
    direction: 'received',
  });
  const secondPage = await backend.callOperation(recipient, 'listInterests', {
    direction: 'received',
    cursor: firstPage.nextCursor,
  });

  const listedIds = [...firstPage.items, ...secondPage.items].map(item => item.userId);
  expect(listedIds).toEqual(senders.map(sender => sender.userId).reverse());
  expect(secondPage.nextCursor).toBeNull();
});

test('markMatchSeen marks the match for the caller only', async () => {
  const [memberA, memberB, outsider] = await createMembers(3);
  const matchId = await backend.matchMembers(memberA, memberB, { isSeen: false });

  await backend.callOperation(memberA, 'markMatchSeen', { matchId });
  await backend.callOperation(outsider, 'markMatchSeen', { matchId });

  expect((await backend.getDocument(`matches/${matchId}`)).unseenByIds).toEqual([memberB.userId]);
});
