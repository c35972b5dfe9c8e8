import { useLiveDocument } from '../useLiveDocument';

/**
 * Listens to a group or a proposal. Rules deny a deleted document and a forbidden one alike, so
 * `data` is null for both, whatever the cache holds.
 */
export function useRestrictedDocument(path) {
  const query = useLiveDocument(path, { isPersisted: true });
  return query.error?.code === 'permission-denied' ? { ...query, data: null } : query;
}
