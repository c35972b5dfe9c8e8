import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import {
  deleteCapture,
  deleteRecordedCaptures,
  recordCapture,
} from '../../services/verification/captureFiles';
import { logger } from '../../utils/logger';
import { useAccountStorage } from '../useAccountStorage';

function logFailure(error) {
  logger.logWarning('A capture file could not be recorded or deleted', error);
}

/** State for a picture (`{ uri, ... }` or null) whose file is deleted on replacement and unmount. */
export function useCapture() {
  const { fileService } = useServices();
  const storage = useAccountStorage();
  const [capture, setCapture] = useState(null);
  const uri = capture?.uri;

  useEffect(() => {
    if (!uri) return undefined;
    const record = { captureId: randomUUID(), uri };
    recordCapture({ storage }, record).catch(logFailure);
    return () => {
      deleteCapture({ storage, fileService }, record).catch(logFailure);
    };
  }, [storage, fileService, uri]);

  return [capture, setCapture];
}

/** Deletes the pictures that an earlier run of the app left behind. */
export function useCaptureCleanup() {
  const { fileService } = useServices();
  const storage = useAccountStorage();

  useEffect(() => {
    deleteRecordedCaptures({ storage, fileService }).catch(logFailure);
  }, [storage, fileService]);
}
