import { useAccount } from '../contexts/AccountContext';

/** Returns `{ getItem, setItem, removeItem, getAllKeys }` for string values; cleared on sign-out. */
export function useAccountStorage() {
  return useAccount().storage;
}
