/** Returns the title of a call message, as the user with `userId` sees it. */
export function getCallTitle(t, { senderId, callKind, callState }, userId) {
  const isUnanswered = callState === 'missed' && senderId === userId;
  return t(`calls.row.${isUnanswered ? 'unanswered' : callState}.${callKind}`);
}

export function getCallIcon(kind) {
  return kind === 'video' ? 'videocam' : 'call';
}
