import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { REPOSITORY_ROOT } from '../stack/stackConfig.js';

/** Loads firestore.rules into a project private to the calling test file, emptied before each test. */
export function useRulesEnvironment() {
  let environment;

  beforeAll(async () => {
    // The SDK logs each expected denial.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync(path.join(REPOSITORY_ROOT, 'firestore.rules'), 'utf8') },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  /** Writes `{ [documentPath]: data }` with the rules disabled. */
  function seedDocuments(dataByPath) {
    return environment.withSecurityRulesDisabled(context => {
      const db = context.firestore();
      const batch = writeBatch(db);
      Object.entries(dataByPath).forEach(([documentPath, data]) =>
        batch.set(doc(db, documentPath), data)
      );
      return batch.commit();
    });
  }

  return {
    seedDocuments,

    /** Writes the user and profile documents of an active, verified member, with any overrides. */
    seedMember(userId, { user, profile } = {}) {
      return seedDocuments({
        [`users/${userId}`]: {
          authId: userId,
          role: 'member',
          status: 'active',
          tokensValidAfter: 0,
          ...user,
        },
        [`profiles/${userId}`]: {
          userId,
          verification: 'verified',
          status: user?.status ?? 'active',
          ...profile,
        },
      });
    },

    /** Returns a client database signed in as `userId`, or signed out if `userId` is null. */
    getDatabase(userId, claims) {
      if (userId === null) {
        return environment.unauthenticatedContext().firestore();
      }
      const authTime = Math.floor(Date.now() / 1000);
      return environment
        .authenticatedContext(userId, { auth_time: authTime, ...claims })
        .firestore();
    },
  };
}
