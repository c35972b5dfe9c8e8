import { useOperationQuery } from './useOperationQuery';

/** Queries `{ supportEmail, operatorName, operatorAddress, isPhoneSignInAvailable }`. */
export function useAppConfig() {
  return useOperationQuery('getAppConfig', {}, { isPersisted: true });
}
