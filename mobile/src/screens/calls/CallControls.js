import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { CALL_PHASE, isCallLive } from '../../services/calls/callPhases';
import { isRetryableError } from '../../services/errors';
import { createStyles } from '../../styles/createStyles';
import { CallControl } from './CallControl';
import { getCallIcon } from './callTitles';

const UNANSWERED_PHASES = [CALL_PHASE.MISSED, CALL_PHASE.BUSY];
const DOUBLE_TAP_INTERVAL_MS = 500;

function IncomingControls({ call }) {
  const { t } = useTranslation();
  const { callService } = useServices();

  return (
    <>
      <CallControl
        icon="call"
        label={t('calls.controls.decline')}
        variant="hangUp"
        onPress={callService.hangUp}
      />
      <CallControl
        icon={getCallIcon(call.kind)}
        label={t('calls.controls.accept')}
        variant="accept"
        onPress={callService.accept}
      />
    </>
  );
}

function LiveControls({ call: { phase, isMuted, isCameraOn, isSpeakerOn } }) {
  const { t } = useTranslation();
  const { callService } = useServices();
  const [mountedAt] = useState(Date.now);

  // Hang up appears where Accept was, so it would receive the second tap of a double tap.
  function hangUp() {
    const isSecondTap =
      phase === CALL_PHASE.CONNECTING && Date.now() - mountedAt < DOUBLE_TAP_INTERVAL_MS;
    if (!isSecondTap) callService.hangUp();
  }

  return (
    <>
      <CallControl
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t('calls.controls.mute')}
        variant={isMuted ? 'selected' : 'neutral'}
        isChecked={isMuted}
        onPress={() => callService.mute(!isMuted)}
      />
      <CallControl
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t('calls.controls.camera')}
        isChecked={isCameraOn}
        onPress={() => callService.setCamera(!isCameraOn)}
      />
      <CallControl
        icon={isSpeakerOn ? 'volume-high' : 'volume-off'}
        label={t('calls.controls.speaker')}
        isChecked={isSpeakerOn}
        onPress={() => callService.setSpeaker(!isSpeakerOn)}
      />
      <CallControl
        icon="call"
        label={t('calls.controls.hangUp')}
        variant="hangUp"
        onPress={hangUp}
      />
    </>
  );
}

function canCallAgain({ phase, error }) {
  if (error) return isRetryableError(error) || error.code === 'CALL_CONNECTION_LOST';
  return UNANSWERED_PHASES.includes(phase);
}

function FinishedControls({ call }) {
  const { t } = useTranslation();
  const { callService } = useServices();
  const startCall = useStartCall(call.conversationId);

  // Closing first uncovers the toast or prompt that explains a refused call.
  function callAgain() {
    callService.dismiss();
    startCall(call.kind);
  }

  return (
    <>
      <CallControl icon="close" label={t('common.close')} onPress={callService.dismiss} />
      {canCallAgain(call) && (
        <CallControl
          icon={getCallIcon(call.kind)}
          label={call.isOutgoing ? t('calls.controls.callAgain') : t('calls.controls.callBack')}
          variant="accept"
          onPress={callAgain}
        />
      )}
    </>
  );
}

function selectControls(call) {
  if (!isCallLive(call)) return <FinishedControls call={call} />;
  const isIncoming = call.phase === CALL_PHASE.RINGING && !call.isOutgoing;
  return isIncoming ? <IncomingControls call={call} /> : <LiveControls call={call} />;
}

export function CallControls({ call }) {
  const styles = useStyles();
  return <View style={styles.controls}>{selectControls(call)}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.md },
}));
