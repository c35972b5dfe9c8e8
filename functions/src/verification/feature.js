import { approveVerification, rejectVerification } from './decision.js';
import { getVerificationStatus } from './getVerificationStatus.js';
import { grantVerificationAttempt } from './grantVerificationAttempt.js';
import { deleteVerificationImages } from './imageStore.js';
import { verificationLifecycle } from './lifecycle.js';
import { listVerificationQueue } from './listVerificationQueue.js';
import { approvePhoto, removeMemberPhoto } from './photoDecisions.js';
import { listPhotoQueue } from './photoQueue.js';
import { claimVerification, getVerificationImages, releaseVerification } from './review.js';
import { revokeVerification } from './revocation.js';
import { issueSelfiePose, submitVerification } from './submission.js';

export const verificationFeature = {
  operations: {
    getVerificationStatus,
    issueSelfiePose,
    submitVerification,
    listVerificationQueue,
    claimVerification,
    getVerificationImages,
    releaseVerification,
    approveVerification,
    rejectVerification,
    revokeVerification,
    grantVerificationAttempt,
    listPhotoQueue,
    approvePhoto,
    removeMemberPhoto,
  },
  jobs: { deleteVerificationImages },
  lifecycle: verificationLifecycle,
};
