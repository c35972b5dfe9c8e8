import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { collection, getDocs, orderBy, query } from 'firebase/firestore';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createMessageTransport } from '../../mobile/src/services/chat/messageTransport.js';
import { loadOutbox } from '../../mobile/src/services/chat/outbox.js';
import { useRulesEnvironment } from '../testing/useRulesEnvironment.js';
import { createMemoryStorage } from './memoryStorage.js';

const SEED = 20270111;
const MESSAGE_COUNT = 200;
const CONVERSATION_ID = 'asha_ravi';
const FAULTS = ['requestLost', 'acknowledgementLost', 'killedBeforeCommit', 'killedAfterCommit'];

const { seedDocuments, seedMember, getDatabase } = useRulesEnvironment();

function sampleValues(values, count) {
  return fc.sample(fc.constantFrom(...values), { seed: SEED, numRuns: count, unbiased: true });
}

function createNetworkError() {
  return Object.assign(new Error('connection lost'), { code: 'unavailable' });
}

/** Runs the real outbox and transport, with a seeded fault on about 2 in 5 writes. */
async function startFaultyDevice(db) {
  const transport = createMessageTransport({ db, userId: 'asha' });
  const plannedFaults = sampleValues([...FAULTS, ...Array(6).fill(null)], 10 * MESSAGE_COUNT);
  const injectedFaults = new Set();
  let storage = createMemoryStorage();
  let outbox;

  // A killed process never resumes; its successor has only what was saved.
  function killApp() {
    launchApp();
    return new Promise(() => {});
  }

  async function writeMessage(entry) {
    const fault = plannedFaults.shift();
    injectedFaults.add(fault);
    if (fault === 'killedBeforeCommit') return killApp();
    if (fault === 'requestLost') throw createNetworkError();
    await transport.writeMessage(entry);
    if (fault === 'killedAfterCommit') return killApp();
    if (fault === 'acknowledgementLost') throw createNetworkError();
    return undefined;
  }

  async function launchApp() {
    outbox?.setOnline(false);
    outbox = null;
    await waitForImmediate();
    storage = createMemoryStorage(new Map(storage.values));
    outbox = await loadOutbox({
      storage,
      transport: { ...transport, writeMessage },
      onStorageError: error => expect.unreachable(error.message),
    });
  }

  await launchApp();
  return { injectedFaults, getOutbox: () => vi.waitUntil(() => outbox, { interval: 1 }) };
}

async function reconnectUntilDrained(device) {
  await vi.waitUntil(
    async () => {
      const outbox = await device.getOutbox();
      outbox.setOnline(true);
      return outbox.getEntries().every(entry => entry.status === 'sent');
    },
    { interval: 2, timeout: 60_000 }
  );
}

test('delivers 200 messages once each and in order through disconnects, lost acknowledgements and restarts', async () => {
  const participantIds = ['asha', 'ravi'];
  await Promise.all(participantIds.map(userId => seedMember(userId)));
  await seedDocuments({
    [`conversations/${CONVERSATION_ID}`]: {
      participantIds,
      visibleToIds: participantIds,
      status: 'active',
    },
  });
  const device = await startFaultyDevice(getDatabase('asha'));
  const connectionEvents = sampleValues(['disconnect', 'connect', 'none', 'drain'], MESSAGE_COUNT);
  const bodies = connectionEvents.map((_, index) => `Message ${index + 1}`);

  for (const [index, connectionEvent] of connectionEvents.entries()) {
    const outbox = await device.getOutbox();
    await outbox.enqueueMessage({
      // Ids descend, so that a sort by id cannot produce the expected order.
      id: `m${999 - index}`,
      conversationId: CONVERSATION_ID,
      body: bodies[index],
      replyToId: null,
    });
    if (connectionEvent === 'drain') await reconnectUntilDrained(device);
    else if (connectionEvent !== 'none') {
      (await device.getOutbox()).setOnline(connectionEvent === 'connect');
    }
  }
  await reconnectUntilDrained(device);

  const messagesRef = collection(getDatabase('ravi'), `conversations/${CONVERSATION_ID}/messages`);
  const { docs } = await getDocs(query(messagesRef, orderBy('sentAt')));
  expect(docs.map(snapshot => snapshot.get('body'))).toEqual(bodies);
  expect([...device.injectedFaults]).toEqual(expect.arrayContaining(FAULTS));
}, 120_000);
