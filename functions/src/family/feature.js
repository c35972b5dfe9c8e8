import { deleteAccountData, exportAccountData } from './accountData.js';
import { handleBlockChange, handleMatchEnd, handleProfileChange } from './candidateEffects.js';
import * as cardOperations from './cardOperations.js';
import * as proposalCreationOperations from './createProposal.js';
import { finalizeFamilyRecords } from './finalizeFamilyRecords.js';
import * as groupOperations from './groupOperations.js';
import * as inviteOperations from './inviteOperations.js';
import { invite } from './invitePage.js';
import * as joinOperations from './joinOperations.js';
import { proposalPhoto } from './proposalPhoto.js';
import { renameRelative } from './renameRelative.js';
import * as votingOperations from './votingOperations.js';

export const familyFeature = {
  operations: {
    ...groupOperations,
    ...inviteOperations,
    ...joinOperations,
    ...proposalCreationOperations,
    ...votingOperations,
    ...cardOperations,
    renameRelative,
  },
  jobs: { finalizeFamilyRecords },
  pages: { invite, proposalPhoto },
  lifecycle: {
    handleProfileChange,
    handleBlockChange,
    handleMatchEnd,
    exportAccountData,
    deleteAccountData,
  },
};
