import { createHmac } from 'node:crypto';

import { HOUR_MS, SECOND_MS } from '@toran/domain/time';

const CREDENTIAL_LIFETIME_MS = HOUR_MS;

/**
 * Returns ICE servers with credentials in coturn's `use-auth-secret` format. The username names the
 * call and not the user, so the TURN server's log identifies no account.
 */
export function createIceServers({ config, clock }, callId) {
  const expirySeconds = Math.floor((clock.getTime() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expirySeconds}:${callId}`;
  const credential = createHmac('sha1', config.turnSecret).update(username).digest('base64');
  return [{ urls: config.turnUrls, username, credential }];
}
