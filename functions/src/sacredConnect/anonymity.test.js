import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createPortraitMember } from '@toran/dev/fixtures/media';
import {
  createMutualPair,
  createSacredPair,
  findCards,
  introduceMembers,
  listCards,
  respondToCard,
  writeSacredCheckIn,
} from '@toran/dev/fixtures/sacredConnect';
import { describe, expect, test, vi } from 'vitest';

const backend = useTestBackend();

/** Returns every document that rules let `account` read, with its update time. */
async function recordObservableState({ userId }) {
  const { db } = backend;
  const snapshots = await Promise.all([
    db.collection('sacredCards').where('viewerId', '==', userId).get(),
    db.collection('inboxItems').where('recipientId', '==', userId).get(),
    db.collection('matches').where('userIds', 'array-contains', userId).get(),
    db.collection('conversations').where('participantIds', 'array-contains', userId).get(),
    db.collection('checkIns').where('userId', '==', userId).get(),
  ]);
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .map(doc => ({ path: doc.ref.path, updateTime: doc.updateTime.valueOf(), ...doc.data() }));
}

describe('anonymity', () => {
  test("nothing received before both reveal holds the other's id, name, photo or place", async () => {
    const viewer = await backend.createMember();
    const peer = await createPortraitMember(backend, 'man-01', { firstName: 'Rohan' });
    const placeId = await introduceMembers(backend, [viewer, peer]);
    const [{ id: cardId }] = await listCards(backend, viewer);
    const received = [await backend.callOperation(viewer, 'findSacredCards')];

    for (const [member, action] of [
      [viewer, 'connect'],
      [peer, 'connect'],
      [viewer, 'reveal'],
    ]) {
      if (member === peer) await respondToCard(backend, peer, action);
      else
        received.push(
          await backend.callOperation(viewer, 'respondToSacredCard', { cardId, action })
        );
      received.push(await recordObservableState(viewer));
    }
    received.push(await backend.lifecycle.exportAccountData(backend.context, viewer));

    const [{ id: photoId, path }] = peer.profile.photos;
    const text = JSON.stringify(received);
    expect(text).toContain('data:image/jpeg');
    expect([peer.userId, 'Rohan', photoId, path].filter(secret => text.includes(secret))).toEqual(
      []
    );
    expect(JSON.stringify(await listCards(backend, viewer))).not.toContain(placeId);
  });

  test.each(['connect', 'skip'])('a one-sided %s changes nothing for the other', async action => {
    const { viewer, peer } = await createSacredPair(backend);
    const stateBefore = await recordObservableState(viewer);

    await respondToCard(backend, peer, action);

    expect(await recordObservableState(viewer)).toEqual(stateBefore);
  });

  test.each(['reveal', 'skip'])(
    'a one-sided %s of a mutual pair changes nothing for the other',
    async action => {
      const { viewer, peer } = await createMutualPair(backend);
      const stateBefore = await recordObservableState(viewer);

      await respondToCard(backend, peer, action);

      expect(await recordObservableState(viewer)).toEqual(stateBefore);
    }
  );

  test("the viewer's own edits do not change a card's compatibility", async () => {
    const { viewer } = await createSacredPair(backend);

    await backend.updateMember(viewer, { diet: 'non_veg' });

    expect(await listCards(backend, viewer)).toMatchObject([{ compatibility: 90 }]);
  });

  test('a card is issued even when the other has already skipped', async () => {
    const [viewer, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
    await Promise.all(
      [viewer, peer].map(member => writeSacredCheckIn(backend, member, 'skip-place'))
    );
    await findCards(backend, peer);
    await respondToCard(backend, peer, 'skip');

    expect(await findCards(backend, viewer)).toMatchObject([{ state: 'new' }]);
  });
});

describe('reports and blocks', () => {
  async function reportAndBlock(viewer) {
    const [{ id: cardId }] = await listCards(backend, viewer);
    await backend.callOperation(viewer, 'reportSacredCard', {
      cardId,
      reason: 'other',
      note: '',
      shouldBlock: true,
    });
  }

  test('a card report names its target for the moderator', async () => {
    const { viewer, peer } = await createSacredPair(backend);

    await reportAndBlock(viewer);

    expect(await backend.listDocuments('reports', { reporterId: viewer.userId })).toMatchObject([
      { targetUserId: peer.userId, source: 'sacred' },
    ]);
  });

  test('a card block leaves the profile visible outside Sacred Connect', async () => {
    const { viewer, peer } = await createSacredPair(backend);

    await reportAndBlock(viewer);

    const { summaries } = await backend.callOperation(viewer, 'getMemberSummaries', {
      userIds: [peer.userId],
    });
    expect(summaries).toMatchObject([{ isAvailable: true }]);
  });

  test('a card report and block put nothing about the person in the export', async () => {
    const { viewer, peer } = await createSacredPair(backend);

    await reportAndBlock(viewer);

    const exportedData = await backend.lifecycle.exportAccountData(backend.context, viewer);
    expect(JSON.stringify(exportedData)).not.toMatch(new RegExp(`${peer.userId}|Rohan`));
  });

  test('a card block after both have revealed ends the match', async () => {
    const { viewer, peer, pairId } = await createMutualPair(backend);
    await respondToCard(backend, viewer, 'reveal');
    await respondToCard(backend, peer, 'reveal');

    await reportAndBlock(viewer);

    expect((await backend.getDocument(`conversations/${pairId}`)).status).toBe('ended');
  });

  test("a card block also removes the other's card", async () => {
    const { viewer, peer } = await createSacredPair(backend);

    await reportAndBlock(viewer);

    expect([await findCards(backend, viewer), await findCards(backend, peer)]).toEqual([[], []]);
  });
});

describe('a profile block', () => {
  function blockMember(blocker, { userId }) {
    return backend.callOperation(blocker, 'blockMember', { userId });
  }

  function unblockMember(blocker, { userId }) {
    return backend.callOperation(blocker, 'unblockMember', { userId });
  }

  test.each([
    ['new', createSacredPair],
    ['mutual', createMutualPair],
  ])('changes nothing for the blocker of a %s card', async (_state, createPair) => {
    const { viewer, peer } = await createPair(backend);
    const stateBefore = await recordObservableState(viewer);

    await blockMember(viewer, peer);

    expect(await recordObservableState(viewer)).toEqual(stateBefore);
  });

  test("leaves a card that returns with the blocker's other cards after a pause", async () => {
    const { viewer, peer } = await createSacredPair(backend);
    await blockMember(viewer, peer);
    await backend.updateMember(viewer, { isPaused: true });

    await backend.updateMember(viewer, { isPaused: false });

    expect(await listCards(backend, viewer)).toMatchObject([{ state: 'new' }]);
  });

  test("removes the blocked member's card, also after an unblock", async () => {
    const { viewer, peer } = await createMutualPair(backend);
    await blockMember(viewer, peer);

    await unblockMember(viewer, peer);

    expect(await findCards(backend, peer)).toEqual([]);
  });

  test('keeps a connect by the blocked member from becoming mutual', async () => {
    const { viewer, peer } = await createSacredPair(backend);
    await respondToCard(backend, peer, 'connect');
    await blockMember(viewer, peer);

    await respondToCard(backend, viewer, 'connect');

    expect(await listCards(backend, viewer)).toMatchObject([{ state: 'waiting' }]);
  });

  test('keeps a reveal by the blocked member from matching, also after an unblock', async () => {
    const { viewer, peer } = await createMutualPair(backend);
    await respondToCard(backend, peer, 'reveal');
    await blockMember(viewer, peer);
    await unblockMember(viewer, peer);

    await respondToCard(backend, viewer, 'reveal');

    expect(await listCards(backend, viewer)).toMatchObject([{ state: 'revealSent', userId: null }]);
  });

  test.each(['viewer', 'peer'])(
    'by the %s prevents the match before its handlers have run',
    async blockerName => {
      const { viewer, peer, pairId } = await createMutualPair(backend);
      await respondToCard(backend, peer, 'reveal');
      vi.spyOn(backend.lifecycle, 'handleBlockChange').mockResolvedValueOnce();
      await (blockerName === 'viewer' ? blockMember(viewer, peer) : blockMember(peer, viewer));

      await respondToCard(backend, viewer, 'reveal');

      expect(await backend.getDocument(`matches/${pairId}`)).toBeNull();
    }
  );

  test('before any card lets none appear, also after an unblock', async () => {
    const [viewer, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
    await blockMember(viewer, peer);
    await unblockMember(viewer, peer);

    await introduceMembers(backend, [viewer, peer]);

    expect([await listCards(backend, viewer), await listCards(backend, peer)]).toEqual([[], []]);
  });

  test('after both revealed removes both cards', async () => {
    const { viewer, peer } = await createMutualPair(backend);
    for (const member of [viewer, peer]) await respondToCard(backend, member, 'reveal');

    await blockMember(viewer, peer);

    expect([await listCards(backend, viewer), await listCards(backend, peer)]).toEqual([[], []]);
  });
});
