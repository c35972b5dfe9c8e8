import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOperationPages } from '../../hooks/useOperationPages';
import { useTheme } from '../../styles/ThemeProvider';
import { PhotoReviewCard } from './PhotoReviewCard';
import { RemovePhotoSheet } from './RemovePhotoSheet';

export function PhotoQueueScreen() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const queueQuery = useOperationPages('listPhotoQueue');
  const [removalTarget, setRemovalTarget] = useState(null);

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<ScreenHeader title={t('moderation.photos.title')} />}
    >
      <PagedList
        query={queueQuery}
        gap={spacing.md}
        renderItem={({ item }) => <PhotoReviewCard review={item} onRemove={setRemovalTarget} />}
        emptyState={
          <EmptyState
            icon="images-outline"
            tone="secondary"
            title={t('moderation.photos.emptyTitle')}
            message={t('moderation.photos.emptyMessage')}
          />
        }
      />
      <RemovePhotoSheet target={removalTarget} onClose={() => setRemovalTarget(null)} />
    </Screen>
  );
}
