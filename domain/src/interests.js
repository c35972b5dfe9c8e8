import { DAY_MS } from './time.js';

export const MAX_INTERESTS_PER_DAY = 20;
export const INTEREST_LIFETIME_MS = 30 * DAY_MS;
export const DECLINE_COOLDOWN_MS = 90 * DAY_MS;

/** Returns the document id of the interest from `fromUserId` to `toUserId`. */
export function createInterestId(fromUserId, toUserId) {
  return `${fromUserId}_${toUserId}`;
}

/** Returns the status of `interest` at `timeMs`, whether or not the expiry job has run. */
export function getInterestStatus(interest, timeMs) {
  return interest.status === 'sent' && interest.expiresAt <= timeMs ? 'expired' : interest.status;
}

/** Returns whether `interest` (possibly null) awaits an answer at `timeMs`. */
export function isInterestPending(interest, timeMs) {
  return Boolean(interest) && getInterestStatus(interest, timeMs) === 'sent';
}

/** Returns when the sender of a declined `interest` may send again, or null if they may now. */
export function getCooldownEndTime(interest, timeMs) {
  if (interest?.status !== 'declined') return null;
  const endTime = interest.answeredAt + DECLINE_COOLDOWN_MS;
  return endTime > timeMs ? endTime : null;
}
