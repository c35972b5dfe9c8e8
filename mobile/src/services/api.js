import { getFunctionName } from '@toran/domain/operationRouting';
import { httpsCallable } from 'firebase/functions';

import { AppError, getErrorCode } from './errors';
import { assertOnline } from './network';

const REQUEST_TIMEOUT_MS = 45_000;

export function createApi(functions) {
  return {
    /** Runs a server operation. Rejects with an AppError, at once when the device is offline. */
    async callOperation(operation, input = {}) {
      assertOnline();
      const callFunction = httpsCallable(functions, getFunctionName(operation), {
        timeout: REQUEST_TIMEOUT_MS,
      });
      try {
        // The SDK would send an undefined field as null; JSON omits it.
        const response = await callFunction({
          operation,
          input: JSON.parse(JSON.stringify(input)),
        });
        return response.data;
      } catch (error) {
        throw new AppError(getErrorCode(error), error.details);
      }
    },
  };
}
