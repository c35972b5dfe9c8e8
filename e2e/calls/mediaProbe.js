// Runs in the browser before the app. Selects the WebRTC service and records what it opens.
function recordMedia() {
  const probe = { connections: [], tracks: [] };
  Object.assign(globalThis, { TORAN_USE_WEBRTC: true, mediaProbe: probe });

  globalThis.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      probe.connections.push(this);
    }
  };

  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async constraints => {
    const stream = await getUserMedia(constraints);
    probe.tracks.push(...stream.getTracks());
    return stream;
  };
}

export function installMediaProbe(page) {
  return page.addInitScript(recordMedia);
}

function listStats(page) {
  return page.evaluate(async () => [
    ...(await globalThis.mediaProbe.connections.at(-1).getStats()).values(),
  ]);
}

/** Returns the payload bytes of `kind` ('audio' or 'video') that the page has received. */
export async function getReceivedByteCount(page, kind) {
  const stats = await listStats(page);
  return (
    stats.find(entry => entry.type === 'inbound-rtp' && entry.kind === kind)?.bytesReceived ?? 0
  );
}

/** Returns the distinct types of the ICE candidates that the page received from its peer. */
export async function listPeerCandidateTypes(page) {
  const peerCandidates = (await listStats(page)).filter(entry => entry.type === 'remote-candidate');
  return [...new Set(peerCandidates.map(candidate => candidate.candidateType))];
}

/** Returns `kind:state` for each device track opened so far; the state is live, disabled or ended. */
export function listTrackStates(page) {
  return page.evaluate(() =>
    globalThis.mediaProbe.tracks.map(({ kind, readyState, enabled }) => {
      const isDisabled = readyState === 'live' && !enabled;
      return `${kind}:${isDisabled ? 'disabled' : readyState}`;
    })
  );
}

export function getConnectionState(page) {
  return page.evaluate(() => globalThis.mediaProbe.connections.at(-1).connectionState);
}
