import { useServices } from '../contexts/ServicesContext';
import { subscribeToDocument } from '../services/subscriptions';
import { useLiveQuery } from './useLiveQuery';

/** Listens to one Firestore document. `data` is null when it does not exist. */
export function useLiveDocument(path, options) {
  const { db } = useServices();
  return useLiveQuery({
    queryKey: ['document', path],
    subscribe: (onData, onError) => subscribeToDocument(db, path, onData, onError),
    ...options,
  });
}
