import { SECOND_MS } from '@toran/domain/time';

export const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** A failure on the device. `code` is a key under `errors` in the catalogs. */
export class LocationError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'LocationError';
    this.code = code;
    this.details = details;
  }
}

function readPositionWithTimeout(locationService) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new LocationError('LOCATION_TIMEOUT', `No fix in ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS
    );
    locationService
      .getCurrentPosition()
      .then(resolve, error => reject(new LocationError('LOCATION_UNAVAILABLE', error.message)))
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Resolves to `{ lat, lng, accuracyMeters, isApproximate }`, or rejects with a `LocationError`.
 * Shows the system prompt when permission is missing, so call it only after an explanation.
 */
export async function getDevicePosition(locationService) {
  let permission = await locationService.getPermission();
  if (permission.status !== 'granted') {
    permission = await locationService.requestPermission();
  }
  if (permission.status !== 'granted') {
    throw new LocationError('LOCATION_DENIED', `status=${permission.status}; expected granted`);
  }
  if (!(await locationService.hasServicesEnabled())) {
    throw new LocationError('LOCATION_SERVICES_OFF', 'Location services are disabled');
  }
  const position = await readPositionWithTimeout(locationService);
  return { ...position, isApproximate: permission.isApproximate };
}
