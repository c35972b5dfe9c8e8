// Counters, because the latency and cost of a count() query grow with the backlog.
import { DAY_MS } from '@toran/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

function getPendingCounterRef({ db }) {
  return db.doc('reviewCounters/pending');
}

function getDailyCounterRef({ db, clock }) {
  const utcDate = new Date(clock.getTime()).toISOString().slice(0, 10);
  return db.doc(`reviewCounters/${utcDate}`);
}

export function changePendingCount(transaction, context, difference) {
  transaction.set(
    getPendingCounterRef(context),
    { count: FieldValue.increment(difference) },
    { merge: true }
  );
}

export function incrementDecisionCount(transaction, context) {
  transaction.set(
    getDailyCounterRef(context),
    { count: FieldValue.increment(1), deleteAt: new Date(context.clock.getTime() + 2 * DAY_MS) },
    { merge: true }
  );
}

export async function loadQueueCounts(context) {
  const snapshots = await context.db.getAll(
    getPendingCounterRef(context),
    getDailyCounterRef(context)
  );
  const [pendingCount, decidedTodayCount] = snapshots.map(snapshot => snapshot.get('count') ?? 0);
  return { pendingCount, decidedTodayCount };
}
