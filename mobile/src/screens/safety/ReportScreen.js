import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LENGTH } from '@toran/domain/limits';
import { REPORT_MESSAGE_COUNT, REPORT_REASONS, reportInputSchema } from '@toran/domain/reports';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldError } from '../../components/FieldError';
import { Footnote } from '../../components/Footnote';
import { FormCheckboxRow } from '../../components/FormCheckboxRow';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useReport } from '../../hooks/safety/useReport';
import { useFormField } from '../../hooks/useFormField';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

function ReasonList({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ control, name: 'reason' });

  return (
    <ListGroup title={t('safety.report.reasonTitle')}>
      {REPORT_REASONS.map(reason => (
        <RadioRow
          key={reason}
          title={t(`reportReason.${reason}`)}
          isSelected={value === reason}
          onPress={() => onChange(reason)}
        />
      ))}
    </ListGroup>
  );
}

function ReportForm({ report, target: { firstName, conversationId, sacredCardId } }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { reason: null, note: '', shouldBlock: false },
  });
  const { discardSheetProps } = useUnsavedChangesGuard(Boolean(formState.dirtyFields.note));
  const title = firstName
    ? t('safety.report.title', { name: firstName })
    : t('safety.report.anonymousTitle');

  const footer = (
    <>
      <FieldError message={formState.errors.reason && t('safety.report.reasonRequired')} />
      <ErrorNotice error={report.error} />
      <Button
        label={t('safety.report.submit')}
        isLoading={report.isPending}
        onPress={handleSubmit(report.sendReport)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <Notice
        tone="secondary"
        icon="lock-closed-outline"
        title={t('safety.report.confidential')}
        message={
          conversationId
            ? t('safety.report.chatEvidence', { messageCount: REPORT_MESSAGE_COUNT })
            : t('safety.report.profileEvidence')
        }
      />
      <ReasonList control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('safety.report.noteLabel')}
        maxLength={MAX_LENGTH.reportNote}
        isOptional
        multiline
      />
      <FormCheckboxRow
        control={control}
        name="shouldBlock"
        label={t('safety.report.blockLabel')}
        caption={sacredCardId ? t('safety.report.blockCardCaption') : t('safety.block.caption')}
      />
      <Footnote icon="warning-outline" text={t('safety.report.emergency')} />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}

export function ReportScreen({ navigation, route: { params: target } }) {
  const { t } = useTranslation();
  const report = useReport(target);
  if (!report.isSuccess) return <ReportForm report={report} target={target} />;

  const isBlocked = report.variables.shouldBlock;
  // The screens underneath show the member who is now blocked.
  const closeScreen = () =>
    isBlocked && target.userId ? navigation.popTo('Tabs') : navigation.goBack();

  return (
    <Screen
      header={<ScreenHeader backIcon="close" onBack={closeScreen} />}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <EmptyState
        icon="shield-checkmark"
        tone="secondary"
        hasGarland={false}
        title={t('safety.report.sentTitle')}
        message={isBlocked ? t('safety.report.sentAndBlocked') : t('safety.report.sentMessage')}
      />
    </Screen>
  );
}
