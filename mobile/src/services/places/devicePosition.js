import { SECOND_MS } from '@toran/domain/time';

import { AppError } from '../errors';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

function readPositionWithTimeout(locationService) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new AppError('LOCATION_TIMEOUT')),
      POSITION_TIMEOUT_MS
    );
    locationService
      .getCurrentPosition()
      .then(resolve, () => reject(new AppError('LOCATION_UNAVAILABLE')))
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Resolves to `{ lat, lng, accuracyMeters, isApproximate }`, or rejects with an `AppError`.
 * `shouldPrompt` shows the system prompt when permission is missing, so it follows an explanation.
 */
export async function getDevicePosition(locationService, { shouldPrompt = false } = {}) {
  let permission = await locationService.getPermission();
  if (shouldPrompt && permission.status !== 'granted') {
    permission = await locationService.requestPermission();
  }
  if (permission.status !== 'granted') {
    throw new AppError('LOCATION_DENIED');
  }
  if (!(await locationService.hasServicesEnabled())) {
    throw new AppError('LOCATION_SERVICES_OFF');
  }
  const position = await readPositionWithTimeout(locationService);
  return { ...position, isApproximate: permission.isApproximate };
}
