import { CALL_REFRESH_INTERVAL_MS, RING_TIMEOUT_MS } from '@toran/domain/calls';
import { SECOND_MS } from '@toran/domain/time';

import { AppError, isRetryableError } from '../errors';
import { CALL_PHASE, getFinalPhase, isCallLive } from './callPhases';

const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

function createInitialState(call) {
  const isVideo = call.kind === 'video';
  return {
    ...call,
    phase: CALL_PHASE.RINGING,
    error: null,
    connectedAt: null,
    endedAt: null,
    isMuted: false,
    isCameraOn: false,
    isFrontCamera: true,
    isSpeakerOn: isVideo,
    isMicrophoneDenied: false,
    isCameraDenied: false,
    isPeerMuted: false,
    // Null until the peer has signalled.
    isPeerCameraOn: null,
    localStream: null,
    remoteStream: null,
  };
}

/**
 * Runs one call from ringing to its end, and reports each new state to `onChange`.
 * `call` is `{ callId, conversationId, peerId, kind, isOutgoing }`.
 */
export function createCallSession({ call, signaling, createMedia, audio, onChange }) {
  const { callId, peerId, kind, isOutgoing } = call;
  const cleanupFunctions = [];
  let state = createInitialState(call);
  let iceServers = null;
  let isActive = false;
  let negotiation = { revision: 0, sdp: '', candidates: [] };
  let phaseTimer;

  const media = createMedia({
    onRemoteStream: remoteStream => updateState({ remoteStream }),
    onConnectionChange: handleConnectionChange,
    onError: () => failCall(new AppError('CALL_CONNECTION_LOST')),
    onNegotiation(nextNegotiation) {
      negotiation = nextNegotiation;
      publishSignal();
    },
  });

  function updateState(changes) {
    if (!isCallLive(state)) return;
    state = { ...state, ...changes };
    onChange(state);
  }

  function setPhaseTimeout(onTimeout, timeoutMs) {
    clearTimeout(phaseTimer);
    phaseTimer = setTimeout(onTimeout, timeoutMs);
  }

  function finishLocally(phase, error = null) {
    if (!isCallLive(state)) return;
    clearTimeout(phaseTimer);
    cleanupFunctions.forEach(cleanUp => cleanUp());
    audio.stop();
    updateState({ phase, error, endedAt: Date.now(), localStream: null, remoteStream: null });
    media.close();
  }

  function endCall(phase, error) {
    if (!isCallLive(state)) return;
    finishLocally(phase, error);
    signaling.endCall(callId);
  }

  function failCall(error) {
    endCall(CALL_PHASE.FAILED, error);
  }

  function startConnectionTimeout(phase) {
    updateState({ phase });
    setPhaseTimeout(() => failCall(new AppError('CALL_CONNECTION_LOST')), CONNECTION_TIMEOUT_MS);
  }

  function handleConnectionChange(isConnected) {
    if (isConnected) {
      clearTimeout(phaseTimer);
      updateState({ phase: CALL_PHASE.CONNECTED, connectedAt: state.connectedAt ?? Date.now() });
    } else if (state.phase === CALL_PHASE.CONNECTED) {
      startConnectionTimeout(CALL_PHASE.RECONNECTING);
    }
  }

  function publishSignal() {
    if (!isActive || !isCallLive(state)) return;
    signaling.sendSignal(callId, {
      ...negotiation,
      isMuted: state.isMuted,
      isCameraOn: state.isCameraOn,
    });
  }

  function handlePeerSignal(signal) {
    updateState({ isPeerMuted: signal.isMuted, isPeerCameraOn: signal.isCameraOn });
    media.receiveNegotiation(signal);
  }

  async function refreshLease() {
    const lease = await signaling.refreshCall(callId);
    if (lease?.iceServers) media.setIceServers(lease.iceServers);
  }

  function connectMedia() {
    if (isActive || !isCallLive(state)) return;
    isActive = true;
    startConnectionTimeout(CALL_PHASE.CONNECTING);
    audio.stopRingback();
    media.connect({ iceServers, isOfferer: isOutgoing });
    publishSignal();
    const refreshTimer = setInterval(refreshLease, CALL_REFRESH_INTERVAL_MS);
    cleanupFunctions.push(
      () => clearInterval(refreshTimer),
      signaling.subscribeToSignal(callId, peerId, handlePeerSignal)
    );
  }

  function handleCallDocument(callDocument) {
    if (!callDocument) {
      finishLocally(CALL_PHASE.ENDED);
    } else if (!callDocument.isLive) {
      finishLocally(getFinalPhase(callDocument));
    } else if (callDocument.state === 'active' && isOutgoing) {
      connectMedia();
    } else if (callDocument.state === 'active' && state.phase === CALL_PHASE.RINGING) {
      // The user answered on another device.
      finishLocally(CALL_PHASE.DISMISSED);
    }
  }

  async function mute(isMuted) {
    const isAvailable = await media.setMicrophone(!isMuted);
    updateState(
      isMuted ? { isMuted } : { isMuted: !isAvailable, isMicrophoneDenied: !isAvailable }
    );
    publishSignal();
  }

  async function setCamera(isCameraOn, isFrontCamera = state.isFrontCamera) {
    updateState({ localStream: null });
    const localStream = await media.setCamera({ isCameraOn, isFrontCamera });
    const isCameraDenied = isCameraOn && !localStream;
    updateState({ localStream, isFrontCamera, isCameraOn: Boolean(localStream), isCameraDenied });
    publishSignal();
  }

  /** Asks for the devices before the server, so that a permission prompt uses no ring time. */
  async function openDevices() {
    await mute(false);
    if (kind === 'video') await setCamera(true);
    await audio.requestHeadsetPermission();
    if (isCallLive(state)) audio.start({ kind, isOutgoing });
  }

  function handleRequestError(error) {
    // A request that failed in transit may still have committed.
    if (isRetryableError(error)) failCall(error);
    else finishLocally(CALL_PHASE.FAILED, error);
  }

  return {
    mute,
    setCamera,
    flipCamera: () => setCamera(true, !state.isFrontCamera),

    setSpeaker(isSpeakerOn) {
      audio.setSpeaker({ kind, isSpeakerOn });
      updateState({ isSpeakerOn });
    },

    async startOutgoingCall() {
      onChange(state);
      await openDevices();
      if (!isCallLive(state)) return;
      try {
        ({ iceServers } = await signaling.startCall(call));
      } catch (error) {
        handleRequestError(error);
        return;
      }
      if (!isCallLive(state)) {
        // The user hung up before the call existed, so that request ended nothing.
        signaling.endCall(callId);
        return;
      }
      setPhaseTimeout(() => endCall(CALL_PHASE.MISSED), RING_TIMEOUT_MS);
      cleanupFunctions.push(signaling.subscribeToCall(callId, handleCallDocument));
    },

    startIncomingCall(remainingMs) {
      onChange(state);
      audio.startRingtone();
      // Only locally: the user may have answered on another device while this one was suspended.
      setPhaseTimeout(() => finishLocally(CALL_PHASE.MISSED), remainingMs);
      cleanupFunctions.push(signaling.subscribeToCall(callId, handleCallDocument));
    },

    async accept() {
      if (state.phase !== CALL_PHASE.RINGING) return;
      // Replaces the ring timeout, which would not end the call on the server.
      setPhaseTimeout(() => endCall(CALL_PHASE.MISSED), RING_TIMEOUT_MS);
      updateState({ phase: CALL_PHASE.CONNECTING });
      audio.stopRingtone();
      await openDevices();
      if (!isCallLive(state)) return;
      try {
        ({ iceServers } = await signaling.acceptCall(callId));
        connectMedia();
      } catch (error) {
        handleRequestError(error);
      }
    },

    hangUp: () => endCall(isActive ? CALL_PHASE.ENDED : CALL_PHASE.DISMISSED),
  };
}
