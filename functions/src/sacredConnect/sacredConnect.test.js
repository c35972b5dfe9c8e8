import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createPortraitMember } from '@toran/dev/fixtures/media';
import {
  findCards,
  introduceMembers,
  listCards,
  respondToCard,
  writeSacredCheckIn,
} from '@toran/dev/fixtures/sacredConnect';
import { createPairId } from '@toran/domain/pairId';
import { DAY_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();

async function createPair(peerOverrides) {
  const [viewer, peer] = await Promise.all([
    backend.createMember(),
    backend.createMember({ firstName: 'Rohan', ...peerOverrides }),
  ]);
  const placeId = await introduceMembers(backend, [viewer, peer]);
  return { viewer, peer, placeId, pairId: createPairId(viewer.userId, peer.userId) };
}

async function createMutualPair() {
  const pair = await createPair();
  await respondToCard(backend, pair.viewer, 'connect');
  await respondToCard(backend, pair.peer, 'connect');
  return pair;
}

async function listCardStates(account) {
  return (await listCards(backend, account)).map(card => card.state);
}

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

describe('candidates', () => {
  test('a card holds a five-year age range and a rounded compatibility', async () => {
    const birthDate = `${new Date().getFullYear() - 32}-01-01`;
    const { viewer } = await createPair({ birthDate, tradition: 'jain', diet: 'vegan' });

    expect(await listCards(backend, viewer)).toMatchObject([
      { state: 'new', tradition: 'jain', ageRange: { min: 30, max: 34 }, compatibility: 60 },
    ]);
  });

  test.each([
    ['is not seeking the viewer', { seeking: ['man'] }],
    ['is paused', { isPaused: true }],
    ['is community only', { intent: 'community' }],
  ])('issues no card for a visitor who %s', async (_, overrides) => {
    const { viewer } = await createPair(overrides);

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test('issues no card for a visitor of another place', async () => {
    const [viewer, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
    await writeSacredCheckIn(backend, viewer, 'first-place');
    await writeSacredCheckIn(backend, peer, 'second-place');

    expect(await findCards(backend, viewer)).toEqual([]);
  });

  test('issues one card for a visitor of two shared places', async () => {
    const { viewer, peer } = await createPair();

    await introduceMembers(backend, [viewer, peer]);

    expect(await listCardStates(viewer)).toEqual(['new']);
  });

  test('reaches all of 24 visitors in two pages', async () => {
    const members = await Promise.all(Array.from({ length: 25 }, () => backend.createMember()));
    await Promise.all(members.map(member => writeSacredCheckIn(backend, member, 'busy-place')));

    const { nextCursor } = await backend.callOperation(members[0], 'findSacredCards');
    await backend.callOperation(members[0], 'findSacredCards', { cursor: nextCursor });

    expect(await listCards(backend, members[0])).toHaveLength(24);
  });
});

describe('matching', () => {
  test('both connecting makes both cards mutual', async () => {
    const { viewer, peer } = await createMutualPair();

    expect([await listCardStates(viewer), await listCardStates(peer)]).toEqual([
      ['mutual'],
      ['mutual'],
    ]);
  });

  test('a reveal before the pair is mutual is ignored', async () => {
    const { viewer, peer } = await createPair();
    await respondToCard(backend, viewer, 'connect', 'reveal');

    await respondToCard(backend, peer, 'connect', 'reveal');

    expect(await listCardStates(viewer)).toEqual(['mutual']);
  });

  test('a retracted reveal does not count', async () => {
    const { viewer, peer, pairId } = await createMutualPair();
    await respondToCard(backend, viewer, 'reveal', 'retract');

    await respondToCard(backend, peer, 'reveal');

    expect(await backend.getDocument(`matches/${pairId}`)).toBeNull();
  });

  test('a skip after a reveal prevents the match', async () => {
    const { viewer, peer, pairId } = await createMutualPair();
    await respondToCard(backend, viewer, 'reveal', 'skip');

    await respondToCard(backend, peer, 'reveal');

    expect(await backend.getDocument(`matches/${pairId}`)).toBeNull();
  });

  test('simultaneous reveals create one match', async () => {
    const { viewer, peer } = await createMutualPair();

    await Promise.all([viewer, peer].map(member => respondToCard(backend, member, 'reveal')));

    const matches = await backend.db
      .collection('matches')
      .where('userIds', 'array-contains', viewer.userId)
      .get();
    expect(matches.docs.map(match => match.get('source'))).toEqual(['sacred']);
  });

  test('a closed pair stays closed at another place', async () => {
    const { viewer, peer } = await createPair();
    await respondToCard(backend, viewer, 'skip');

    await introduceMembers(backend, [viewer, peer]);

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test("refuses an action on another member's card", async () => {
    const { viewer, peer } = await createPair();
    const [{ id: cardId }] = await listCards(backend, peer);

    await expect(
      backend.callOperation(viewer, 'respondToSacredCard', { cardId, action: 'connect' })
    ).rejects.toMatchObject({ code: 'SACRED_CARD_UNAVAILABLE' });
  });
});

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
    const { viewer, peer } = await createPair();
    const stateBefore = await recordObservableState(viewer);

    await respondToCard(backend, peer, action);

    expect(await recordObservableState(viewer)).toEqual(stateBefore);
  });

  test.each(['reveal', 'skip'])(
    'a one-sided %s of a mutual pair changes nothing for the other',
    async action => {
      const { viewer, peer } = await createMutualPair();
      const stateBefore = await recordObservableState(viewer);

      await respondToCard(backend, peer, action);

      expect(await recordObservableState(viewer)).toEqual(stateBefore);
    }
  );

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
    const { viewer, peer } = await createPair();

    await reportAndBlock(viewer);

    expect(await backend.listDocuments('reports', { reporterId: viewer.userId })).toMatchObject([
      { targetUserId: peer.userId, source: 'sacred' },
    ]);
  });

  test('a card block leaves the profile visible outside Sacred Connect', async () => {
    const { viewer, peer } = await createPair();

    await reportAndBlock(viewer);

    const { summaries } = await backend.callOperation(viewer, 'getMemberSummaries', {
      userIds: [peer.userId],
    });
    expect(summaries).toMatchObject([{ isAvailable: true }]);
  });

  test('a card report and block put nothing about the person in the export', async () => {
    const { viewer, peer } = await createPair();

    await reportAndBlock(viewer);

    const exportedData = await backend.lifecycle.exportAccountData(backend.context, viewer);
    expect(JSON.stringify(exportedData)).not.toMatch(new RegExp(`${peer.userId}|Rohan`));
  });

  test('a member block removes both cards', async () => {
    const { viewer, peer } = await createMutualPair();

    await backend.callOperation(viewer, 'blockMember', { userId: peer.userId });

    expect([await listCards(backend, viewer), await listCards(backend, peer)]).toEqual([[], []]);
  });
});

