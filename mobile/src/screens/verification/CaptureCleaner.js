import { useCaptureCleanup } from '../../hooks/verification/useCapture';

export function CaptureCleaner() {
  useCaptureCleanup();
  return null;
}
