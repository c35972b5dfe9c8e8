import { Agent } from 'node:http';
import { createContext } from '@toran/functions/core/createContext';
import { dispatchOperation } from '@toran/functions/core/dispatchOperation';
import { JOBS, OPERATIONS, TRIGGERS } from '@toran/functions/core/features';
import { createRandomId } from '@toran/functions/core/randomId';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFixtures } from './accountFixtures.js';
import { retryClosedTransactions } from './closedTransactions.js';
import { createDevConfig } from './devConfig.js';
import { createMemoryMailer, createMemoryObjectStore, createTestClock } from './memoryAdapters.js';

function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/**
 * Returns the server running in this process, on the emulators that FIRESTORE_EMULATOR_HOST and
 * FIREBASE_AUTH_EMULATOR_HOST name. The default `projectId` is unique, which isolates its data.
 */
export function createBackend({
  projectId = `demo-${createRandomId().slice(0, 16)}`,
  config = createDevConfig(),
  clock = createTestClock(),
  objectStore = createMemoryObjectStore(clock),
  mailer = createMemoryMailer(),
} = {}) {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`${name} is not set; expected an emulator address`);
  }
  // See fetchOnNewConnection.js for why connections are not reused.
  const httpAgent = new Agent({ keepAlive: false });
  const app = initializeApp({ projectId, httpAgent }, createRandomId());
  const db = getFirestore(app);
  retryClosedTransactions(db);
  const context = createContext({ db, auth: getAuth(app), config, clock, objectStore, mailer });

  return {
    ...context,
    ...createAccountFixtures(context),
    context,
    projectId,

    /** `account` is null when signed out; it may carry `authTime` and `ipAddress`. */
    async callOperation(account, name, input = {}) {
      const caller = { authTime: clock.getTime(), ipAddress: createRandomId(), ...account };
      const request = { name, input: copyAsJson(input), caller };
      return copyAsJson(await dispatchOperation(context, OPERATIONS, request));
    },

    runJob: name => JOBS[name].runJob(context),

    runTrigger: (name, event) => TRIGGERS[name].handleEvent({ before: null, ...event }, context),

    async getDocument(path) {
      return (await db.doc(path).get()).data() ?? null;
    },

    /** Returns the documents of a collection whose fields equal `filters`, each with its `id`. */
    async listDocuments(path, filters = {}) {
      // Filtered here, because a compound query would count as needing an index.
      const { docs } = await db.collection(path).get();
      return docs
        .filter(snapshot =>
          Object.entries(filters).every(([field, value]) => snapshot.get(field) === value)
        )
        .map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
    },

    closeBackend: () => deleteApp(app),
  };
}
