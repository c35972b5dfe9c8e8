import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters that the entry point passed to `createApp`, plus `api`. */
export function useServices() {
  return use(ServicesContext);
}
