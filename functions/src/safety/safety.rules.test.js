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
  where,
} from 'firebase/firestore';
import { beforeEach, test } from 'vitest';

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();

beforeEach(async () => {
  await Promise.all(['asha', 'ravi'].map(userId => seedMember(userId)));
  await seedDocuments({
    'blocks/asha_ravi': { blockerId: 'asha', blockedId: 'ravi' },
    'exclusions/ravi': { blockedByIds: ['asha'] },
  });
});

test('allows the blocker to read the block', () =>
  assertSucceeds(getDoc(doc(getDatabase('asha'), 'blocks/asha_ravi'))));

test.each(['blocks/asha_ravi', 'blocks/other_ravi'])(
  'denies the blocked user a read of %s, whether or not it exists',
  path => assertFails(getDoc(doc(getDatabase('ravi'), path)))
);

test('denies a query for the blocks of the caller', () =>
  assertFails(
    getDocs(query(collection(getDatabase('ravi'), 'blocks'), where('blockedId', '==', 'ravi')))
  ));

test('denies a read of own exclusions', () =>
  assertFails(getDoc(doc(getDatabase('ravi'), 'exclusions/ravi'))));

test('denies creating a block', () =>
  assertFails(
    setDoc(doc(getDatabase('ravi'), 'blocks/ravi_asha'), { blockerId: 'ravi', blockedId: 'asha' })
  ));

test.each(['asha', 'ravi'])('denies deletion of the block by %s', userId =>
  assertFails(deleteDoc(doc(getDatabase(userId), 'blocks/asha_ravi')))
);
