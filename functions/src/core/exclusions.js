import { FieldValue } from 'firebase-admin/firestore';

const EMPTY_EXCLUSIONS = { blockedIds: [], blockedByIds: [], matchedIds: [], unmatchedIds: [] };

export function getExclusionsRef({ db }, userId) {
  return db.doc(`exclusions/${userId}`);
}

export function parseExclusions(snapshot) {
  return { ...EMPTY_EXCLUSIONS, ...snapshot.data() };
}

export async function readExclusions(transaction, context, userId) {
  return parseExclusions(await transaction.get(getExclusionsRef(context, userId)));
}

export async function loadExclusions(context, userId) {
  return parseExclusions(await getExclusionsRef(context, userId).get());
}

/** `additions` and `removals` map a list name, such as `matchedIds`, to one user id. */
export function updateExclusions(transaction, context, userId, { additions = {}, removals = {} }) {
  const changes = Object.fromEntries([
    ...Object.entries(additions).map(([list, id]) => [list, FieldValue.arrayUnion(id)]),
    ...Object.entries(removals).map(([list, id]) => [list, FieldValue.arrayRemove(id)]),
  ]);
  transaction.set(getExclusionsRef(context, userId), changes, { merge: true });
}

/** A block and an unmatch hide the pair alike, so that the blocked user cannot tell them apart. */
export function listSeparatedIds({ blockedIds, blockedByIds, unmatchedIds }) {
  return [...blockedIds, ...blockedByIds, ...unmatchedIds];
}

export function isSeparated(exclusions, otherUserId) {
  return listSeparatedIds(exclusions).includes(otherUserId);
}
