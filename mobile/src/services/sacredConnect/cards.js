import { PAGE_SIZE } from '@toran/domain/limits';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { subscribeToQuery } from '../subscriptions';

/** Listens to the oldest cards of `userId` that are in one of `states`. */
export function subscribeToCards(db, { userId, states }, onData, onError) {
  const cards = query(
    collection(db, 'sacredCards'),
    where('viewerId', '==', userId),
    where('state', 'in', states),
    orderBy('createdAt'),
    limit(PAGE_SIZE)
  );
  return subscribeToQuery(cards, onData, onError);
}
