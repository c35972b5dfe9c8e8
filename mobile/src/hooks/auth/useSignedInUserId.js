import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { readLastUserId, saveLastUserId } from '../../services/accountStorage';
import { clearDeviceData, subscribeToUserId } from '../../services/auth/session';

/**
 * Returns the user id, null while signed out, or undefined until either is known.
 *
 * Firebase reports a saved session only after a network lookup, which can stall for 60 seconds.
 * The last user's id is returned until then, so that cached screens render. Requests wait for Firebase.
 */
export function useSignedInUserId() {
  const { auth, fileService } = useServices();
  const [lastUserId, setLastUserId] = useState();
  const [authUserId, setAuthUserId] = useState();

  useEffect(() => {
    readLastUserId().then(userId => setLastUserId(userId ?? undefined));
    return subscribeToUserId(auth, setAuthUserId);
  }, [auth]);

  // Firebase also ends a session by itself, as after the account was deleted on the web.
  useEffect(() => {
    if (authUserId) saveLastUserId(authUserId);
    if (authUserId === null) clearDeviceData(fileService);
  }, [authUserId, fileService]);

  return authUserId === undefined ? lastUserId : authUserId;
}
