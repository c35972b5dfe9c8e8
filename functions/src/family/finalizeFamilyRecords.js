import { purgeGroup } from './deleteGroup.js';
import { updateProposalIfOpen } from './proposalStore.js';
import { processEach } from '../core/processEach.js';

const PROPOSAL_BATCH_SIZE = 500;
const GROUP_BATCH_SIZE = 20;

async function closeOverdueProposals(context) {
  const { docs } = await context.db
    .collection('proposals')
    .where('status', '==', 'open')
    .where('closesAt', '<=', context.clock.getTime())
    .limit(PROPOSAL_BATCH_SIZE)
    .get();
  await processEach(docs, ({ id }) => updateProposalIfOpen(context, id));
}

async function resumeGroupDeletions(context) {
  const { docs } = await context.db
    .collection('familyGroups')
    .where('isDeleted', '==', true)
    .limit(GROUP_BATCH_SIZE)
    .get();
  await processEach(docs, ({ id }) => purgeGroup(context, id));
}

export const finalizeFamilyRecords = {
  schedule: 'every 5 minutes',

  async runJob(context) {
    await processEach([closeOverdueProposals, resumeGroupDeletions], runStep => runStep(context));
  },
};
