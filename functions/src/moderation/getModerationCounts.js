import { emptyInputSchema } from '@toran/domain/schemas';

import { ACCESS_LEVEL } from '../core/accessLevels.js';

// Badges show "99+", so counting further would only cost time.
const MAX_COUNT = 100;

async function countDocuments(query) {
  const aggregate = await query.limit(MAX_COUNT).count().get();
  return aggregate.data().count;
}

export const getModerationCounts = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: emptyInputSchema,

  async handleRequest(input, { db }) {
    const [openReportCount, photoReviewCount] = await Promise.all([
      countDocuments(db.collection('reports').where('status', '==', 'open')),
      countDocuments(db.collection('photoReviews')),
    ]);
    return { openReportCount, photoReviewCount };
  },
};
