import { canUseSacredConnect } from '@toran/domain/checkIns';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useCheckInMutation, usePresenceCheck } from '../../hooks/places/useCheckIns';
import { CheckInChoiceSheet, listCheckInChoices } from './CheckInChoiceSheet';

const PERMISSION_ERROR_CODES = ['LOCATION_DENIED', 'LOCATION_APPROXIMATE'];

function LocationHint({ location, error }) {
  const { t } = useTranslation();
  if (location.isDenied) {
    const label = location.permission.canAskAgain
      ? 'places.location.useLocation'
      : 'common.openSettings';
    return (
      <Notice
        icon="location-outline"
        message={t('places.checkIn.locationDenied')}
        actionLabel={t(label)}
        onAction={() => location.locateDevice()}
      />
    );
  }
  // The user has corrected the permission in the system settings since the error.
  const isPrecise = location.permission?.status === 'granted' && !location.permission.isApproximate;
  if (isPrecise && PERMISSION_ERROR_CODES.includes(error?.code)) return null;
  if (error?.code === 'LOCATION_APPROXIMATE') {
    return (
      <Notice
        tone="error"
        message={t('errors.LOCATION_APPROXIMATE')}
        actionLabel={t('common.openSettings')}
        onAction={location.openSettings}
      />
    );
  }
  if (error) return <ErrorNotice error={error} />;
  // The explanation precedes the system prompt.
  return location.permission?.status === 'undetermined' ? (
    <Footnote align="center" text={t('places.checkIn.explanation')} />
  ) : null;
}

/** The Check in button. It stays enabled at any distance, and a refusal says why. */
export function CheckInFooter({ place, activeCheckIn, location }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { showToast } = useToast();
  const [confirmedGeoHash, setConfirmedGeoHash] = useState(null);
  const isCheckedIn = Boolean(activeCheckIn);

  const checkIn = useCheckInMutation('createCheckIn', {
    onSuccess() {
      setConfirmedGeoHash(null);
      notificationAsync(NotificationFeedbackType.Success);
      showToast(t('places.checkIn.done'));
    },
  });
  const presenceCheck = usePresenceCheck(place, {
    onSuccess(geoHash) {
      if (activeCheckIn?.isSacredConnectOn && canUseSacredConnect(profile)) {
        // If the check-in has already ended on the server, the default would list the user by name.
        checkIn.mutate({ placeId: place.id, geoHash, isSacredConnectOn: true });
      } else if (isCheckedIn || listCheckInChoices(profile).length === 1) {
        checkIn.mutate({ placeId: place.id, geoHash });
      } else {
        setConfirmedGeoHash(geoHash);
      }
    },
  });
  const isChoosing = confirmedGeoHash !== null;

  function startCheckIn() {
    checkIn.reset();
    presenceCheck.mutate();
  }

  return (
    <>
      <LocationHint
        location={location}
        error={isChoosing ? null : (presenceCheck.error ?? checkIn.error)}
      />
      <Button
        label={t(isCheckedIn ? 'places.checkIn.renew' : 'places.checkIn.action')}
        icon="location"
        variant={isCheckedIn ? 'tonal' : 'primary'}
        disabled={location.isDenied}
        isLoading={presenceCheck.isPending || (checkIn.isPending && !isChoosing)}
        onPress={startCheckIn}
      />
      <CheckInChoiceSheet
        isOpen={isChoosing}
        onClose={() => setConfirmedGeoHash(null)}
        onConfirm={choice =>
          checkIn.mutate({ placeId: place.id, geoHash: confirmedGeoHash, ...choice })
        }
        isLoading={checkIn.isPending}
        error={checkIn.error}
      />
    </>
  );
}
