import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadProfiles } from '../core/profileStore.js';
import { pageInputSchema, readPage } from '../core/paging.js';
import { countOpenReports } from '../moderation/reportHistory.js';
import { projectStaffSummary } from '../moderation/staffProjections.js';
import { getAvailability } from './lease.js';
import { loadQueueCounts } from './queueCounters.js';
import { getPendingRequestsQuery } from './requests.js';

export const listVerificationQueue = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: pageInputSchema,

  async handleRequest({ cursor }, context) {
    const [{ records: requests, nextCursor }, counts] = await Promise.all([
      readPage(getPendingRequestsQuery(context), { timeField: 'submittedAt', cursor }),
      loadQueueCounts(context),
    ]);
    const userIds = requests.map(request => request.userId);
    const [profiles, reportCounts] = await Promise.all([
      loadProfiles(context, userIds),
      countOpenReports(context, userIds),
    ]);

    const items = requests.map((request, index) => ({
      id: request.id,
      member: profiles[index] && projectStaffSummary(context, profiles[index]),
      submittedAt: request.submittedAt,
      attemptNumber: request.attemptNumber,
      openReportCount: reportCounts[index],
      availability: getAvailability(context, request),
    }));
    // A profile is absent only between the start of account deletion and its lifecycle handlers.
    return { ...counts, items: items.filter(item => item.member), nextCursor };
  },
};
