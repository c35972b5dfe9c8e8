import { PAGE_SIZE } from '@toran/domain/limits';
import { documentIdSchema } from '@toran/domain/schemas';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

// The document id breaks ties between records written in the same millisecond.
export const cursorSchema = z.strictObject({ time: z.int(), id: documentIdSchema }).nullish();

export const pageInputSchema = z.strictObject({ cursor: cursorSchema });

/** Returns one page of `query`, ordered by `timeField`, as `{ records, nextCursor }`. */
export async function readPage(query, { timeField, direction = 'asc', cursor }) {
  const orderedQuery = query
    .orderBy(timeField, direction)
    .orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor ? orderedQuery.startAfter(cursor.time, cursor.id) : orderedQuery;
  const { docs } = await pageQuery.limit(PAGE_SIZE + 1).get();

  const records = docs
    .slice(0, PAGE_SIZE)
    .map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
  const lastRecord = records.at(-1);
  return {
    records,
    nextCursor: docs.length > PAGE_SIZE ? { time: lastRecord[timeField], id: lastRecord.id } : null,
  };
}
