import { createPeerLink } from './createPeerLink';

const VIDEO_CONSTRAINTS = { width: 960, height: 540, frameRate: 30 };

function releaseStream(stream) {
  stream?.getTracks().forEach(track => track.stop());
  // In react-native-webrtc, stop() only disables a track; release() frees the device.
  stream?.release?.();
}

/**
 * Returns the devices and peer connection of one call. `webRtc` has `mediaDevices`, `MediaStream`
 * and `RTCPeerConnection`. `events` has `onNegotiation`, `onRemoteStream`, `onConnectionChange`
 * and `onError`.
 */
export function createWebRtcMedia(webRtc, events) {
  const streamsByKind = { audio: null, video: null };
  let peerLink = null;
  let isClosed = false;
  let lastTask = Promise.resolve();

  // Device changes and negotiation steps are asynchronous and must not interleave.
  function enqueueTask(task) {
    lastTask = lastTask.then(() => (isClosed ? null : task())).catch(events.onError);
    return lastTask;
  }

  function getTrack(kind) {
    return streamsByKind[kind]?.getTracks()[0] ?? null;
  }

  /** Each kind is requested alone, so that a denied camera does not also cost the microphone. */
  async function openDevice(kind, constraints) {
    const stream = await webRtc.mediaDevices
      .getUserMedia({ [kind]: constraints })
      .catch(() => null);
    if (isClosed) {
      releaseStream(stream);
      return;
    }
    streamsByKind[kind] = stream;
    await peerLink?.attachTracks();
  }

  async function closeCamera() {
    const stream = streamsByKind.video;
    streamsByKind.video = null;
    try {
      await peerLink?.attachTracks();
    } finally {
      releaseStream(stream);
    }
  }

  return {
    /** Resolves to whether a microphone track exists. */
    setMicrophone: isEnabled =>
      enqueueTask(async () => {
        if (isEnabled && !streamsByKind.audio) await openDevice('audio', true);
        const track = getTrack('audio');
        if (track) track.enabled = isEnabled;
        return Boolean(track);
      }),

    /** Resolves to the camera's stream, or to null if the camera is off or denied. */
    setCamera: ({ isCameraOn, isFrontCamera }) =>
      enqueueTask(async () => {
        // Most phones cannot open both cameras at once.
        await closeCamera();
        const facingMode = isFrontCamera ? 'user' : 'environment';
        if (isCameraOn) await openDevice('video', { ...VIDEO_CONSTRAINTS, facingMode });
        return streamsByKind.video;
      }),

    connect: ({ iceServers, isOfferer }) =>
      enqueueTask(() => {
        peerLink = createPeerLink({ webRtc, iceServers, isOfferer, getTrack, enqueueTask, events });
        return peerLink.open();
      }),

    receiveNegotiation: negotiation => enqueueTask(() => peerLink.receiveNegotiation(negotiation)),

    setIceServers: iceServers => enqueueTask(() => peerLink.setIceServers(iceServers)),

    close() {
      isClosed = true;
      peerLink?.close();
      Object.values(streamsByKind).forEach(releaseStream);
    },
  };
}
