import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_MODERATOR_NOTE_LENGTH, moderatorNoteSchema } from '@toran/domain/moderation';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormChipGroup } from '../../components/FormChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useReasonLabel } from '../../hooks/moderation/useReasonLabel';

const formSchema = z.object({ reason: z.string('required'), note: moderatorNoteSchema });

/**
 * Asks for a reason, and a note if there is a `noteLabel`, then runs `operation` with them and
 * `input`. Its texts are `<keyPrefix>.title`, `.message` and `.confirm`.
 * The draft survives closing the sheet and a failure.
 */
export function ReasonSheet({
  isOpen,
  onClose,
  onSuccess,
  operation,
  input,
  reasons,
  keyPrefix,
  noteLabel,
  warningByReason = {},
  isDestructive = true,
}) {
  const { t } = useTranslation();
  const getReasonLabel = useReasonLabel();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: null, note: '' },
  });
  const warning = warningByReason[useWatch({ control, name: 'reason' })];
  const action = useModerationAction(operation, {
    onSuccess() {
      reset();
      onClose();
      onSuccess();
    },
  });
  const submitForm = handleSubmit(({ reason, note }) =>
    action.mutate({ ...input, reason, ...(noteLabel && { note }) })
  );

  const footer = (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={t(`${keyPrefix}.confirm`)}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={action.isPending}
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      footer={footer}
    >
      <FormChipGroup
        control={control}
        name="reason"
        label={t('moderation.reasonLabel')}
        options={reasons.map(value => ({ value, label: getReasonLabel(value) }))}
      />
      <Notice tone="error" message={warning} />
      {noteLabel && (
        <FormTextField
          control={control}
          name="note"
          label={noteLabel}
          isOptional
          multiline
          maxLength={MAX_MODERATOR_NOTE_LENGTH}
        />
      )}
    </Sheet>
  );
}
