import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@toran/domain/time';
import { deriveLocationFields } from '@toran/functions/profiles/derivedFields';

import { createPortraitMember } from '../fixtures/media.js';

const CITY_ID_BY_NAME = {
  Birmingham: '2655603',
  Brampton: '5907364',
  Coventry: '2652221',
  Derby: '2651347',
  Edison: '5097529',
  Fremont: '5350734',
  Leicester: '2644668',
  London: '2643743',
  Loughborough: '2643567',
  Melbourne: '2158177',
  Nairobi: '184745',
  'New York City': '5128581',
  Nottingham: '2641170',
  Singapore: '1880252',
  Sydney: '2147714',
  Toronto: '6167865',
};

const LOGIN_DESCRIPTIONS = {
  anjali: 'Verified member',
  rohan: 'Verified member',
  isha: 'Unverified member',
  deepa: 'Community-only member',
  moderator: 'Moderator',
};

function calculateBirthDate({ clock }, age) {
  const daysSinceBirthday = 30 + ((age * 47) % 300);
  const birthTimeMs = clock.getTime() - (age * 365.25 + daysSinceBirthday) * DAY_MS;
  return new Date(birthTimeMs).toISOString().slice(0, 10);
}

/**
 * Creates a member who signs in as `<first name>@toran.test`. `gender` and `seeking` default from
 * `portraitName`; `city` is a key of CITY_ID_BY_NAME; `profile` holds any other profile field.
 */
function createSeedMember(backend, { portraitName, age, city = 'Leicester', geoHash, ...profile }) {
  const isWoman = portraitName.startsWith('woman');
  return createPortraitMember(backend, portraitName, {
    user: { email: `${profile.firstName.toLowerCase()}@toran.test` },
    gender: isWoman ? 'woman' : 'man',
    seeking: [isWoman ? 'man' : 'woman'],
    birthDate: calculateBirthDate(backend, age),
    ...deriveLocationFields({ cityId: CITY_ID_BY_NAME[city], geoHash }),
    ...profile,
  });
}

export async function seedMembers(backend) {
  const members = JSON.parse(await readFile(new URL('members.json', import.meta.url), 'utf8'));
  const accounts = { moderator: await backend.createModerator({ email: 'moderator@toran.test' }) };
  // One at a time, because neighbours share a Discover shard and their transactions would contend.
  for (const member of members) {
    accounts[member.firstName.toLowerCase()] = await createSeedMember(backend, member);
  }
  const logins = Object.entries(LOGIN_DESCRIPTIONS).map(([key, description]) => ({
    description,
    email: accounts[key].email,
    password: accounts[key].password,
  }));
  return { accounts, logins };
}
