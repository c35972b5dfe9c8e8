import { zodResolver } from '@hookform/resolvers/zod';
import { PRESET_COMMENT_KEYS, voteFormSchema } from '@toran/domain/family';
import { MAX_LENGTH } from '@toran/domain/limits';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFormField } from '../../hooks/useFormField';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createStyles } from '../../styles/createStyles';
import { ReducedProfile } from './ReducedProfile';
import { SeekerNote } from './SeekerNote';

function PresetComments({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ control, name: 'presetKey' });
  const styles = useStyles();

  return (
    <View style={styles.presets}>
      <Text variant="label" style={styles.presetLabel}>
        {t('family.vote.presetLabel')}
      </Text>
      {PRESET_COMMENT_KEYS.map(key => (
        <Chip
          key={key}
          role="checkbox"
          label={t(`family.preset.${key}`)}
          isSelected={value === key}
          onPress={() => onChange(value === key ? null : key)}
        />
      ))}
    </View>
  );
}

function VoteButtons({ pendingValue, onVote }) {
  const { t } = useTranslation();
  const getButtonProps = value => ({
    label: t(`family.vote.${value}`),
    size: 'large',
    isLoading: pendingValue === value,
    disabled: Boolean(pendingValue) && pendingValue !== value,
    onPress: () => onVote(value),
  });
  return (
    <ButtonRow>
      <Button icon="close" variant="outline" {...getButtonProps('decline')} />
      <Button icon="checkmark" variant="secondary" {...getButtonProps('approve')} />
    </ButtonRow>
  );
}

/** `vote` is the user's earlier vote, if they are changing it. */
export function VoteForm({ proposal, card, groupName, seeker, vote, onDone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { showToast } = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(voteFormSchema),
    defaultValues: { comment: vote?.comment ?? '', presetKey: vote?.presetKey ?? null },
  });
  const { discardSheetProps } = useUnsavedChangesGuard(Boolean(formState.dirtyFields.comment));
  const mutation = useOperationMutation('castVote', {
    onSuccess() {
      showToast(t('family.vote.saved'));
      onDone();
    },
  });
  const submitVote = value =>
    handleSubmit(fields => mutation.mutate({ proposalId: proposal.id, value, ...fields }))();

  return (
    <Screen
      header={<ScreenHeader title={groupName} />}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <VoteButtons
            pendingValue={mutation.isPending ? mutation.variables.value : null}
            onVote={submitVote}
          />
        </>
      }
    >
      <Text variant="heading" role="heading" align="center">
        {t('family.vote.heading', { name: seeker.firstName })}
      </Text>
      <ReducedProfile card={card} />
      <SeekerNote note={proposal.note} seeker={seeker} textVariant="bodyLarge" />
      <View>
        <Text variant="label" color="accentText" align="center">
          {t('family.vote.deadline', { time: formatDateTime(proposal.closesAt) })}
        </Text>
        <Text variant="secondary" align="center">
          {t('family.vote.privacy', { name: card.firstName })}
        </Text>
      </View>
      <PresetComments control={control} />
      <FormTextField
        control={control}
        name="comment"
        label={t('family.vote.commentLabel')}
        maxLength={MAX_LENGTH.voteComment}
        multiline
      />
      {vote && <Button label={t('family.vote.keep')} variant="text" onPress={onDone} />}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  presetLabel: { width: '100%' },
}));
