import { deleteAccountData, exportAccountData } from './accountData.js';
import { addProfilePhoto } from './addProfilePhoto.js';
import { createProfile } from './createProfile.js';
import { getMoonSign } from './getMoonSign.js';
import { sweepStagedPhotos } from './photoList.js';
import { deleteOwnPhoto, getOwnPhotos, reorderOwnPhotos } from './photoOperations.js';
import { updateIdentity } from './updateIdentity.js';
import { updateProfile } from './updateProfile.js';

export const profilesFeature = {
  operations: {
    createProfile,
    updateProfile,
    updateIdentity,
    getMoonSign,
    getOwnPhotos,
    addProfilePhoto,
    deleteOwnPhoto,
    reorderOwnPhotos,
  },
  jobs: { sweepStagedPhotos },
  lifecycle: { exportAccountData, deleteAccountData },
};
