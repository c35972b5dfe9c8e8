import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useSession } from '../../contexts/SessionContext';
import { useOwnCheckIns } from '../../hooks/places/useCheckIns';
import { useDeviceLocation } from '../../hooks/places/useDeviceLocation';
import { useMapsApp } from '../../hooks/places/useMapsApp';
import { usePlace } from '../../hooks/places/usePlaceData';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { CheckInFooter } from './CheckInFooter';
import { getCheckInVisibility } from './getCheckInVisibility';
import { PlaceHero } from './PlaceHero';
import { PlaceVisitors } from './PlaceVisitors';
import { RemoveCheckInSheet } from './RemoveCheckInSheet';
import { SacredConnectSwitch } from './SacredConnectSwitch';

function PlaceSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={104} height={122} />
      <Skeleton width="70%" height={30} />
      <Skeleton height={140} />
    </SkeletonGroup>
  );
}

function PlaceDetails({ place, position, checkIn }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { formatDate } = useDateFormat();
  const openInMaps = useMapsApp();
  const [isRemoving, setIsRemoving] = useState(false);
  // A member who has since chosen community only must still be able to turn it off.
  const hasSacredConnect = profile.intent !== 'community' || checkIn?.isSacredConnectOn;

  return (
    <>
      <PlaceHero place={place} position={position} />
      <ListGroup>
        {checkIn && (
          <ListRow
            icon="checkmark-circle"
            iconTone="secondary"
            isStrong
            title={t('places.checkedInUntil', { date: formatDate(checkIn.expiresAt) })}
            caption={t(`places.visibility.${getCheckInVisibility(checkIn)}`)}
          />
        )}
        <ListRow
          icon="map-outline"
          iconTone="accent"
          isStrong
          title={t('places.directions')}
          caption={place.address}
          onPress={() => openInMaps(place)}
        />
        {hasSacredConnect && <SacredConnectSwitch placeId={place.id} checkIn={checkIn} />}
      </ListGroup>
      <PlaceVisitors placeId={place.id} visitorCount={place.visitorCount} />
      {checkIn && (
        <ListGroup>
          <ListRow
            icon="trash-outline"
            iconTone="error"
            isDestructive
            hasChevron={false}
            title={t('places.remove.action')}
            onPress={() => setIsRemoving(true)}
          />
        </ListGroup>
      )}
      <RemoveCheckInSheet
        placeId={isRemoving ? place.id : null}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}

export function PlaceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const placeQuery = usePlace(placeId);
  const location = useDeviceLocation();
  const checkIn = useOwnCheckIns().data?.find(ownCheckIn => ownCheckIn.placeId === placeId);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        placeQuery.data && (
          <CheckInFooter place={placeQuery.data} activeCheckIn={checkIn} location={location} />
        )
      }
    >
      <QueryBoundary query={placeQuery} skeleton={<PlaceSkeleton />}>
        {place =>
          place ? (
            <PlaceDetails place={place} position={location.position} checkIn={checkIn} />
          ) : (
            <EmptyState
              icon="map-outline"
              title={t('errors.PLACE_NOT_FOUND')}
              actionLabel={t('common.back')}
              onAction={navigation.goBack}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { alignItems: 'center', gap: spacing.lg },
}));
