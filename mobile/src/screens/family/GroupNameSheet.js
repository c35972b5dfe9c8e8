import { zodResolver } from '@hookform/resolvers/zod';
import { groupFormSchema } from '@toran/domain/family';
import { MAX_LENGTH } from '@toran/domain/limits';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { useOperationMutation } from '../../hooks/useOperationMutation';

export function GroupNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('family.group.nameLabel')}
      placeholder={t('family.group.namePlaceholder')}
      maxLength={MAX_LENGTH.groupName}
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}

function GroupNameForm({ group, onSaved }) {
  const { t } = useTranslation();
  const [groupId] = useState(() => group?.id ?? randomUUID());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: group?.name ?? '' },
  });
  const mutation = useOperationMutation(group ? 'renameFamilyGroup' : 'createFamilyGroup', {
    onSuccess: () => onSaved(groupId),
  });
  const submitName = handleSubmit(({ name }) => mutation.mutate({ groupId, name }));

  return (
    <>
      <GroupNameField control={control} returnKeyType="done" onSubmitEditing={submitName} />
      <ErrorNotice error={mutation.error} />
      <Button
        label={group ? t('common.save') : t('family.group.create')}
        isLoading={mutation.isPending}
        onPress={submitName}
      />
    </>
  );
}

/** Renames `group`, or creates a group when it is absent. Calls `onSaved(groupId)` after closing. */
export function GroupNameSheet({ isOpen, onClose, group, onSaved }) {
  const { t } = useTranslation();

  function handleSaved(groupId) {
    onClose();
    onSaved?.(groupId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={group ? t('family.group.rename') : t('family.home.createGroup')}
    >
      <GroupNameForm group={group} onSaved={handleSaved} />
    </Sheet>
  );
}
