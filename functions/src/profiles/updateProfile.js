import { profileDetailsSchema } from '@toran/domain/profileSchemas';
import { DAY_MS } from '@toran/domain/time';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { listChangedFields } from '../core/changedFields.js';
import { writeProfile } from '../core/profileStore.js';
import { checkRateLimit } from '../core/rateLimits.js';
import { deriveLocationFields, deriveZodiacFields } from './derivedFields.js';
import { readOwnProfile } from './profileGuards.js';

// Limits how often a member can measure distances from another cell to locate someone.
const LOCATION_RATE_LIMIT = {
  name: 'changeLocation',
  limit: 10,
  windowMs: DAY_MS,
  errorCode: 'LOCATION_CHANGE_LIMIT',
};

export const updateProfile = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: profileDetailsSchema,

  async handleRequest(fields, context) {
    const location = deriveLocationFields(fields);

    const changedFields = await context.db.runTransaction(async transaction => {
      const profile = await readOwnProfile(transaction, context);
      if (location.cityId !== profile.cityId || location.geoHash !== profile.geoHash) {
        const recordUse = await checkRateLimit(transaction, context, LOCATION_RATE_LIMIT);
        recordUse();
      }
      const zodiacFields = deriveZodiacFields({ ...fields, birthDate: profile.birthDate });
      const changes = { ...fields, ...location, ...zodiacFields };
      writeProfile(transaction, context, { previousProfile: profile, changes });
      return listChangedFields(profile, changes);
    });
    await context.lifecycle.handleProfileChange(context, { userId: context.userId, changedFields });
  },
};
