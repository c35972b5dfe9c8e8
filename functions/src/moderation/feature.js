import { getAccountRecord } from './accountRecord.js';
import { allowAddress, findAccounts } from './findAccounts.js';
import { getModerationCounts } from './getModerationCounts.js';
import { moderationLifecycle } from './lifecycle.js';
import { listAuditEntries } from './listAuditEntries.js';
import { getReport, listReports } from './reportQueue.js';
import { resolveReport } from './resolveReport.js';
import { reinstateAccount, suspendAccount } from './suspension.js';

export const moderationFeature = {
  operations: {
    getModerationCounts,
    listReports,
    getReport,
    resolveReport,
    findAccounts,
    allowAddress,
    getAccountRecord,
    suspendAccount,
    reinstateAccount,
    listAuditEntries,
  },
  lifecycle: moderationLifecycle,
};
