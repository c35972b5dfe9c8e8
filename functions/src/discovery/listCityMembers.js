import { DEFAULT_DISCOVER_FILTERS } from '@toran/domain/discoverFilters';
import { isShownInViewerCity } from '@toran/domain/eligibility';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { projectCard } from '../core/projections.js';
import { loadInterestPairs } from '../interests/interestStore.js';
import { describeRelationship } from '../interests/relationship.js';
import { searchMembers } from './searchMembers.js';
import { encryptedCursorSchema } from '../core/cursor.js';

export const listCityMembers = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ cursor: encryptedCursorSchema }),

  async handleRequest({ cursor }, context) {
    const { profiles, exclusions, nextCursor } = await searchMembers(context, {
      filters: { ...DEFAULT_DISCOVER_FILTERS, isMyCityOnly: true },
      cursor,
      isEligible: isShownInViewerCity,
      areMatchesIncluded: true,
    });
    const interestPairs = await loadInterestPairs(
      context,
      profiles.map(profile => profile.userId)
    );
    const items = profiles.map((profile, index) => ({
      ...projectCard(context, profile, context.profile),
      relationship: describeRelationship(context, { profile, exclusions, ...interestPairs[index] }),
    }));
    return { items, nextCursor };
  },
};
