import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { logger } from '../../utils/logger';

/** State for a picture (`{ uri, ... }` or null) whose file is deleted on replacement and unmount. */
export function useCapture() {
  const { fileService } = useServices();
  const [capture, setCapture] = useState(null);
  const uri = capture?.uri;

  useEffect(() => {
    if (!uri) return undefined;
    return () => {
      fileService
        .deleteFile(uri)
        .catch(error => logger.logWarning('deleteFile failed for a capture', error));
    };
  }, [fileService, uri]);

  return [capture, setCapture];
}
