import { OperationError } from '../core/OperationError.js';

export function getGroupRef({ db }, groupId) {
  return db.doc(`familyGroups/${groupId}`);
}

/** Returns the query of the groups that `userId` owns or has joined. */
export function queryGroupsOfUser({ db }, userId) {
  return db.collection('familyGroups').where('viewerIds', 'array-contains', userId);
}

export function getMemberIds(group) {
  return group.viewerIds.filter(userId => userId !== group.ownerUserId);
}

// A missing group and a forbidden one share an error code, so that ids cannot be probed.
function createGroupNotFoundError(groupId, userId) {
  return new OperationError('GROUP_NOT_FOUND', `userId=${userId} cannot use groupId=${groupId}`);
}

/** Returns the group in `snapshot`, or throws unless `userId` owns it or is a member. */
export function parseVisibleGroup(snapshot, userId) {
  const group = snapshot.data();
  if (!group?.viewerIds.includes(userId)) {
    throw createGroupNotFoundError(snapshot.id, userId);
  }
  return group;
}

/** Returns the group as of `transaction`, or throws unless the caller owns it. */
export async function readOwnedGroup(transaction, context, groupId) {
  const snapshot = await transaction.get(getGroupRef(context, groupId));
  const group = parseVisibleGroup(snapshot, context.userId);
  if (group.ownerUserId !== context.userId) {
    throw createGroupNotFoundError(groupId, context.userId);
  }
  return group;
}
