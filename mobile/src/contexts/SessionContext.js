import { useIsRestoring } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo } from 'react';

import { useLiveDocument } from '../hooks/useLiveDocument';
import { getAudience } from '../navigation/audiences';
import { useAccount } from './AccountContext';

const SessionContext = createContext(null);

/** Provides the live account and profile. Until both are known it shows `renderLoading`'s result. */
export function SessionProvider({ renderLoading, children }) {
  const { userId, signOut } = useAccount();
  const isRestoring = useIsRestoring();
  const options = { isPersisted: true, enabled: Boolean(userId) };
  const userQuery = useLiveDocument(`users/${userId}`, options);
  const profileQuery = useLiveDocument(`profiles/${userId}`, options);
  const user = userQuery.data;
  const profile = profileQuery.data;

  // Rules deny the account document only to a revoked session; a network error is never reported.
  const isSessionEnded =
    user === null || user?.status === 'deleted' || userQuery.error?.code === 'permission-denied';
  useEffect(() => {
    if (isSessionEnded) signOut();
  }, [isSessionEnded, signOut]);

  const session = useMemo(
    () => ({
      userId,
      user: user ?? null,
      profile: profile ?? null,
      audience: getAudience({ user, profile }),
      signOut,
    }),
    [userId, user, profile, signOut]
  );

  const isLoading = Boolean(userId) && (user === undefined || profile === undefined);
  if (isRestoring || isLoading || isSessionEnded) {
    return renderLoading({ query: user === undefined ? userQuery : profileQuery, signOut });
  }
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Returns `{ userId, user, profile, audience, signOut }`. */
export function useSession() {
  return use(SessionContext);
}
