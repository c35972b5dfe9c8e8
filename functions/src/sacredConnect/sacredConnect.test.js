import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  createMutualPair,
  createSacredPair,
  findCards,
  introduceMembers,
  listCards,
  respondToCard,
  writeSacredCheckIn,
} from '@toran/dev/fixtures/sacredConnect';
import { DAY_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();

async function listCardStates(account) {
  return (await listCards(backend, account)).map(card => card.state);
}

describe('candidates', () => {
  test('a card holds a five-year age range and a rounded compatibility', async () => {
    const birthDate = `${new Date().getFullYear() - 32}-01-01`;
    const { viewer } = await createSacredPair(backend, {
      birthDate,
      tradition: 'jain',
      diet: 'vegan',
    });

    expect(await listCards(backend, viewer)).toMatchObject([
      { state: 'new', tradition: 'jain', ageRange: { min: 30, max: 34 }, compatibility: 60 },
    ]);
  });

  test.each([
    ['is not seeking the viewer', { seeking: ['man'] }],
    ['is paused', { isPaused: true }],
    ['is community only', { intent: 'community' }],
  ])('issues no card for a visitor who %s', async (_, overrides) => {
    const { viewer } = await createSacredPair(backend, overrides);

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test('issues no card for a visitor of another place', async () => {
    const [viewer, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
    await writeSacredCheckIn(backend, viewer, 'first-place');
    await writeSacredCheckIn(backend, peer, 'second-place');

    expect(await findCards(backend, viewer)).toEqual([]);
  });

  test('issues one card for a visitor of two shared places', async () => {
    const { viewer, peer } = await createSacredPair(backend);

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
    const { viewer, peer } = await createMutualPair(backend);

    expect([await listCardStates(viewer), await listCardStates(peer)]).toEqual([
      ['mutual'],
      ['mutual'],
    ]);
  });

  test('a reveal before the pair is mutual is ignored', async () => {
    const { viewer, peer } = await createSacredPair(backend);
    await respondToCard(backend, viewer, 'connect', 'reveal');

    await respondToCard(backend, peer, 'connect', 'reveal');

    expect(await listCardStates(viewer)).toEqual(['mutual']);
  });

  test('a retracted reveal does not count', async () => {
    const { viewer, peer, pairId } = await createMutualPair(backend);
    await respondToCard(backend, viewer, 'reveal', 'retract');

    await respondToCard(backend, peer, 'reveal');

    expect(await backend.getDocument(`matches/${pairId}`)).toBeNull();
  });

  test('a skip after a reveal prevents the match', async () => {
    const { viewer, peer, pairId } = await createMutualPair(backend);
    await respondToCard(backend, viewer, 'reveal', 'skip');

    await respondToCard(backend, peer, 'reveal');

    expect(await backend.getDocument(`matches/${pairId}`)).toBeNull();
  });

  test('simultaneous reveals create one match', async () => {
    const { viewer, peer } = await createMutualPair(backend);

    await Promise.all([viewer, peer].map(member => respondToCard(backend, member, 'reveal')));

    const matches = await backend.db
      .collection('matches')
      .where('userIds', 'array-contains', viewer.userId)
      .get();
    expect(matches.docs.map(match => match.get('source'))).toEqual(['sacred']);
  });

  test('a closed pair stays closed at another place', async () => {
    const { viewer, peer } = await createSacredPair(backend);
    await respondToCard(backend, viewer, 'skip');

    await introduceMembers(backend, [viewer, peer]);

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test("refuses an action on another member's card", async () => {
    const { viewer, peer } = await createSacredPair(backend);
    const [{ id: cardId }] = await listCards(backend, peer);

    await expect(
      backend.callOperation(viewer, 'respondToSacredCard', { cardId, action: 'connect' })
    ).rejects.toMatchObject({ code: 'SACRED_CARD_UNAVAILABLE' });
  });
});

describe('lifecycle', () => {
  test('pausing removes the card at once', async () => {
    const { viewer, peer } = await createMutualPair(backend);

    await backend.updateMember(peer, { isPaused: true });

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test('resuming restores the card in its state', async () => {
    const { viewer, peer } = await createMutualPair(backend);
    await backend.updateMember(peer, { isPaused: true });

    await backend.updateMember(peer, { isPaused: false });

    expect(await listCardStates(viewer)).toEqual(['mutual']);
  });

  test('removing the check-in removes the card', async () => {
    const { viewer, peer, placeId } = await createSacredPair(backend);

    await backend.callOperation(peer, 'removeCheckIn', { placeId });

    expect(await listCards(backend, viewer)).toEqual([]);
  });

  test('deleting an account removes the pair and both cards', async () => {
    const { viewer, peer, pairId } = await createMutualPair(backend);

    await backend.lifecycle.deleteAccountData(backend.context, peer);

    expect(await backend.getDocument(`sacredCandidates/${pairId}`)).toBeNull();
    expect([await listCards(backend, viewer), await listCards(backend, peer)]).toEqual([[], []]);
  });

  test('refuses to connect after the check-ins expire, before the job has run', async () => {
    const { viewer } = await createSacredPair(backend);
    backend.clock.advanceTime(31 * DAY_MS);

    await expect(respondToCard(backend, viewer, 'connect')).rejects.toMatchObject({
      code: 'SACRED_CARD_UNAVAILABLE',
    });
  });

  test('the job removes a card whose check-ins have expired', async () => {
    const { viewer } = await createSacredPair(backend);
    backend.clock.advanceTime(31 * DAY_MS);

    await backend.runJob('removeExpiredSacredCards');

    expect(await listCards(backend, viewer)).toEqual([]);
  });
});
