/** Returns the id of a pair's match and conversation, independent of argument order. */
export function createPairId(userAId, userBId) {
  return [userAId, userBId].sort().join('_');
}

/** Returns the element of the two-element `userIds` that is not `userId`. */
export function getPeerId(userIds, userId) {
  return userIds.find(id => id !== userId);
}

/** Returns the id in `pairId` that is not `userId`. */
export function getPeerIdFromPairId(pairId, userId) {
  const separatedLength = userId.length + 1;
  return pairId.startsWith(`${userId}_`)
    ? pairId.slice(separatedLength)
    : pairId.slice(0, -separatedLength);
}
