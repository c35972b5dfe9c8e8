import { RING_TIMEOUT_MS } from '@toran/domain/calls';
import { randomUUID } from 'expo-crypto';

import { createApi } from '../api';
import { assertOnline } from '../network';
import { CALL_PHASE, isCallLive } from './callPhases';
import { createCallSignaling } from './callSignaling';
import { createCallSession } from './createCallSession';

/**
 * Returns a CallService that signals through Firestore. `createMedia` carries the audio and video
 * (see createWebRtcMedia), `audio` plays the tones, and `VideoView` draws a stream.
 * `getCall` and `subscribe` expose the current call, or null, to `useSyncExternalStore`.
 */
export function createCallService({ db, functions, createMedia, audio, VideoView }) {
  const listeners = new Set();
  const handledCallIds = new Set();
  let signaling = null;
  let session = null;
  let currentCall = null;
  let incomingCalls = [];

  function setCurrentCall(call) {
    currentCall = call?.phase === CALL_PHASE.DISMISSED ? null : call;
    listeners.forEach(listener => listener());
    // When both users call at once, the loser's attempt ends and the winner's call rings.
    ringNextCall();
  }

  function createSession(call) {
    session = createCallSession({ call, signaling, createMedia, audio, onChange: setCurrentCall });
    return session;
  }

  async function ringNextCall() {
    const call = incomingCalls.find(({ id }) => !handledCallIds.has(id));
    if (!call || isCallLive(currentCall)) return;

    handledCallIds.add(call.id);
    // The caller's app may have been killed, leaving a call that is ringing but has expired.
    const lease = await signaling.refreshCall(call.id);
    // A failed request must not silence the call.
    const remainingMs = lease?.remainingMs ?? RING_TIMEOUT_MS;
    const isStillRinging = incomingCalls.some(({ id }) => id === call.id);
    if (remainingMs === 0 || !isStillRinging) return;
    if (isCallLive(currentCall)) {
      handledCallIds.delete(call.id);
      return;
    }
    const { id: callId, conversationId, callerId: peerId, kind } = call;
    createSession({ callId, conversationId, peerId, kind, isOutgoing: false }).startIncomingCall(
      remainingMs
    );
  }

  return {
    VideoView,
    getCall: () => currentCall,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Receives calls for `userId` until the returned function is called, which also hangs up. */
    watchCalls(userId) {
      signaling = createCallSignaling({ api: createApi(functions), db, userId });
      const unsubscribe = signaling.subscribeToIncomingCalls(calls => {
        incomingCalls = calls;
        ringNextCall();
      });
      return () => {
        unsubscribe();
        incomingCalls = [];
        session?.hangUp();
        setCurrentCall(null);
      };
    },

    /** Throws when offline; any later failure is reported through the call's state. */
    start({ conversationId, peerId, kind }) {
      assertOnline();
      if (isCallLive(currentCall)) return;
      createSession({
        callId: randomUUID(),
        conversationId,
        peerId,
        kind,
        isOutgoing: true,
      }).startOutgoingCall();
    },

    accept: () => session.accept(),
    hangUp: () => session.hangUp(),
    mute: isMuted => session.mute(isMuted),
    setCamera: isCameraOn => session.setCamera(isCameraOn),
    flipCamera: () => session.flipCamera(),
    setSpeaker: isSpeakerOn => session.setSpeaker(isSpeakerOn),

    /** `notification` is the `{ title, message }` that Android shows until the call ends. */
    enableBackgroundAudio(notification) {
      if (isCallLive(currentCall)) audio.enableBackgroundAudio(notification);
    },

    /** Closes the outcome of a finished call. */
    dismiss() {
      if (!isCallLive(currentCall)) setCurrentCall(null);
    },
  };
}
