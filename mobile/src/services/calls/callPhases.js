export const CALL_PHASE = {
  RINGING: 'ringing',
  CONNECTING: 'connecting',
  CONNECTED: 'connected',
  RECONNECTING: 'reconnecting',
  ENDED: 'ended',
  MISSED: 'missed',
  DECLINED: 'declined',
  BUSY: 'busy',
  FAILED: 'failed',
  /** Over, with no outcome to show: the user cancelled or declined, or answered on another device. */
  DISMISSED: 'dismissed',
};

const LIVE_PHASES = [
  CALL_PHASE.RINGING,
  CALL_PHASE.CONNECTING,
  CALL_PHASE.CONNECTED,
  CALL_PHASE.RECONNECTING,
];

export function isCallLive(call) {
  return LIVE_PHASES.includes(call?.phase);
}

/** Returns the phase that presents a finished call document. */
export function getFinalPhase({ state, isBusy }) {
  if (isBusy) return CALL_PHASE.BUSY;
  return { missed: CALL_PHASE.MISSED, declined: CALL_PHASE.DECLINED, ended: CALL_PHASE.ENDED }[
    state
  ];
}
