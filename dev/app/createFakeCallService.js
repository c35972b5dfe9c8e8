import { CameraView } from 'expo-camera';

import { createCallService } from '../../mobile/src/services/calls/createCallService';

function doNothing() {}

export const silentCallAudio = {
  start: doNothing,
  stop: doNothing,
  startRingtone: doNothing,
  stopRingtone: doNothing,
  stopRingback: doNothing,
  setSpeaker: doNothing,
};

function CameraPreview({ stream, style }) {
  return <CameraView facing={stream.facing} style={style} />;
}

/**
 * Returns a CallService that rings, answers and ends through the real server, but carries no media.
 * `deniedDevices` may hold 'camera' and 'microphone'. `setConnected` simulates a lost connection.
 */
export function createFakeCallService({ db, functions, deniedDevices = [] }) {
  let mediaEvents;

  function createMedia(events) {
    mediaEvents = events;
    return {
      setMicrophone: async () => !deniedDevices.includes('microphone'),
      async setCamera({ isCameraOn, isFrontCamera }) {
        const isAvailable = isCameraOn && !deniedDevices.includes('camera');
        return isAvailable ? { facing: isFrontCamera ? 'front' : 'back' } : null;
      },
      connect: () => events.onConnectionChange(true),
      receiveNegotiation: doNothing,
      setIceServers: doNothing,
      close: doNothing,
    };
  }

  return {
    ...createCallService({
      db,
      functions,
      createMedia,
      audio: silentCallAudio,
      VideoView: CameraPreview,
    }),
    setConnected: isConnected => mediaEvents.onConnectionChange(isConnected),
  };
}
