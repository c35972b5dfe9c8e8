import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

const SERVER_ONLY_COLLECTIONS = [
  'verificationRequests',
  'verificationStates',
  'verificationImageDeletions',
  'reviewCounters',
  'photoReviews',
  'reports',
  'auditLog',
  'auditDetails',
];

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();

describe.each([
  ['its subject', 'asha'],
  ['a moderator', 'mohan'],
  ['a signed-out client', null],
])('%s', (description, userId) => {
  test('can neither read nor write any verification or moderation record', async () => {
    await seedMember('asha');
    await seedMember('mohan', { user: { role: 'moderator' } });
    const record = { userId: 'asha', reporterId: 'asha', targetUserId: 'asha', actorId: 'mohan' };
    await seedDocuments(
      Object.fromEntries(SERVER_ONLY_COLLECTIONS.map(name => [`${name}/asha`, record]))
    );
    const db = getDatabase(userId);

    const results = await Promise.allSettled(
      SERVER_ONLY_COLLECTIONS.flatMap(name => [
        getDoc(doc(db, name, 'asha')),
        setDoc(doc(db, name, 'new'), record),
        updateDoc(doc(db, name, 'asha'), { status: 'verified' }),
        deleteDoc(doc(db, name, 'asha')),
      ])
    );

    expect(new Set(results.map(result => result.reason?.code))).toEqual(
      new Set(['permission-denied'])
    );
  });
});

test('a member reads their own verification status', async () => {
  await seedMember('asha', { profile: { verification: 'pending' } });

  await assertSucceeds(getDoc(doc(getDatabase('asha'), 'profiles/asha')));
});

test.each([
  ['verify themselves', 'asha', 'profiles/asha', { verification: 'verified' }],
  ['make themselves a moderator', 'asha', 'users/asha', { role: 'moderator' }],
  ['verify a member, even as a moderator', 'mohan', 'profiles/asha', { verification: 'verified' }],
  ['suspend a member, even as a moderator', 'mohan', 'users/asha', { status: 'suspended' }],
])('a client cannot %s', async (description, userId, path, changes) => {
  await seedMember('asha', { profile: { verification: 'none' } });
  await seedMember('mohan', { user: { role: 'moderator' } });

  await assertFails(updateDoc(doc(getDatabase(userId), path), changes));
});
