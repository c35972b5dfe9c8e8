import { useEffect, useId } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { logger } from '../utils/logger';

/** Blocks screenshots and screen recording while the calling component is mounted. */
export function useScreenCaptureBlock() {
  const { screenCaptureGuard } = useServices();
  const key = useId();

  useEffect(() => {
    const logFailure = error => logger.logWarning('screenCaptureGuard failed', error);
    screenCaptureGuard.preventCapture(key).catch(logFailure);
    return () => {
      screenCaptureGuard.allowCapture(key).catch(logFailure);
    };
  }, [screenCaptureGuard, key]);
}
