import * as lifecycle from './lifecycle.js';
import { deliverMailJob, retryDueMailJobs } from './mailDelivery.js';

export const notificationsFeature = {
  triggers: {
    deliverMail: {
      document: 'mailJobs/{jobId}',
      event: 'created',
      handleEvent: ({ params }, context) => deliverMailJob(context, params.jobId),
    },
  },
  jobs: { retryMail: { schedule: 'every 5 minutes', runJob: retryDueMailJobs } },
  lifecycle,
};
