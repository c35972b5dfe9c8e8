import { CHECKLIST_ITEMS, REJECTION_REASONS } from '@toran/domain/verification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { useToast } from '../../components/ToastProvider';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useReviewImages } from '../../hooks/moderation/useReviewSession';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AccountHistory } from './AccountHistory';
import { getAccountNameAndAge } from './accountName';
import { ReasonSheet } from './ReasonSheet';
import { ReviewChecklist } from './ReviewChecklist';
import { ReviewImages } from './ReviewImages';

export function ReviewForm({ review, onFinish }) {
  const { requestId, member, attemptNumber, reports } = review;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [checkedItems, setCheckedItems] = useState([]);
  const [openSheet, setOpenSheet] = useState(null);
  const hasRoomForTag = !useIsCompactLayout();
  const imagesQuery = useReviewImages(requestId);

  function finishReview(messageKey) {
    showToast(t(messageKey, { name: member.firstName }));
    onFinish();
  }

  const approval = useModerationAction('approveVerification', {
    onSuccess: () => finishReview('moderation.review.approved'),
  });
  const recusal = useModerationAction('releaseVerification', {
    onSuccess: () => finishReview('moderation.recuse.done'),
  });
  const canApprove = Boolean(imagesQuery.data) && checkedItems.length === CHECKLIST_ITEMS.length;
  const openReportCount = reports.filter(report => report.status === 'open').length;

  const attemptTag = attemptNumber > 1 && hasRoomForTag && (
    <Tag tone="accent" label={t('moderation.attempt', { attemptNumber })} />
  );
  const footer = (
    <>
      <ErrorNotice error={approval.error} />
      <ButtonRow>
        <Button
          label={t('moderation.review.reject')}
          variant="outline"
          disabled={approval.isPending}
          onPress={() => setOpenSheet('reject')}
        />
        <Button
          label={t('moderation.review.verify')}
          variant="secondary"
          icon="shield-checkmark"
          disabled={!canApprove}
          isLoading={approval.isPending}
          onPress={() => approval.mutate({ requestId, checkedItems })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={getAccountNameAndAge(t, member)} right={attemptTag} />}
      footer={footer}
    >
      {openReportCount > 0 && (
        <Notice
          tone="primary"
          icon="flag"
          message={t('moderation.review.openReports', { count: openReportCount })}
        />
      )}
      <ReviewImages review={review} imagesQuery={imagesQuery} />
      <ReviewChecklist review={review} checkedItems={checkedItems} onChange={setCheckedItems} />
      <AccountHistory attempts={review.earlierAttempts} reports={reports} />
      <Button
        label={t('moderation.recuse.action')}
        variant="text"
        onPress={() => setOpenSheet('recuse')}
      />
      <ReasonSheet
        isOpen={openSheet === 'reject'}
        onClose={() => setOpenSheet(null)}
        onSuccess={() => finishReview('moderation.review.rejected')}
        operation="rejectVerification"
        input={{ requestId }}
        reasons={REJECTION_REASONS}
        keyPrefix="moderation.reject"
        noteLabel={t('moderation.memberNote')}
        warningByReason={{ under_18: t('moderation.reject.underAge') }}
      />
      <ConfirmSheet
        isOpen={openSheet === 'recuse'}
        onClose={() => setOpenSheet(null)}
        title={t('moderation.recuse.title')}
        message={t('moderation.recuse.message')}
        confirmLabel={t('moderation.recuse.confirm')}
        isLoading={recusal.isPending}
        error={recusal.error}
        onConfirm={() => recusal.mutate({ requestId, isRecusal: true })}
      />
    </Screen>
  );
}
