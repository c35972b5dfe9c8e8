import { finishAccountDeletions, removeAccountData } from './accountDeletion.js';
import * as operations from './accountOperations.js';
import { deletionPage } from './deletionPage.js';

export const accountFeature = {
  operations,
  triggers: {
    removeDeletedAccount: {
      document: 'accountDeletions/{userId}',
      event: 'created',
      options: { timeoutSeconds: 540 },
      handleEvent: ({ params }, context) => removeAccountData(context, params.userId),
    },
  },
  jobs: {
    finishAccountDeletions: { schedule: 'every 15 minutes', runJob: finishAccountDeletions },
  },
  pages: { deleteAccount: deletionPage },
};
