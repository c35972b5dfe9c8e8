import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createConversation } from '@toran/dev/fixtures/chat';
import { createOpenProposal, getProposalCard } from '@toran/dev/fixtures/family';
import { createVisitor, MANDIR } from '@toran/dev/fixtures/places';
import { introduceMembers, listCards } from '@toran/dev/fixtures/sacredConnect';
import { expect, test } from 'vitest';

const backend = useTestBackend();

function updateVisibility(member, changes) {
  return backend.callOperation(member, 'updateVisibility', changes);
}

/** Returns the entry for `member` in the first page that a new viewer gets from `operationName`. */
async function findListEntry(member, operationName, input) {
  // An unverified viewer is in no list, which keeps each list within one page.
  const viewer = await backend.createMember({ verification: 'none' });
  const { items } = await backend.callOperation(viewer, operationName, input);
  return items.find(item => item.userId === member.userId);
}

const LISTS = [
  ['discoverProfiles', {}],
  ['listCityMembers', {}],
  ['listPlaceVisitors', { placeId: MANDIR.id }],
];

test('changes only the given field', async () => {
  const member = await backend.createMember();

  await updateVisibility(member, { showInPlaces: true });

  expect(await backend.getDocument(`profiles/${member.userId}`)).toMatchObject({
    showInPlaces: true,
    showCity: true,
    isPaused: false,
  });
});

test.each([[{}], [{ verification: 'verified' }], [{ isPaused: 'yes' }]])(
  'refuses the input %j',
  async changes => {
    await expect(updateVisibility(await backend.createMember(), changes)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  }
);

test.each(LISTS)('pausing removes the member from %s until resumed', async (name, input) => {
  const member = await createVisitor(backend, { place: MANDIR });

  await updateVisibility(member, { isPaused: true });
  expect(await findListEntry(member, name, input)).toBeUndefined();

  await updateVisibility(member, { isPaused: false });
  expect(await findListEntry(member, name, input)).toMatchObject({ firstName: 'Anjali' });
});

test('showInPlaces=false removes the member from visitor lists', async () => {
  const member = await createVisitor(backend, { place: MANDIR });

  await updateVisibility(member, { showInPlaces: false });

  expect(await findListEntry(member, 'listPlaceVisitors', { placeId: MANDIR.id })).toBeUndefined();
});

test('showCity=false removes the member from My city', async () => {
  const member = await createVisitor(backend, { place: MANDIR });

  await updateVisibility(member, { showCity: false });

  expect(await findListEntry(member, 'listCityMembers', {})).toBeUndefined();
});

test('showCity=false removes the city from the Discover card', async () => {
  const member = await createVisitor(backend, { place: MANDIR });

  await updateVisibility(member, { showCity: false });

  expect(JSON.stringify(await findListEntry(member, 'discoverProfiles', {}))).not.toContain(
    'Leicester'
  );
});

test('showCity=false removes the city from a family card', async () => {
  const { candidate, voters, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

  await updateVisibility(candidate, { showCity: false });

  const card = await getProposalCard(backend, voters[0], proposalId);
  expect(card.firstName).toBe('Rohan');
  expect(JSON.stringify(card)).not.toContain('Leicester');
});

test('pausing removes the card from a proposal about the member', async () => {
  const { candidate, voters, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

  await updateVisibility(candidate, { isPaused: true });

  expect(await getProposalCard(backend, voters[0], proposalId)).toBeNull();
});

test("pausing keeps the member's own proposal open", async () => {
  const { seeker, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

  await updateVisibility(seeker, { isPaused: true });

  expect((await backend.getDocument(`proposals/${proposalId}`)).status).toBe('open');
});

test("pausing removes the member's Sacred Connect card", async () => {
  const [member, viewer] = await Promise.all([backend.createMember(), backend.createMember()]);
  await introduceMembers(backend, [member, viewer]);
  expect(await listCards(backend, viewer)).toHaveLength(1);

  await updateVisibility(member, { isPaused: true });

  expect(await listCards(backend, viewer)).toEqual([]);
});

test('pausing keeps chats active', async () => {
  const { member, conversationId } = await createConversation(backend);

  await updateVisibility(member, { isPaused: true });

  expect((await backend.getDocument(`conversations/${conversationId}`)).status).toBe('active');
});
