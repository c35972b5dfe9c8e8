import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useOwnPhotos } from '../../hooks/profile/useOwnPhotos';
import { usePhotoUploads } from '../../hooks/profile/usePhotoUploads';
import { PhotoEditor } from './photos/PhotoEditor';
import { PhotoGridSkeleton } from './photos/PhotoGridSkeleton';

export function ManagePhotosScreen() {
  const { t } = useTranslation();
  const { profile } = useSession();
  const ownPhotos = useOwnPhotos();
  const uploader = usePhotoUploads();
  const isLocked = profile.verification === 'pending';

  return (
    <Screen header={<ScreenHeader title={t('photos.title')} />}>
      {isLocked ? (
        <Notice
          tone="accent"
          icon="lock-closed"
          title={t('editProfile.lockedTitle')}
          message={t('photos.lockedMessage')}
        />
      ) : (
        <Text variant="secondary">{t('photos.guidance')}</Text>
      )}
      <QueryBoundary query={ownPhotos.query} skeleton={<PhotoGridSkeleton />}>
        {() => <PhotoEditor ownPhotos={ownPhotos} uploader={uploader} isLocked={isLocked} />}
      </QueryBoundary>
      {profile.verification === 'verified' && (
        <Notice
          tone="secondary"
          icon="shield-checkmark"
          title={t('photos.reviewTitle')}
          message={t('photos.reviewMessage')}
        />
      )}
    </Screen>
  );
}
