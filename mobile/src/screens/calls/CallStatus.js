import { formatCallDuration } from '@toran/domain/calls';
import { SECOND_MS } from '@toran/domain/time';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useElapsedSeconds } from '../../hooks/calls/useElapsedSeconds';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { CALL_PHASE } from '../../services/calls/callPhases';

function CallTimer({ connectedAt, align }) {
  const elapsedSeconds = useElapsedSeconds(connectedAt);
  return (
    <Text role="timer" align={align} style={{ fontVariant: ['tabular-nums'] }}>
      {formatCallDuration(elapsedSeconds)}
    </Text>
  );
}

function getStatusText(t, { phase, kind, isOutgoing, connectedAt, endedAt }) {
  if (phase === CALL_PHASE.RINGING) {
    return isOutgoing ? t('calls.status.calling') : t(`calls.status.incoming.${kind}`);
  }
  if (phase === CALL_PHASE.MISSED && isOutgoing) return t('calls.status.noAnswer');
  if (phase === CALL_PHASE.ENDED && connectedAt) {
    const duration = formatCallDuration(Math.floor((endedAt - connectedAt) / SECOND_MS));
    return t('calls.status.endedAfter', { duration });
  }
  return t(`calls.status.${phase}`);
}

/** Shows the timer of a connected call, and otherwise the call's phase or error. */
export function CallStatus({ call, align }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const statusText = call.error ? getErrorMessage(call.error) : getStatusText(t, call);
  useAnnouncement(statusText);

  if (call.phase === CALL_PHASE.CONNECTED)
    return <CallTimer connectedAt={call.connectedAt} align={align} />;
  return (
    <Text role="status" align={align}>
      {statusText}
    </Text>
  );
}
