import { MAX_OPEN_PROPOSAL_COUNT } from '@toran/domain/family';
import { documentIdSchema, emptyInputSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { projectFamilyCard, projectVisitor } from '../core/projections.js';
import { getGroupRef, parseVisibleGroup } from './groupStore.js';
import { loadMarkersByCandidateId } from './markerStore.js';
import { getHistoryStartTime, loadCardProfiles, loadVisibleProposal } from './proposalAccess.js';
import { projectProposalPhoto } from './proposalPhoto.js';
import { queryProposalsOfGroup } from './proposalStore.js';
import { pageInputSchema, readPage } from '../core/paging.js';

/** Returns the reduced profile, or null. Only the seeker's copy has `userId`. */
async function loadCard(context, proposal) {
  const viewerId = context.userId;
  const profiles = await loadCardProfiles(context, { proposal, viewerId });
  if (!profiles) return null;

  const { candidateProfile: profile, seekerProfile } = profiles;
  const card = projectFamilyCard(context, profile, seekerProfile);
  if (viewerId === proposal.ownerUserId) {
    return { ...card, ...projectVisitor(context, profile) };
  }
  const photo = projectProposalPhoto(context, { proposalId: proposal.id, viewerId, profile });
  return { ...card, photo };
}

/** Returns one card per id, in order; null for an unavailable or unreadable proposal. */
export const getProposalCards = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: z.strictObject({
    // Proposals past their deadline stay stored as open until the job runs, beside 10 new ones.
    proposalIds: z.array(documentIdSchema).max(2 * MAX_OPEN_PROPOSAL_COUNT),
  }),

  async handleRequest({ proposalIds }, context) {
    const cards = await Promise.all(
      proposalIds.map(async proposalId => {
        const viewerId = context.userId;
        const proposal = await loadVisibleProposal(context, { proposalId, viewerId });
        return proposal && loadCard(context, proposal);
      })
    );
    return { cards };
  },
};

/** Returns a page of a group's closed proposals, newest first. */
export const listClosedProposals = {
  accessLevel: ACCESS_LEVEL.PERSONAL,
  inputSchema: pageInputSchema.extend({ groupId: documentIdSchema }),

  async handleRequest({ groupId, cursor }, context) {
    const { userId } = context;
    const group = parseVisibleGroup(await getGroupRef(context, groupId).get(), userId);
    const query = queryProposalsOfGroup(context, groupId)
      .where('viewerIds', 'array-contains', userId)
      .where('closedAt', '>=', getHistoryStartTime(group, userId));
    const { records, nextCursor } = await readPage(query, {
      timeField: 'closedAt',
      direction: 'desc',
      cursor,
    });

    const items = await Promise.all(
      records.map(async proposal => {
        const { id, status, approveCount, declineCount, closedAt } = proposal;
        const card = await loadCard(context, proposal);
        return { id, status, approveCount, declineCount, closedAt, card };
      })
    );
    return { items, nextCursor };
  },
};

/** Returns the state of the caller's newest proposal about each candidate. */
export const getFamilyMarkers = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: emptyInputSchema,

  async handleRequest(_input, context) {
    return { markers: await loadMarkersByCandidateId(context, context.userId) };
  },
};
