import { onlineManager } from '@tanstack/react-query';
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
  enableBackgroundAudio: doNothing,
  requestHeadsetPermission: doNothing,
};

function CameraPreview({ stream, style }) {
  return <CameraView facing={stream.facing} style={style} />;
}

function createFakeMedia(events, deniedDevices) {
  let stopWatchingNetwork = doNothing;

  return {
    setMicrophone: async () => !deniedDevices.includes('microphone'),
    async setCamera({ isCameraOn, isFrontCamera }) {
      const isAvailable = isCameraOn && !deniedDevices.includes('camera');
      return isAvailable ? { facing: isFrontCamera ? 'front' : 'back' } : null;
    },
    connect() {
      events.onConnectionChange(true);
      stopWatchingNetwork = onlineManager.subscribe(events.onConnectionChange);
    },
    receiveNegotiation: doNothing,
    setIceServers: doNothing,
    close: () => stopWatchingNetwork(),
  };
}

/**
 * Returns a CallService that rings, answers and ends through the real server, but carries no media.
 * It is connected whenever the device is online. `deniedDevices` may hold 'camera' and 'microphone'.
 */
export function createFakeCallService({ db, functions, deniedDevices = [] }) {
  return createCallService({
    db,
    functions,
    createMedia: events => createFakeMedia(events, deniedDevices),
    audio: silentCallAudio,
    VideoView: CameraPreview,
  });
}
