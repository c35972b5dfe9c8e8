import { zodResolver } from '@hookform/resolvers/zod';
import { voteFormSchema } from '@toran/domain/family';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useIsNarrowLayout } from '../../styles/useIsNarrowLayout';
import { ReducedProfile } from './ReducedProfile';
import { SeekerNote } from './SeekerNote';
import { VoteCommentField } from './VoteCommentField';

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
  // With large text, pinned controls would hide the person whom the vote is about.
  const isNarrow = useIsNarrowLayout();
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

  const controls = (
    <>
      <VoteCommentField control={control} />
      <ErrorNotice error={mutation.error} />
      <VoteButtons
        pendingValue={mutation.isPending ? mutation.variables.value : null}
        onVote={submitVote}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={groupName} />} footer={!isNarrow && controls}>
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
      {isNarrow && controls}
      {vote && <Button label={t('family.vote.keep')} variant="text" onPress={onDone} />}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
