import { collection, doc, query, setDoc, where } from 'firebase/firestore';

import { subscribeToDocument, subscribeToQuery } from '../subscriptions';

// A refused read or write means that the call or the session is over, which other listeners report.
function ignoreRefusal() {}

/** Returns the server operations and Firestore documents through which `userId` makes calls. */
export function createCallSignaling({ api, db, userId }) {
  return {
    startCall: ({ callId, conversationId, kind }) =>
      api.callOperation('startCall', { callId, conversationId, kind }),
    acceptCall: callId => api.callOperation('acceptCall', { callId }),

    /** Resolves to null on failure; the next refresh or the server's expiry takes over. */
    refreshCall: callId => api.callOperation('refreshCall', { callId }).catch(() => null),

    /** Never rejects: if the request is lost, the call ends when its lease expires. */
    endCall: callId => api.callOperation('endCall', { callId }).catch(() => null),

    subscribeToIncomingCalls(onCalls) {
      const ringingCalls = query(
        collection(db, 'calls'),
        where('calleeId', '==', userId),
        where('state', '==', 'ringing')
      );
      return subscribeToQuery(ringingCalls, onCalls, ignoreRefusal);
    },

    /** Reports null if the call was deleted or is no longer readable. */
    subscribeToCall: (callId, onCall) =>
      subscribeToDocument(db, `calls/${callId}`, onCall, () => onCall(null)),

    subscribeToSignal: (callId, peerId, onSignal) =>
      subscribeToDocument(
        db,
        `calls/${callId}/signals/${peerId}`,
        signal => signal && onSignal(signal),
        ignoreRefusal
      ),

    sendSignal(callId, signal) {
      setDoc(doc(db, `calls/${callId}/signals/${userId}`), signal).catch(ignoreRefusal);
    },
  };
}
