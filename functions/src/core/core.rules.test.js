import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, describe, test } from 'vitest';

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();
const getRef = (userId, path, claims) => doc(getDatabase(userId, claims), path);

beforeEach(async () => {
  await Promise.all([seedMember('asha'), seedMember('rohan')]);
  await seedDocuments({
    'settings/asha': { notifications: {} },
    'inboxItems/item': { recipientId: 'asha', type: 'matchCreated', isRead: false },
    'sacredCards/card': { viewerId: 'asha', state: 'new' },
  });
});

describe.each([
  'users/asha',
  'profiles/asha',
  'settings/asha',
  'inboxItems/item',
  'sacredCards/card',
])('%s', path => {
  test('the owner can read it', () => assertSucceeds(getDoc(getRef('asha', path))));

  test('another member cannot read it', () => assertFails(getDoc(getRef('rohan', path))));

  test('a signed-out client cannot read it', () => assertFails(getDoc(getRef(null, path))));

  test('the owner cannot delete it', () => assertFails(deleteDoc(getRef('asha', path))));

  test('a session older than a password reset cannot read it', async () => {
    await seedMember('asha', { user: { tokensValidAfter: 2000 } });

    await assertFails(getDoc(getRef('asha', path, { auth_time: 1 })));
  });
});

test.each([
  ['users/asha', { role: 'moderator' }],
  ['users/asha', { status: 'suspended' }],
  ['users/asha', { isPremium: true }],
  ['profiles/asha', { verification: 'pending' }],
  ['profiles/asha', { isPremium: true }],
  ['settings/asha', { isPremium: true }],
  ['settings/asha', { notifications: { promotions: { push: true } } }],
  ['settings/asha', { notifications: { family: { push: 'yes' } } }],
  ['inboxItems/item', { type: 'verificationApproved' }],
  ['sacredCards/card', { state: 'revealed' }],
])('the owner cannot update %s with %j', (path, changes) =>
  assertFails(updateDoc(getRef('asha', path), changes))
);

test('an unconfirmed user cannot create their own account document', () =>
  assertFails(setDoc(getRef('newcomer', 'users/newcomer'), { role: 'member', status: 'active' })));

test('a suspended user can read their account', async () => {
  await seedMember('asha', { user: { status: 'suspended' } });

  await assertSucceeds(getDoc(getRef('asha', 'users/asha')));
});

describe.each([
  ['settings/asha', { notifications: { family: { email: false } } }],
  ['inboxItems/item', { isRead: true }],
])('updating %s', (path, changes) => {
  test('the owner can', () => assertSucceeds(updateDoc(getRef('asha', path), changes)));

  test('another member cannot', () => assertFails(updateDoc(getRef('rohan', path), changes)));

  test('a suspended owner cannot', async () => {
    await seedMember('asha', { user: { status: 'suspended' } });

    await assertFails(updateDoc(getRef('asha', path), changes));
  });
});

describe.each([
  'signInCodes',
  'rateLimits',
  'refusedAddresses',
  'exclusions',
  'mailJobs',
  'sacredCandidates',
])('%s', collectionName => {
  test('a client cannot read it', () =>
    assertFails(getDoc(getRef('asha', `${collectionName}/asha`))));

  test('a client cannot write it', () =>
    assertFails(setDoc(getRef('asha', `${collectionName}/asha`), { userId: 'asha' })));
});
