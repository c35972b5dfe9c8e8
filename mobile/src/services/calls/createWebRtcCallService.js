import { createCallService } from './createCallService';
import { createWebRtcMedia } from './createWebRtcMedia';

/** Returns the CallService that carries audio and video over the given `webRtc` implementation. */
export function createWebRtcCallService({ webRtc, ...dependencies }) {
  return createCallService({
    ...dependencies,
    createMedia: events => createWebRtcMedia(webRtc, events),
  });
}
