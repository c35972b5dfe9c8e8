import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState } from 'react';

import { createAccountStorage } from '../services/accountStorage';
import { signOutOfDevice } from '../services/auth/session';
import { createPersistOptions, createQueryClient } from '../services/queryCache';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);

function createAccount(auth, userId) {
  const storage = createAccountStorage(userId ?? 'signedOut');
  function signOut() {
    storage.close();
    return signOutOfDevice(auth);
  }
  const queryClient = createQueryClient({
    onError: error => error.code === 'SESSION_EXPIRED' && signOut(),
  });
  return { userId, storage, signOut, queryClient, persistOptions: createPersistOptions(storage) };
}

/** Holds one account's storage and query cache. Mount it with `key={userId}`. */
export function AccountProvider({ userId, children }) {
  const { auth } = useServices();
  const [account] = useState(() => createAccount(auth, userId));

  useEffect(() => () => account.storage.close(), [account]);

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={account.queryClient}
        persistOptions={account.persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

export function useAccount() {
  return use(AccountContext);
}
