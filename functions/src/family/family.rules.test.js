import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';

const { seedDocuments, getDatabase } = useRulesEnvironment();
const ACTIVE_USER = { status: 'active', tokensValidAfter: 0 };
const EARLY_MEMBERSHIP = { relation: 'parent', joinedAt: 100 };

beforeEach(() =>
  seedDocuments({
    'users/seeker': ACTIVE_USER,
    'users/voter': ACTIVE_USER,
    'users/removed': ACTIVE_USER,
    'users/rejoined': ACTIVE_USER,
    'users/candidate': ACTIVE_USER,
    'users/suspended': { ...ACTIVE_USER, status: 'suspended' },
    'familyGroups/shah': {
      ownerUserId: 'seeker',
      viewerIds: ['seeker', 'voter', 'suspended', 'rejoined', 'candidate'],
      members: {
        voter: EARLY_MEMBERSHIP,
        suspended: EARLY_MEMBERSHIP,
        candidate: EARLY_MEMBERSHIP,
        rejoined: { relation: 'other', joinedAt: 300 },
      },
    },
    'proposals/open': {
      groupId: 'shah',
      status: 'open',
      closedAt: null,
      viewerIds: ['seeker', 'voter', 'suspended'],
    },
    'proposals/closed': {
      groupId: 'shah',
      status: 'approved',
      closedAt: 200,
      viewerIds: ['seeker', 'voter', 'removed', 'rejoined'],
    },
    'proposalCandidates/open': { candidateUserId: 'candidate', ownerUserId: 'seeker' },
    'familyInvites/K7QM4XTD': { groupId: 'shah' },
    'familyMarkers/seeker': { markers: {} },
  })
);

test.each([
  ['seeker', 'familyGroups/shah'],
  ['voter', 'familyGroups/shah'],
  ['seeker', 'proposals/open'],
  ['voter', 'proposals/open'],
  ['seeker', 'proposals/closed'],
  ['voter', 'proposals/closed'],
])('%s can read %s', async (userId, path) => {
  await assertSucceeds(getDoc(doc(getDatabase(userId), path)));
});

test.each([
  [null, 'familyGroups/shah'],
  ['removed', 'familyGroups/shah'],
  ['suspended', 'familyGroups/shah'],
  ['candidate', 'proposals/open'],
  ['candidate', 'proposals/closed'],
  ['candidate', 'proposals/missing'],
  ['suspended', 'proposals/open'],
  ['removed', 'proposals/open'],
  ['removed', 'proposals/closed'],
  ['rejoined', 'proposals/closed'],
  ['seeker', 'proposalCandidates/open'],
  ['voter', 'proposalCandidates/open'],
  ['candidate', 'proposalCandidates/open'],
  ['seeker', 'familyInvites/K7QM4XTD'],
  ['seeker', 'familyMarkers/seeker'],
])('%s cannot read %s', async (userId, path) => {
  await assertFails(getDoc(doc(getDatabase(userId), path)));
});

test.each([
  ['seeker', 'familyGroups/shah'],
  ['seeker', 'familyGroups/new'],
  ['seeker', 'proposals/open'],
  ['voter', 'proposals/open'],
  ['seeker', 'familyInvites/ABCDEFGH'],
])('%s cannot write %s', async (userId, path) => {
  await assertFails(
    setDoc(doc(getDatabase(userId), path), { viewerIds: [userId] }, { merge: true })
  );
});

test('a voter lists their open proposals', async () => {
  const { docs } = await getDocs(
    query(
      collection(getDatabase('voter'), 'proposals'),
      where('viewerIds', 'array-contains', 'voter'),
      where('status', '==', 'open')
    )
  );

  expect(docs.map(({ id }) => id)).toEqual(['open']);
});

test('a removed member cannot list the closed proposals that they voted on', async () => {
  await assertFails(
    getDocs(
      query(
        collection(getDatabase('removed'), 'proposals'),
        where('viewerIds', 'array-contains', 'removed')
      )
    )
  );
});

test('the candidate cannot list the proposals of their group', async () => {
  await assertFails(
    getDocs(
      query(
        collection(getDatabase('candidate'), 'proposals'),
        where('groupId', '==', 'shah'),
        where('status', '==', 'open')
      )
    )
  );
});
