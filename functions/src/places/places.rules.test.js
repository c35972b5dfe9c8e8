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
const CHECK_IN = { userId: 'asha', placeId: 'mandir', visible: true };

beforeEach(async () => {
  await seedMember('asha');
  await seedMember('ravi');
  await seedDocuments({
    'checkIns/mandir_asha': CHECK_IN,
    'places/hall': { name: 'Hall' },
    'placeSuggestions/hall': { userId: 'asha', status: 'pending' },
  });
});

function listCheckIns(userId, field, value) {
  return getDocs(query(collection(getDatabase(userId), 'checkIns'), where(field, '==', value)));
}

test('a member lists their own check-ins', async () => {
  await assertSucceeds(listCheckIns('asha', 'userId', 'asha'));
});

test.each(['ravi', null])("userId=%s cannot read another member's check-in", async userId => {
  await assertFails(getDoc(doc(getDatabase(userId), 'checkIns/mandir_asha')));
});

test('a member cannot list the check-ins of a place', async () => {
  await assertFails(listCheckIns('ravi', 'placeId', 'mandir'));
});

test('a suspended member cannot list their own check-ins', async () => {
  await seedMember('asha', { user: { status: 'suspended' } });

  await assertFails(listCheckIns('asha', 'userId', 'asha'));
});

test.each(['checkIns/mandir_asha', 'checkIns/other_asha', 'places/hall', 'placeSuggestions/hall'])(
  'a member cannot write %s',
  async path => {
    await assertFails(setDoc(doc(getDatabase('asha'), path), CHECK_IN));
  }
);

test('a member cannot delete their check-in directly', async () => {
  await assertFails(deleteDoc(doc(getDatabase('asha'), 'checkIns/mandir_asha')));
});

test.each(['places/hall', 'placeSuggestions/hall'])('a member cannot read %s', async path => {
  await assertFails(getDoc(doc(getDatabase('asha'), path)));
});
