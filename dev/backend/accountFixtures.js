import { createUserRecord } from '@toran/functions/auth/userRecord';
import { createMatch } from '@toran/functions/core/matches';
import { readProfile, writeProfile } from '@toran/functions/core/profileStore';
import { createRandomId } from '@toran/functions/core/randomId';

const FIXTURE_PASSWORD = 'marigold-garland';

const DEFAULT_PROFILE = {
  firstName: 'Anjali',
  birthDate: '1997-06-15',
  gender: 'woman',
  seeking: ['woman', 'man', 'non_binary'],
  tradition: 'hindu',
  community: '',
  languages: ['en'],
  intent: 'match',
  zodiacSign: 'leo',
  birthTime: null,
  birthPlace: null,
  diet: 'vegetarian',
  drinks: 'no',
  smokes: false,
  lifestyleTags: [],
  bio: '',
  city: 'Leicester',
  cityId: '2644668',
  geoHash: 'gcr5q',
  verification: 'verified',
  showInPlaces: false,
  showCity: true,
  status: 'active',
  isPaused: false,
};

/** Returns factories that write accounts directly. An account is `{ userId, email, password }`. */
export function createAccountFixtures(context) {
  const { auth, db, clock } = context;

  /** Creates a confirmed account without a profile. `overrides` are fields of `users/{uid}`. */
  async function createAccount({ userId = createRandomId(), ...overrides } = {}) {
    const user = {
      ...createUserRecord(context, { userId, email: `${createRandomId()}@toran.test` }),
      hasPassword: overrides.email !== null,
      ...overrides,
    };
    const password = user.hasPassword ? FIXTURE_PASSWORD : undefined;
    await auth.createUser({
      uid: userId,
      email: user.email ?? undefined,
      emailVerified: Boolean(user.email),
      phoneNumber: user.phoneNumber ?? undefined,
      password,
    });
    await db.doc(`users/${userId}`).set(user);
    return { userId, email: user.email, phoneNumber: user.phoneNumber, password };
  }

  /** Creates a verified member. `overrides` are profile fields; `user` goes to `createAccount`. */
  async function createMember({ user, ...overrides } = {}) {
    const account = await createAccount({ status: overrides.status ?? 'active', ...user });
    const photoId = createRandomId();
    const profile = await db.runTransaction(async transaction =>
      writeProfile(transaction, context, {
        previousProfile: null,
        changes: {
          ...DEFAULT_PROFILE,
          userId: account.userId,
          photos: [{ id: photoId, path: `photos/${photoId}`, status: 'approved' }],
          createdAt: clock.getTime(),
          ...overrides,
        },
      })
    );
    return { ...account, profile };
  }

  /** Changes profile fields and runs the lifecycle handlers. `status` also updates the account. */
  async function updateMember({ userId }, changes) {
    await db.runTransaction(async transaction => {
      const previousProfile = await readProfile(transaction, context, userId);
      writeProfile(transaction, context, { previousProfile, changes });
      if (changes.status) transaction.update(db.doc(`users/${userId}`), { status: changes.status });
    });
    await context.lifecycle.handleProfileChange(context, { userId });
  }

  /** Matches two members and returns the match id. The match screen counts as seen by default. */
  function matchMembers(memberA, memberB, { source = 'interest', isSeen = true } = {}) {
    return db.runTransaction(async transaction => {
      const userIds = [memberA.userId, memberB.userId];
      const matchId = createMatch(transaction, context, { userIds, source });
      if (isSeen) transaction.update(db.doc(`matches/${matchId}`), { unseenByIds: [] });
      return matchId;
    });
  }

  return {
    createAccount,
    createMember,
    updateMember,
    matchMembers,
    createModerator: overrides => createAccount({ role: 'moderator', ...overrides }),
    createRelative: overrides =>
      createAccount({ role: 'family', firstName: 'Hansa', ...overrides }),
  };
}
