import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useCheckInMutation } from '../../hooks/places/useCheckIns';
import { useVerificationGate } from '../../hooks/useVerificationGate';

function getCaptionKey(profile, checkIn) {
  if (checkIn?.isSacredConnectOn) return 'on';
  if (profile.verification !== 'verified') return 'unverified';
  return checkIn ? 'off' : 'notCheckedIn';
}

function getWarningKey(profile, isTurningOn) {
  if (isTurningOn) return profile.showInPlaces ? 'turnOnListed' : 'turnOn';
  return profile.showInPlaces ? 'turnOffListed' : 'turnOff';
}

/** The Sacred Connect opt-in for one place. `checkIn` is undefined without an active check-in. */
export function SacredConnectSwitch({ placeId, checkIn }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { showToast } = useToast();
  const requireVerification = useVerificationGate();
  const [requestedValue, setRequestedValue] = useState(null);
  const mutation = useCheckInMutation('setPlaceSacredConnect', {
    onSuccess: () => setRequestedValue(null),
  });
  const action = requestedValue ? 'turnOn' : 'turnOff';

  function requestChange(isTurningOn) {
    if (isTurningOn && !requireVerification()) return;
    if (!checkIn) {
      showToast(t('places.sacred.caption.notCheckedIn'));
      return;
    }
    mutation.reset();
    setRequestedValue(isTurningOn);
  }

  return (
    <>
      <SwitchRow
        icon="sparkles-outline"
        iconTone="primary"
        isStrong
        title={t('places.sacred.title')}
        caption={t(`places.sacred.caption.${getCaptionKey(profile, checkIn)}`)}
        value={checkIn?.isSacredConnectOn ?? false}
        onValueChange={requestChange}
      />
      <ConfirmSheet
        isOpen={requestedValue !== null}
        onClose={() => setRequestedValue(null)}
        title={t(`places.sacred.${action}Title`)}
        message={t(`places.sacred.warning.${getWarningKey(profile, requestedValue)}`)}
        confirmLabel={t(`places.sacred.${action}`)}
        onConfirm={() => mutation.mutate({ placeId, isSacredConnectOn: requestedValue })}
        isLoading={mutation.isPending}
        error={mutation.error}
      />
    </>
  );
}
