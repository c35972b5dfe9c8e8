import { birthDateSchema, birthTimeSchema, cityIdSchema } from '@toran/domain/profileSchemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { deriveZodiacFields } from './derivedFields.js';
import { assertAdultBirthDate } from './profileGuards.js';

/** Previews the sign that saving these birth details would give. Stores nothing. */
export const getMoonSign = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: z.strictObject({
    birthDate: birthDateSchema,
    birthTime: birthTimeSchema,
    birthCityId: cityIdSchema,
  }),

  handleRequest(birthDetails, context) {
    assertAdultBirthDate(context, birthDetails.birthDate);
    return { zodiacSign: deriveZodiacFields(birthDetails).zodiacSign };
  },
};
