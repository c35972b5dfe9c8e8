import { SECOND_MS } from '@toran/domain/time';

const ICE_RESTART_INTERVAL_MS = 8 * SECOND_MS;
// The limit in firestore.rules.
const MAX_CANDIDATE_COUNT = 50;
const TRACK_KINDS = ['audio', 'video'];

// Relaying all media keeps each participant's IP address from the other.
function createConfiguration(iceServers) {
  return { iceServers, iceTransportPolicy: 'relay', bundlePolicy: 'max-bundle' };
}

/**
 * Negotiates one peer connection. Only the caller makes offers, so offers never collide; each ICE
 * restart increments `revision`. Both kinds of track are negotiated at the start, which lets a
 * camera or microphone be added later without another offer. Methods must not run concurrently.
 */
export function createPeerLink({ webRtc, iceServers, isOfferer, getTrack, enqueueTask, events }) {
  const connection = new webRtc.RTCPeerConnection(createConfiguration(iceServers));
  let localNegotiation = { revision: 0, sdp: '', candidates: [] };
  let remoteRevision = 0;
  let addedCandidateCount = 0;
  let restartTimer = null;

  function setLocalNegotiation(negotiation) {
    localNegotiation = negotiation;
    events.onNegotiation(negotiation);
  }

  async function attachTracks() {
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(getTrack(transceiver.receiver.track.kind));
    }
  }

  // The description is published first, because applying it starts the gathering of its candidates.
  async function applyLocalDescription(description, revision) {
    setLocalNegotiation({ revision, sdp: description.sdp, candidates: [] });
    await connection.setLocalDescription(description);
  }

  async function sendOffer() {
    const offer = await connection.createOffer({ iceRestart: localNegotiation.revision > 0 });
    await applyLocalDescription(offer, localNegotiation.revision + 1);
  }

  async function applyRemoteDescription({ revision, sdp }) {
    await connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
    remoteRevision = revision;
    addedCandidateCount = 0;
    if (!isOfferer) {
      await attachTracks();
      await applyLocalDescription(await connection.createAnswer(), revision);
    }
  }

  function stopRestarting() {
    clearInterval(restartTimer);
    restartTimer = null;
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate || localNegotiation.candidates.length >= MAX_CANDIDATE_COUNT) return;
    const candidates = [...localNegotiation.candidates, JSON.stringify(candidate)];
    setLocalNegotiation({ ...localNegotiation, candidates });
  });

  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'video') events.onRemoteStream(new webRtc.MediaStream([track]));
  });

  connection.addEventListener('connectionstatechange', () => {
    const { connectionState } = connection;
    const isInterrupted = ['disconnected', 'failed'].includes(connectionState);
    if (connectionState === 'connected') stopRestarting();
    if (isInterrupted && isOfferer && !restartTimer) {
      enqueueTask(sendOffer);
      restartTimer = setInterval(() => enqueueTask(sendOffer), ICE_RESTART_INTERVAL_MS);
    }
    events.onConnectionChange(connectionState === 'connected');
  });

  return {
    attachTracks,

    async open() {
      if (!isOfferer) return;
      TRACK_KINDS.forEach(kind => connection.addTransceiver(kind, { direction: 'sendrecv' }));
      await attachTracks();
      await sendOffer();
    },

    async receiveNegotiation(negotiation) {
      const isStaleAnswer = isOfferer && negotiation.revision !== localNegotiation.revision;
      if (isStaleAnswer) return;
      if (negotiation.revision > remoteRevision) await applyRemoteDescription(negotiation);

      for (const candidate of negotiation.candidates.slice(addedCandidateCount)) {
        addedCandidateCount += 1;
        // A candidate gathered for the previous revision is rejected; the others still connect.
        await connection.addIceCandidate(JSON.parse(candidate)).catch(() => null);
      }
    },

    setIceServers: nextIceServers =>
      connection.setConfiguration(createConfiguration(nextIceServers)),

    close() {
      stopRestarting();
      connection.close();
    },
  };
}
