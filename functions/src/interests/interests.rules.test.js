import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();

const INTEREST = { fromUserId: 'asha', toUserId: 'dev', status: 'sent' };
const PAIR_PATHS = ['interests/asha_dev', 'matches/asha_dev'];

function queryAs(userId, collectionName, ...condition) {
  return getDocs(query(collection(getDatabase(userId), collectionName), where(...condition)));
}

beforeEach(async () => {
  await Promise.all(['asha', 'dev', 'kiran'].map(userId => seedMember(userId)));
  await seedDocuments({
    'interests/asha_dev': INTEREST,
    'matches/asha_dev': { userIds: ['asha', 'dev'], unseenByIds: ['dev'], endedAt: null },
    'discoverShards/gc_8_0': { regionId: 'gc', records: {} },
    'discoverRegions/gc': { shardVersions: {} },
  });
});

test.each(PAIR_PATHS)('both members read %s', async path => {
  for (const userId of ['asha', 'dev']) {
    expect((await assertSucceeds(getDoc(doc(getDatabase(userId), path)))).exists()).toBe(true);
  }
});

test.each(PAIR_PATHS)('a third member and a signed-out client cannot read %s', async path => {
  await assertFails(getDoc(doc(getDatabase('kiran'), path)));
  await assertFails(getDoc(doc(getDatabase(null), path)));
});

test.each(PAIR_PATHS)('a suspended member cannot read %s', async path => {
  await seedMember('dev', { user: { status: 'suspended' } });
  await assertFails(getDoc(doc(getDatabase('dev'), path)));
});

test.each([
  ['interests', 'toUserId', '=='],
  ['matches', 'unseenByIds', 'array-contains'],
])('only the member can query %s by %s', async (collectionName, field, operator) => {
  expect((await queryAs('dev', collectionName, field, operator, 'dev')).size).toBe(1);
  await assertFails(queryAs('kiran', collectionName, field, operator, 'dev'));
});

test('a member cannot create, answer or delete an interest', async () => {
  await assertFails(
    setDoc(doc(getDatabase('asha'), 'interests/asha_kiran'), { ...INTEREST, toUserId: 'kiran' })
  );
  await assertFails(
    updateDoc(doc(getDatabase('dev'), 'interests/asha_dev'), { status: 'accepted' })
  );
  await assertFails(deleteDoc(doc(getDatabase('asha'), 'interests/asha_dev')));
});

test('a member cannot create or change a match', async () => {
  const db = getDatabase('dev');
  await assertFails(setDoc(doc(db, 'matches/dev_kiran'), { userIds: ['dev', 'kiran'] }));
  await assertFails(updateDoc(doc(db, 'matches/asha_dev'), { unseenByIds: [] }));
});

test.each(['discoverShards/gc_8_0', 'discoverRegions/gc'])('%s is server-only', async path => {
  await assertFails(getDoc(doc(getDatabase('asha'), path)));
  await assertFails(setDoc(doc(getDatabase('asha'), path), {}));
});
