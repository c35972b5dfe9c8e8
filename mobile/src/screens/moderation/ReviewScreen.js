import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useReviewSession } from '../../hooks/moderation/useReviewSession';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { isRetryableError } from '../../services/errors';
import { useTheme } from '../../styles/ThemeProvider';
import { ReviewForm } from './ReviewForm';

function ReviewSkeleton() {
  const { radii, spacing } = useTheme();
  return (
    <SkeletonGroup style={{ gap: spacing.xl }}>
      <Skeleton height={220} radius={radii.input} />
      <Skeleton height={150} radius={radii.input} />
      <Skeleton height={212} radius={radii.card} />
    </SkeletonGroup>
  );
}

function ReviewPlaceholder({ claimQuery, claimRequest, onLeave }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error } = claimQuery;

  if (data?.review) {
    return (
      <EmptyState
        icon="timer-outline"
        tone="accent"
        hasGarland={false}
        title={t('moderation.review.expiredTitle')}
        message={t('moderation.review.expiredMessage')}
        actionLabel={t('moderation.review.reopen')}
        onAction={() => claimRequest(data.review.requestId)}
      />
    );
  }
  if (error && !isRetryableError(error)) {
    return (
      <EmptyState
        icon="people-outline"
        tone="accent"
        hasGarland={false}
        title={t('moderation.review.unavailableTitle')}
        message={getErrorMessage(error)}
        actionLabel={t('moderation.identity.reviewNext')}
        onAction={() => claimRequest()}
      />
    );
  }
  return (
    <QueryBoundary query={claimQuery} skeleton={<ReviewSkeleton />}>
      {() => (
        <EmptyState
          icon="checkmark-done"
          tone="secondary"
          title={t('moderation.review.doneTitle')}
          message={t('moderation.review.doneMessage')}
          actionLabel={t('moderation.review.backToQueue')}
          onAction={onLeave}
        />
      )}
    </QueryBoundary>
  );
}

export function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { claimQuery, claimRequest, isLeaseExpired } = useReviewSession(route.params.requestId);
  const review = claimQuery.data?.review;
  useScreenCaptureBlock();

  if (review && !isLeaseExpired) {
    return <ReviewForm key={review.requestId} review={review} onFinish={() => claimRequest()} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('moderation.review.title')} />}>
      <ReviewPlaceholder
        claimQuery={claimQuery}
        claimRequest={claimRequest}
        onLeave={() => navigation.goBack()}
      />
    </Screen>
  );
}
