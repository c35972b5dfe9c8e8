import { documentIdSchema } from '@toran/domain/schemas';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';

/** Records that the caller saw the match screen. Another pair's `matchId` has no effect. */
export const markMatchSeen = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ matchId: documentIdSchema }),

  async handleRequest({ matchId }, { db, userId }) {
    const snapshot = await db.doc(`matches/${matchId}`).get();
    if (snapshot.get('unseenByIds')?.includes(userId)) {
      await snapshot.ref.update({ unseenByIds: FieldValue.arrayRemove(userId) });
    }
  },
};
