import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, test } from 'vitest';

const { getDatabase, seedDocuments, seedMember } = useRulesEnvironment();

const CALL = { callerId: 'anjali', calleeId: 'rohan', participantIds: ['anjali', 'rohan'] };
const SIGNAL = { revision: 1, sdp: 'v=0', candidates: ['{}'], isMuted: false, isCameraOn: true };

beforeEach(async () => {
  await Promise.all(['anjali', 'rohan', 'outsider'].map(userId => seedMember(userId)));
  await seedDocuments({
    'calls/active': { ...CALL, state: 'active' },
    'calls/ringing': { ...CALL, state: 'ringing' },
    'calls/ended': { ...CALL, state: 'ended' },
  });
});

function readDocument(userId, path) {
  return getDoc(doc(getDatabase(userId), path));
}

function writeDocument(userId, path, data) {
  return setDoc(doc(getDatabase(userId), path), data);
}

function listIncomingCalls(userId, calleeId) {
  return getDocs(
    query(collection(getDatabase(userId), 'calls'), where('calleeId', '==', calleeId))
  );
}

test.each(['anjali', 'rohan'])('participant %s reads the call', async userId => {
  await assertSucceeds(readDocument(userId, 'calls/active'));
});

test.each(['outsider', null])('user %s cannot read the call', async userId => {
  await assertFails(readDocument(userId, 'calls/active'));
});

test('a user lists their incoming calls', async () => {
  await assertSucceeds(listIncomingCalls('rohan', 'rohan'));
});

test('a user cannot list the incoming calls of another', async () => {
  await assertFails(listIncomingCalls('outsider', 'rohan'));
});

test('a client cannot create a call', async () => {
  await assertFails(writeDocument('anjali', 'calls/new', { ...CALL, state: 'ringing' }));
});

test('a participant cannot change the state', async () => {
  await assertFails(updateDoc(doc(getDatabase('anjali'), 'calls/ringing'), { state: 'active' }));
});

test('a participant writes their own signal', async () => {
  await assertSucceeds(writeDocument('anjali', 'calls/active/signals/anjali', SIGNAL));
});

test('a participant cannot write the signal of the peer', async () => {
  await assertFails(writeDocument('anjali', 'calls/active/signals/rohan', SIGNAL));
});

test('an outsider cannot write a signal', async () => {
  await assertFails(writeDocument('outsider', 'calls/active/signals/outsider', SIGNAL));
});

test('a suspended participant cannot write a signal', async () => {
  await seedMember('anjali', { user: { status: 'suspended' } });

  await assertFails(writeDocument('anjali', 'calls/active/signals/anjali', SIGNAL));
});

test.each(['ringing', 'ended'])('no signal can be written while the call is %s', async callId => {
  await assertFails(writeDocument('anjali', `calls/${callId}/signals/anjali`, SIGNAL));
});

test.each([
  ['an unknown field', { isPremium: true }],
  ['an oversized description', { sdp: 'a'.repeat(50_001) }],
  ['too many candidates', { candidates: Array(51).fill('{}') }],
  ['a field of the wrong type', { isMuted: 'no' }],
])('a signal with %s is refused', async (_description, changes) => {
  await assertFails(
    writeDocument('anjali', 'calls/active/signals/anjali', { ...SIGNAL, ...changes })
  );
});

test('a participant reads the signal of the peer', async () => {
  await assertSucceeds(readDocument('rohan', 'calls/active/signals/anjali'));
});

test('an outsider cannot read a signal', async () => {
  await assertFails(readDocument('outsider', 'calls/active/signals/anjali'));
});
