import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { relationFormSchema, RELATIONS, relativeFormSchema } from '@toran/domain/family';
import { MAX_LENGTH } from '@toran/domain/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormCheckboxRow } from '../../components/FormCheckboxRow';
import { FormChipGroup } from '../../components/FormChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/SessionContext';
import { useFamilyGroups } from '../../hooks/family/useFamilyGroups';
import { useJoinFamily } from '../../hooks/family/useJoinFamily';
import { InvitationHeading } from './InvitationHeading';

function ConsentFields({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <FormCheckboxRow control={control} name="isAdult" label={t('family.join.isAdult')} />
      <ButtonRow>
        {['terms', 'privacy'].map(document => (
          <Button
            key={document}
            variant="text"
            size="small"
            label={t(`family.join.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

function AlreadyInGroup({ header, preview, isOwner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('family.join.openGroup')}
          size="large"
          onPress={() => navigation.replace('FamilyGroup', { groupId: preview.groupId })}
        />
      }
    >
      <InvitationHeading preview={preview} isFull={false} />
      <Notice
        tone="secondary"
        icon="checkmark-circle"
        message={isOwner ? t('errors.INVITE_OWN_GROUP') : t('errors.ALREADY_JOINED')}
      />
    </Screen>
  );
}

export function JoinForm({ header, code, preview }) {
  const { t } = useTranslation();
  const { userId, user, profile } = useSession();
  const [isNewRelative] = useState(!profile && !user.firstName);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isNewRelative ? relativeFormSchema : relationFormSchema),
    defaultValues: isNewRelative ? { firstName: '', isAdult: false } : {},
  });
  const joining = useJoinFamily();
  const isJoining = joining.isPending || joining.isSuccess;
  const group = useFamilyGroups().data?.find(({ id }) => id === preview.groupId);

  if (group && !isJoining) {
    return (
      <AlreadyInGroup header={header} preview={preview} isOwner={group.ownerUserId === userId} />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={joining.error} />
          <Button
            label={t('family.join.submit')}
            size="large"
            isLoading={isJoining}
            onPress={handleSubmit(fields => joining.mutate({ ...fields, code }))}
          />
        </>
      }
    >
      <InvitationHeading preview={preview} />
      {isNewRelative && (
        <FormTextField
          control={control}
          name="firstName"
          label={t('family.join.nameLabel')}
          maxLength={MAX_LENGTH.firstName}
          autoCapitalize="words"
          autoComplete="given-name"
        />
      )}
      <FormChipGroup
        control={control}
        name="relation"
        label={t('family.join.relationLabel', { name: preview.ownerFirstName })}
        options={RELATIONS.map(value => ({
          value,
          label: t(`family.join.relationOption.${value}`),
        }))}
      />
      {isNewRelative && <ConsentFields control={control} />}
    </Screen>
  );
}
