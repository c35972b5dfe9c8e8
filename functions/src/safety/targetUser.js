import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { OperationError } from '../core/OperationError.js';

export const targetUserSchema = z.strictObject({ userId: documentIdSchema });

export function assertOtherUser(context, targetUserId) {
  if (targetUserId === context.userId) {
    throw new OperationError('INVALID_INPUT', `userId=${targetUserId} is the caller's own id`);
  }
}
