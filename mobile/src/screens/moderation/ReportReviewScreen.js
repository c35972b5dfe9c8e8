import { PHOTO_REMOVAL_REASONS, SUSPENSION_REASONS } from '@toran/domain/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { useToast } from '../../components/ToastProvider';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { ReasonSheet } from './ReasonSheet';
import { ReportDetails } from './ReportDetails';
import { getStatusTag } from './statusTags';

export function ReportReviewScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  // { resolution, photoId? } of the open sheet
  const [choice, setChoice] = useState(null);
  const reportQuery = useOperationQuery('getReport', { reportId }, { gcTime: 0 });
  const report = reportQuery.data;
  const isOpen = report?.status === 'open';
  useScreenCaptureBlock();

  function finishReport() {
    showToast(t('moderation.report.resolved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const dismissal = useModerationAction('resolveReport', { onSuccess: finishReport });
  const closeSheet = () => setChoice(null);
  const reasonSheetProps = {
    operation: 'resolveReport',
    input: { reportId, ...choice },
    onClose: closeSheet,
    onSuccess: finishReport,
  };

  const footer = isOpen && (
    <ButtonRow>
      <Button
        label={t('moderation.dismiss.action')}
        variant="outline"
        onPress={() => setChoice({ resolution: 'dismiss' })}
      />
      {report.target.status !== 'deleted' && (
        <Button
          label={t('moderation.suspend.action')}
          variant="danger"
          onPress={() => setChoice({ resolution: 'suspend' })}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('moderation.report.title')}
          right={report && <Tag {...getStatusTag(t, report.status)} />}
        />
      }
      footer={footer}
    >
      <QueryBoundary query={reportQuery}>
        {() => (
          <ReportDetails
            report={report}
            onRemovePhoto={
              isOpen ? photo => setChoice({ resolution: 'removePhoto', photoId: photo.id }) : null
            }
          />
        )}
      </QueryBoundary>
      <ConfirmSheet
        isOpen={choice?.resolution === 'dismiss'}
        onClose={closeSheet}
        title={t('moderation.dismiss.title')}
        message={t('moderation.dismiss.message')}
        confirmLabel={t('moderation.dismiss.confirm')}
        isLoading={dismissal.isPending}
        error={dismissal.error}
        onConfirm={() => dismissal.mutate({ reportId, ...choice })}
      />
      <ReasonSheet
        {...reasonSheetProps}
        isOpen={choice?.resolution === 'suspend'}
        reasons={SUSPENSION_REASONS}
        keyPrefix="moderation.suspend"
        noteLabel={t('moderation.staffNote')}
      />
      <ReasonSheet
        {...reasonSheetProps}
        isOpen={choice?.resolution === 'removePhoto'}
        reasons={PHOTO_REMOVAL_REASONS}
        keyPrefix="moderation.removePhoto"
      />
    </Screen>
  );
}