describe('lifecycle', () => {
  test('pausing removes the card at once', async () => {
    const { viewer, peer } = await createMutualPair();

    await backend.updateMember(peer, { isPaused: true });

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test('resuming restores the card in its state', async () => {
    const { viewer, peer } = await createMutualPair();
    await backend.updateMember(peer, { isPaused: true });

    await backend.updateMember(peer, { isPaused: false });

    expect(await listCardStates(viewer)).toEqual(['mutual']);
  });

  test('removing the check-in removes the card', async () => {
    const { viewer, peer, placeId } = await createPair();

    await backend.callOperation(peer, 'removeCheckIn', { placeId });

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test('deleting an account removes the pair and both cards', async () => {
    const { viewer, peer, pairId } = await createMutualPair();

    await backend.lifecycle.deleteAccountData(backend.context, peer);

    expect(await backend.getDocument(`sacredCandidates/${pairId}`)).toBeNull();
    expect([await listCards(backend, viewer), await listCards(backend, peer)]).toEqual([[], []]);
  });

  test('refuses to connect after the check-ins expire, before the job has run', async () => {
    const { viewer } = await createPair();
    backend.clock.advanceTime(31 * DAY_MS);

    await expect(respondToCard(backend, viewer, 'connect')).rejects.toMatchObject({
      code: 'SACRED_CARD_UNAVAILABLE',
    });
  });

  test('the job removes a card whose check-ins have expired', async () => {
    const { viewer } = await createPair();
    backend.clock.advanceTime(31 * DAY_MS);

    await backend.runJob('removeExpiredSacredCards');

    expect(await listCards(backend, viewer)).toEqual([]);
  });
});
