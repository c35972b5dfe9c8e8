import { DEFAULT_DISCOVER_FILTERS, discoverFiltersSchema } from '@toran/domain/discoverFilters';
import { isMatchEligible } from '@toran/domain/eligibility';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { projectCard } from '../core/projections.js';
import { searchMembers } from './searchMembers.js';
import { encryptedCursorSchema } from '../core/cursor.js';

export const discoverProfiles = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({
    filters: discoverFiltersSchema.default(DEFAULT_DISCOVER_FILTERS),
    cursor: encryptedCursorSchema,
  }),

  async handleRequest({ filters, cursor }, context) {
    const { profiles, nextCursor } = await searchMembers(context, {
      filters,
      cursor,
      isEligible: isMatchEligible,
      areMatchesIncluded: false,
    });
    const items = profiles.map(profile => projectCard(context, profile, context.profile));
    return { items, nextCursor };
  },
};
