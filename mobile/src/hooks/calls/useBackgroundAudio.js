import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { CALL_PHASE } from '../../services/calls/callPhases';
import { useIsForeground } from '../useIsForeground';

/** Lets `call`, once connected, continue behind the lock screen or another app until it ends. */
export function useBackgroundAudio(call) {
  const { t } = useTranslation();
  const { callService } = useServices();
  const isForeground = useIsForeground();
  const canEnable =
    isForeground && call?.phase === CALL_PHASE.CONNECTED && !call.isMicrophoneDenied;

  useEffect(() => {
    if (!canEnable) return;
    callService.enableBackgroundAudio({
      title: t('calls.title'),
      message: t('calls.status.connected'),
    });
  }, [canEnable, callService, t]);
}
