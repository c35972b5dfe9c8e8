import { SECOND_MS } from './time.js';

export const CALL_KINDS = ['voice', 'video'];

export const RING_TIMEOUT_MS = 45 * SECOND_MS;

/** An active call ends this long after its last refresh, so that two crashed apps are not busy. */
export const CALL_LEASE_MS = 90 * SECOND_MS;
export const CALL_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Returns `mm:ss`, or `h:mm:ss` from one hour. */
export function formatCallDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
