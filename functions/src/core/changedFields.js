import { isDeepStrictEqual } from 'node:util';

/** Returns the keys of `changes` whose values differ from those of `previousProfile`. */
export function listChangedFields(previousProfile, changes) {
  return Object.keys(changes).filter(
    field => !isDeepStrictEqual(previousProfile[field], changes[field])
  );
}

/**
 * Returns whether a profile change is known to involve nothing but `fields`. An empty
 * `changedFields` counts as unknown, because a retry after a failed handler changes nothing.
 */
export function isChangeLimitedTo(fields, changedFields = []) {
  return changedFields.length > 0 && changedFields.every(field => fields.includes(field));
}
