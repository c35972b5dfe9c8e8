import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { groupFormSchema, proposalFormSchema } from '@toran/domain/family';
import { MAX_LENGTH } from '@toran/domain/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Footnote } from '../../components/Footnote';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useFamilyGroups } from '../../hooks/family/useFamilyGroups';
import { useSubmitProposal } from '../../hooks/family/useSubmitProposal';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createStyles } from '../../styles/createStyles';
import { FallbackScreen } from './FallbackScreen';
import { GroupNameField } from './GroupNameSheet';
import { ReducedProfile } from './ReducedProfile';

const firstProposalFormSchema = proposalFormSchema.extend(groupFormSchema.shape);

function ProposeForm({ candidateUserId, card, groups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const styles = useStyles();
  const [selectedGroupId, setSelectedGroupId] = useState(null);
  const group = groups.find(({ id }) => id === selectedGroupId) ?? groups[0];
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(group ? proposalFormSchema.strip() : firstProposalFormSchema),
    defaultValues: { note: '', name: t('family.group.defaultName', { name: profile.firstName }) },
  });
  const { allowLeaving, discardSheetProps } = useUnsavedChangesGuard(formState.isDirty);

  function openProposal({ proposalId }) {
    allowLeaving();
    if (navigation.isFocused()) navigation.replace('Proposal', { proposalId });
  }
  const submission = useSubmitProposal(candidateUserId, { onSuccess: openProposal });
  const { error } = submission;

  return (
    <Screen
      header={<ScreenHeader title={t('family.propose.title')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          {error?.code === 'PROPOSAL_EXISTS' && (
            <Button
              label={t('family.propose.openExisting')}
              variant="tonal"
              onPress={() => openProposal(error.details)}
            />
          )}
          <Button
            label={t('family.propose.submit')}
            icon="people"
            isLoading={submission.isPending}
            onPress={handleSubmit(fields => submission.mutate({ ...fields, groupId: group?.id }))}
          />
        </>
      }
    >
      <Card style={styles.preview}>
        <Text variant="label" color="accentText" align="center" role="heading">
          {t('family.propose.previewTitle')}
        </Text>
        <ReducedProfile card={card} />
        <Footnote
          icon="lock-closed-outline"
          text={t('family.propose.terms', { name: card.firstName })}
        />
      </Card>
      {group ? (
        <ChipGroup
          label={t('family.propose.groupLabel')}
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={group.id}
          onChange={setSelectedGroupId}
        />
      ) : (
        <GroupNameField control={control} hint={t('family.propose.newGroupHint')} />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('family.propose.noteLabel')}
        placeholder={t('family.propose.notePlaceholder')}
        maxLength={MAX_LENGTH.proposalNote}
        isOptional
        multiline
      />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}

export function ProposeScreen({ route }) {
  const { candidateUserId } = route.params;
  const { userId } = useSession();
  const groupsQuery = useFamilyGroups();
  const previewQuery = useOperationQuery('previewProposal', { candidateUserId });

  if (!previewQuery.data) return <FallbackScreen query={previewQuery} />;
  if (!groupsQuery.data) return <FallbackScreen query={groupsQuery} />;
  return (
    <ProposeForm
      candidateUserId={candidateUserId}
      card={previewQuery.data.card}
      groups={groupsQuery.data.filter(group => group.ownerUserId === userId)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ preview: { gap: spacing.md } }));
