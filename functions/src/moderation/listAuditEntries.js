import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadStaffAccounts } from './accounts.js';
import { cursorSchema, readPage } from '../core/paging.js';

/** Lists the audit log newest first, optionally only the entries about `targetUserId`. */
export const listAuditEntries = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema: z.strictObject({ targetUserId: documentIdSchema.nullish(), cursor: cursorSchema }),

  async handleRequest({ targetUserId, cursor }, context) {
    const { db } = context;
    const entries = db.collection('auditLog');
    const query = targetUserId ? entries.where('targetUserId', '==', targetUserId) : entries;
    const { records, nextCursor } = await readPage(query, {
      timeField: 'createdAt',
      direction: 'desc',
      cursor,
    });
    if (records.length === 0) return { items: [], nextCursor };

    const [accounts, details] = await Promise.all([
      loadStaffAccounts(
        context,
        records.flatMap(record => [record.actorId, record.targetUserId])
      ),
      db.getAll(...records.map(record => db.doc(`auditDetails/${record.id}`))),
    ]);
    const items = records.map((record, index) => ({
      id: record.id,
      action: record.action,
      createdAt: record.createdAt,
      actor: accounts.get(record.actorId) ?? null,
      target: accounts.get(record.targetUserId) ?? null,
      reason: details[index].get('reason') ?? null,
      note: details[index].get('note') ?? '',
    }));
    return { items, nextCursor };
  },
};
