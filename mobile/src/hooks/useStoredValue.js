import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccountStorage } from './useAccountStorage';

async function readStoredValue(storage, { key, schema, defaultValue }) {
  try {
    return schema.parse(JSON.parse(await storage.getItem(key)));
  } catch {
    // The value is absent, unreadable or from a release with another schema.
    return defaultValue;
  }
}

/**
 * Returns `[value, setValue]` for a JSON value that the account keeps on this device. `value` is
 * undefined until it has been read. `definition` is a constant `{ key, schema, defaultValue }`.
 */
export function useStoredValue(definition) {
  const { key } = definition;
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: ['storedValue', key],
    queryFn: () => readStoredValue(storage, definition),
    networkMode: 'always',
    staleTime: 'static',
  });

  const setValue = useCallback(
    value => {
      queryClient.setQueryData(['storedValue', key], value);
      return storage.setItem(key, JSON.stringify(value));
    },
    [queryClient, storage, key]
  );
  return [data, setValue];
}
