import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadExclusions } from '../core/exclusions.js';
import { loadProfiles } from '../core/profileStore.js';
import { projectDetail } from '../core/projections.js';
import { loadInterestPairs } from '../interests/interestStore.js';
import { assertPeerVisible, describeRelationship } from '../interests/relationship.js';

export const getProfile = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  async handleRequest({ userId }, context) {
    const [[profile], exclusions, [interestPair]] = await Promise.all([
      loadProfiles(context, [userId]),
      loadExclusions(context, context.userId),
      loadInterestPairs(context, [userId]),
    ]);
    const pair = { profile, exclusions, ...interestPair };
    assertPeerVisible(context, pair);
    return {
      ...projectDetail(context, profile, context.profile),
      relationship: describeRelationship(context, pair),
    };
  },
};
