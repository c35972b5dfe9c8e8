import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import { startCallForegroundService, stopCallForegroundService } from './callForegroundService';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
const ANDROID_12_API_LEVEL = 31;

function VideoView({ stream, isMirrored, isInset, style }) {
  // Android draws video on separate surfaces, which only zOrder stacks.
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      zOrder={isInset ? 1 : 0}
      objectFit="cover"
      style={style}
    />
  );
}

const audio = {
  startRingtone: () => InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS),
  stopRingtone: () => InCallManager.stopRingtone(),
  stopRingback: () => InCallManager.stopRingback(),
  enableBackgroundAudio: startCallForegroundService,

  setSpeaker({ kind, isSpeakerOn }) {
    // `false` forces the earpiece. `null` selects a headset, or else the default route of `kind`.
    const speakerOffValue = kind === 'video' ? false : null;
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? true : speakerOffValue);
  },

  /** A refusal only leaves Bluetooth headsets unused. */
  async requestHeadsetPermission() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    }
  },

  start: ({ kind, isOutgoing }) =>
    InCallManager.start({
      media: kind === 'video' ? 'video' : 'audio',
      ringback: isOutgoing ? '_DTMF_' : '',
    }),

  stop() {
    InCallManager.stopRingtone();
    InCallManager.stop();
    stopCallForegroundService();
  },
};

/** The phone's side of `createWebRtcCallService`. */
export const nativeCallAdapters = {
  webRtc: { mediaDevices, MediaStream, RTCPeerConnection },
  audio,
  VideoView,
};
