import { DEFAULT_DISCOVER_FILTERS, discoverFiltersSchema } from '@toran/domain/discoverFilters';
import { MINUTE_MS } from '@toran/domain/time';

import { useStoredValue } from '../useStoredValue';
import { useMemberPages } from './useMemberPages';

const STORED_FILTERS = {
  key: 'discoverFilters',
  schema: discoverFiltersSchema,
  defaultValue: DEFAULT_DISCOVER_FILTERS,
};

// A refetch loads every page again, which would reorder the list after each visit to a profile
// and use up an unverified account's pages.
const LIST_OPTIONS = { staleTime: 10 * MINUTE_MS };

/** Returns the remembered filters and the pages that they select. */
export function useDiscover() {
  const [filters, setFilters] = useStoredValue(STORED_FILTERS);
  const listProps = useMemberPages(
    'discoverProfiles',
    { filters },
    { ...LIST_OPTIONS, enabled: Boolean(filters) }
  );
  return { filters: filters ?? DEFAULT_DISCOVER_FILTERS, setFilters, listProps };
}

export function useCityMembers() {
  return useMemberPages('listCityMembers', {}, LIST_OPTIONS);
}
