import { purgeGroup } from './deleteGroup.js';
import { updateProposalIfOpen } from './proposalStore.js';

const PROPOSAL_BATCH_SIZE = 500;
const GROUP_BATCH_SIZE = 20;

async function closeOverdueProposals(context) {
  const { docs } = await context.db
    .collection('proposals')
    .where('status', '==', 'open')
    .where('closesAt', '<=', context.clock.getTime())
    .limit(PROPOSAL_BATCH_SIZE)
    .get();
  for (const snapshot of docs) {
    await updateProposalIfOpen(context, snapshot.id);
  }
}

async function resumeGroupDeletions(context) {
  const { docs } = await context.db
    .collection('familyGroups')
    .where('isDeleted', '==', true)
    .limit(GROUP_BATCH_SIZE)
    .get();
  for (const snapshot of docs) {
    await purgeGroup(context, snapshot.id);
  }
}

export const finalizeFamilyRecords = {
  schedule: 'every 5 minutes',

  async runJob(context) {
    await closeOverdueProposals(context);
    await resumeGroupDeletions(context);
  },
};
