import { deleteQueryResults } from '../core/batches.js';
import * as sessionOperations from './sessionOperations.js';
import * as signInOperations from './signInOperations.js';

function deleteAccountData({ db }, { userId }) {
  return deleteQueryResults(db.collection('rateLimits').where('userId', '==', userId));
}

export const authFeature = {
  operations: { ...signInOperations, ...sessionOperations },
  lifecycle: { deleteAccountData },
};
