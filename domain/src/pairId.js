/** Returns the id of a pair's match and conversation, independent of argument order. */
export function createPairId(userAId, userBId) {
  return [userAId, userBId].sort().join('_');
}

/** Returns the element of the two-element `userIds` that is not `userId`. */
export function getPeerId(userIds, userId) {
  return userIds.find(id => id !== userId);
}
