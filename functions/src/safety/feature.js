import { deleteBlocksAndExclusions, exportBlocks } from './accountData.js';
import { blockMember, listBlockedMembers, unblockMember, unmatchMember } from './blocks.js';
import { submitReport } from './submitReport.js';

export const safetyFeature = {
  operations: { blockMember, unblockMember, unmatchMember, listBlockedMembers, submitReport },
  lifecycle: { exportAccountData: exportBlocks, deleteAccountData: deleteBlocksAndExclusions },
};
