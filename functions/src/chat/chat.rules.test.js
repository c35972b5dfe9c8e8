import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { useRulesEnvironment } from '@toran/dev/testing/useRulesEnvironment';
import { getTextLength } from '@toran/domain/text';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();

const CONVERSATION_PATH = 'conversations/asha_ravi';
const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;
const ENDED = { status: 'ended', visibleToIds: [], unreadByIds: [] };
const READ_ONLY = { status: 'readOnly', visibleToIds: ['asha'] };

function seedConversation(overrides) {
  const participantIds = ['asha', 'ravi'];
  return seedDocuments({
    [CONVERSATION_PATH]: {
      participantIds,
      visibleToIds: participantIds,
      unreadByIds: ['asha'],
      status: 'active',
      ...overrides,
    },
    [`${MESSAGES_PATH}/existing`]: { senderId: 'asha', body: 'Namaste' },
  });
}

function sendMessage(userId, overrides, messageId = 'new') {
  return setDoc(doc(getDatabase(userId), MESSAGES_PATH, messageId), {
    kind: 'text',
    senderId: userId,
    body: 'Hello',
    replyToId: null,
    reactions: {},
    readAt: null,
    sentAt: serverTimestamp(),
    ...overrides,
  });
}

function listConversations(callerId, field, userId) {
  const conversationsRef = collection(getDatabase(callerId), 'conversations');
  return getDocs(query(conversationsRef, where(field, 'array-contains', userId)));
}

function listMessages(userId) {
  return getDocs(collection(getDatabase(userId), MESSAGES_PATH));
}

beforeEach(async () => {
  await Promise.all(['asha', 'ravi', 'outsider'].map(userId => seedMember(userId)));
  await seedConversation();
});

describe('conversations', () => {
  test('allows a participant to read', () =>
    assertSucceeds(getDoc(doc(getDatabase('asha'), CONVERSATION_PATH))));

  test.each(['outsider', null])('denies a read by %s', userId =>
    assertFails(getDoc(doc(getDatabase(userId), CONVERSATION_PATH)))
  );

  test('denies a read after a block or unmatch', async () => {
    await seedConversation(ENDED);
    await assertFails(getDoc(doc(getDatabase('asha'), CONVERSATION_PATH)));
  });

  test.each(['visibleToIds', 'unreadByIds'])('allows listing by own id in %s', field =>
    assertSucceeds(listConversations('asha', field, 'asha'))
  );

  test.each(['visibleToIds', 'unreadByIds'])("denies listing by another's id in %s", field =>
    assertFails(listConversations('outsider', field, 'asha'))
  );

  test('denies listing by participantIds, which includes ended conversations', () =>
    assertFails(listConversations('asha', 'participantIds', 'asha')));

  test('denies a write by a participant', () =>
    assertFails(updateDoc(doc(getDatabase('asha'), CONVERSATION_PATH), { unreadByIds: [] })));
});

describe('reading messages', () => {
  test('allows a participant', () => assertSucceeds(listMessages('ravi')));

  test('allows the peer of a deleted account', async () => {
    await seedConversation(READ_ONLY);
    await assertSucceeds(listMessages('asha'));
  });

  test('denies a non-participant', () => assertFails(listMessages('outsider')));

  test('denies a suspended participant', async () => {
    await seedMember('asha', { user: { status: 'suspended' } });
    await assertFails(listMessages('asha'));
  });

  test('denies a participant after a block or unmatch', async () => {
    await seedConversation(ENDED);
    await assertFails(listMessages('asha'));
  });
});

describe('sending a message', () => {
  test('allows a verified participant', () => assertSucceeds(sendMessage('asha')));

  test('allows a reply', () => assertSucceeds(sendMessage('ravi', { replyToId: 'existing' })));

  test.each(['outsider', null])('denies %s', userId => assertFails(sendMessage(userId)));

  test.each([
    ['an unverified sender', 'asha', { profile: { verification: 'none' } }],
    ['an unverified recipient', 'ravi', { profile: { verification: 'pending' } }],
    ['a suspended sender', 'asha', { user: { status: 'suspended' } }],
    ['a suspended recipient', 'ravi', { user: { status: 'suspended' } }],
  ])('denies a message with %s', async (_, userId, overrides) => {
    await seedMember(userId, overrides);
    await assertFails(sendMessage('asha'));
  });

  test.each([
    ['a block or an ended match', ENDED],
    ["the peer's deletion", READ_ONLY],
  ])('denies a message after %s', async (_, overrides) => {
    await seedConversation(overrides);
    await assertFails(sendMessage('asha'));
  });

  test.each([
    ['a forged sender', { senderId: 'ravi' }],
    ['a forged timestamp', { sentAt: Timestamp.fromMillis(Date.now() + 600_000) }],
    ['a forged reaction', { reactions: { ravi: '❤️' } }],
    ['a forged readAt', { readAt: 1 }],
    ['a forged call row', { kind: 'call' }],
    ['an unknown field', { isPremium: true }],
    ['a blank body', { body: ' \n ' }],
    ['a body that is not text', { body: ['Hello'] }],
    ['a replyToId that is a path', { replyToId: '../other' }],
  ])('denies %s', (_, overrides) => assertFails(sendMessage('asha', overrides)));

  test('denies a message id that operations would refuse', () =>
    assertFails(sendMessage('asha', {}, 'has space')));

  test.each([
    ['Latin', 'a'.repeat(2000)],
    ['Devanagari', 'कि'.repeat(1000)],
    ['emoji', '🙏'.repeat(1000)],
  ])('limits %s text at the length that getTextLength counts', async (_, body) => {
    expect(getTextLength(body)).toBe(2000);
    await assertFails(sendMessage('asha', { body: `${body}a` }));
    await assertSucceeds(sendMessage('asha', { body }));
  });

  test('denies the retry of a committed message', () =>
    assertFails(sendMessage('asha', {}, 'existing')));

  test.each([
    ['asha', { body: 'Edited' }],
    ['ravi', { readAt: 1 }],
    ['ravi', { reactions: { ravi: '❤️' } }],
  ])('denies an update by %s of %j', (userId, changes) =>
    assertFails(updateDoc(doc(getDatabase(userId), MESSAGES_PATH, 'existing'), changes))
  );

  test('denies deletion by the sender', () =>
    assertFails(deleteDoc(doc(getDatabase('asha'), MESSAGES_PATH, 'existing'))));
});
