import { expect, test } from 'vitest';

import {
  createMessageRows,
  mergeMessages,
  mergeSavedMessages,
} from '../../mobile/src/services/chat/messageRows.js';

function createMessage(id, senderId, localTime) {
  return { id, kind: 'text', senderId, sentAt: new Date(localTime).getTime() };
}

function mergeIds(history, outboxEntries) {
  return mergeMessages({ history, outboxEntries, userId: 'asha' }).map(message => message.id);
}

test('keeps a pending message after a refreshed history, whatever the device clock says', () => {
  const history = [createMessage('reply', 'ravi', '2027-01-10T14:35')];

  expect(mergeIds(history, [{ id: 'pending', createdAt: 0 }])).toEqual(['reply', 'pending']);
});

test('lists a message once, in server order, when both history and outbox have it', () => {
  const history = [
    createMessage('first', 'asha', '2027-01-10T14:35'),
    createMessage('reply', 'ravi', '2027-01-10T14:36'),
  ];
  const tenMinutesFast = new Date('2027-01-10T14:45').getTime();

  expect(mergeIds(history, [{ id: 'first', createdAt: tenMinutesFast }])).toEqual([
    'first',
    'reply',
  ]);
});

test('groups consecutive messages of one sender within 5 minutes', () => {
  const messages = [
    createMessage('m1', 'asha', '2027-01-10T14:00'),
    createMessage('m2', 'asha', '2027-01-10T14:05'),
    createMessage('m3', 'asha', '2027-01-10T14:11'),
    createMessage('m4', 'ravi', '2027-01-10T14:11'),
  ];

  expect(createMessageRows(messages, { hasOlder: true }).map(row => row.isGroupStart)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test.each([
  [false, ['day', 'text', 'day', 'text']],
  [true, ['text', 'day', 'text']],
])('with hasOlder=%s separates the days as %j', (hasOlder, expectedTypes) => {
  const messages = [
    createMessage('m1', 'asha', '2027-01-10T23:59'),
    createMessage('m2', 'asha', '2027-01-11T00:00'),
  ];

  expect(createMessageRows(messages, { hasOlder }).map(row => row.type)).toEqual(expectedTypes);
});

test.each([
  ['continues the cache with newer messages', [1, 2, 3], [3, 4], [1, 2, 3, 4]],
  ['drops a cache that may leave a gap', [1, 2], [5, 6], [5, 6]],
  ['keeps a cache that is newer than the copy', [1, 2, 3], [1, 2], [1, 2, 3]],
])('mergeSavedMessages %s', (_, cachedTimes, recentTimes, expectedTimes) => {
  const createMessages = times => times.map(sentAt => ({ sentAt }));

  const messages = mergeSavedMessages(createMessages(cachedTimes), createMessages(recentTimes));

  expect(messages).toEqual(createMessages(expectedTimes));
});
