import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { OperationError } from '../core/OperationError.js';
import { loadAccountRecord } from './accountRecord.js';
import { loadStaffAccounts } from './accounts.js';
import { writeAuditEntry } from './auditLog.js';
import { cursorSchema, readPage } from '../core/paging.js';

export async function readReport(transaction, { db }, reportId) {
  const snapshot = await transaction.get(db.doc(`reports/${reportId}`));
  if (!snapshot.exists)
    throw new OperationError('REPORT_NOT_FOUND', `reportId=${reportId} does not exist`);
  return snapshot.data();
}

/** Lists open reports oldest first, or resolved reports most recently resolved first. */
export const listReports = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({ isResolved: z.boolean(), cursor: cursorSchema }),

  async handleRequest({ isResolved, cursor }, context) {
    const reports = context.db
      .collection('reports')
      .select('targetUserId', 'reason', 'source', 'status', 'createdAt', 'resolvedAt');
    // Ordering by resolvedAt leaves out the open reports, which lack the field.
    const { records, nextCursor } = isResolved
      ? await readPage(reports, { timeField: 'resolvedAt', direction: 'desc', cursor })
      : await readPage(reports.where('status', '==', 'open'), { timeField: 'createdAt', cursor });

    const accounts = await loadStaffAccounts(
      context,
      records.map(record => record.targetUserId)
    );
    const items = records.map(({ targetUserId, ...report }) => ({
      ...report,
      target: accounts.get(targetUserId),
    }));
    return { items, nextCursor };
  },
};

/** Returns a report with its evidence. The view is audited, because evidence holds private chat. */
export const getReport = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({ reportId: documentIdSchema }),

  async handleRequest({ reportId }, context) {
    const report = await context.db.runTransaction(async transaction => {
      const storedReport = await readReport(transaction, context, reportId);
      writeAuditEntry(transaction, context, {
        action: 'reportViewed',
        targetUserId: storedReport.targetUserId,
        targetId: reportId,
      });
      return storedReport;
    });
    const [target, reporters] = await Promise.all([
      loadAccountRecord(context, report.targetUserId),
      loadStaffAccounts(context, [report.reporterId]),
    ]);

    return {
      id: reportId,
      reason: report.reason,
      note: report.note,
      source: report.source,
      status: report.status,
      resolution: report.resolution ?? null,
      createdAt: report.createdAt,
      messages: report.messages,
      profileSnapshot: report.profileSnapshot,
      reporter: reporters.get(report.reporterId),
      target,
    };
  },
};
