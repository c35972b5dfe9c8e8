import { createWebRtcCallService } from '../../mobile/src/services/calls/createWebRtcCallService';
import { silentCallAudio } from './createFakeCallService.js';

function BrowserVideoView({ stream, isMirrored }) {
  function attachStream(element) {
    if (element && element.srcObject !== stream) element.srcObject = stream;
  }
  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    transform: isMirrored ? 'scaleX(-1)' : 'none',
  };
  return <video ref={attachStream} style={style} autoPlay muted playsInline />;
}

/** Returns the production CallService on the browser's WebRTC, for `npm run test:calls`. */
export function createBrowserCallService({ db, functions }) {
  const { MediaStream, RTCPeerConnection } = globalThis;
  return createWebRtcCallService({
    db,
    functions,
    webRtc: { mediaDevices: navigator.mediaDevices, MediaStream, RTCPeerConnection },
    audio: silentCallAudio,
    VideoView: BrowserVideoView,
  });
}
