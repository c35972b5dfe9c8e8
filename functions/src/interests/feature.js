import {
  acceptInterestsOfMatch,
  expireInterests,
  interestsLifecycle,
} from './interestMaintenance.js';
import {
  acceptInterest,
  declineInterest,
  sendInterest,
  withdrawInterest,
} from './interestOperations.js';
import { listInterests } from './listInterests.js';
import { markMatchSeen } from './markMatchSeen.js';

export const interestsFeature = {
  operations: {
    sendInterest,
    acceptInterest,
    declineInterest,
    withdrawInterest,
    listInterests,
    markMatchSeen,
  },
  jobs: { expireInterests },
  triggers: { acceptInterestsOfMatch },
  lifecycle: interestsLifecycle,
};
