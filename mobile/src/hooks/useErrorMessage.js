import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../services/errors';
import { useDateFormat } from './useDateFormat';

/** Returns `getErrorMessage(error)`. A rate limit's `retryAt` is available as `{{retryTime}}`. */
export function useErrorMessage() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();

  return useCallback(
    error => {
      const { details } = error;
      const retryTime = details?.retryAt && formatDateTime(details.retryAt);
      return t([`errors.${getErrorCode(error)}`, 'errors.UNKNOWN'], { ...details, retryTime });
    },
    [t, formatDateTime]
  );
}
