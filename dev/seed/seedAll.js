import { seedChat } from './chat.js';
import { seedFamily } from './family.js';
import { seedInterests } from './interests.js';
import { seedMembers } from './members.js';
import { seedPlaces } from './places.js';
import { seedSacredConnect } from './sacredConnect.js';
import { seedVerification } from './verification.js';

// Later seeds use the accounts of earlier ones, in this order: members, verification, interests,
// family, chat, places, Sacred Connect.
const SEED_FUNCTIONS = [
  seedMembers,
  seedVerification,
  seedInterests,
  seedFamily,
  seedChat,
  seedPlaces,
  seedSacredConnect,
];

/** Writes the sample data and returns the test logins. */
export async function seedAll(backend) {
  const accounts = {};
  const logins = [];
  for (const seedFeature of SEED_FUNCTIONS) {
    const result = await seedFeature(backend, { accounts });
    Object.assign(accounts, result?.accounts);
    logins.push(...(result?.logins ?? []));
  }
  return logins;
}
