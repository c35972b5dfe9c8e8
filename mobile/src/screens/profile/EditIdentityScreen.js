import {
  convertFormToIdentity,
  convertProfileToForm,
  IDENTITY_FORM_FIELDS,
} from '@toran/domain/profileForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { IdentityFields } from './fields/IdentityFields';
import { FormFooter } from './FormFooter';

function LockedIdentity({ profile }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();

  return (
    <Screen header={<ScreenHeader title={t('editIdentity.title')} />}>
      <Notice
        tone="accent"
        icon="lock-closed"
        title={t('editProfile.lockedTitle')}
        message={t('editIdentity.lockedMessage')}
      />
      <ListGroup>
        <ListRow title={t('profileForm.firstName.label')} value={profile.firstName} />
        <ListRow
          title={t('profileForm.birthDate.label')}
          value={formatCalendarDate(profile.birthDate)}
        />
        <ListRow title={t('editIdentity.gender')} value={t(`profile.gender.${profile.gender}`)} />
      </ListGroup>
    </Screen>
  );
}

function IdentityForm({ profile, navigation }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useProfileForm(
    IDENTITY_FORM_FIELDS,
    convertProfileToForm(profile)
  );
  const { discardSheetProps, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const [unconfirmedIdentity, setUnconfirmedIdentity] = useState(null);
  const isVerified = profile.verification === 'verified';

  const mutation = useUpdateProfile('updateIdentity');

  function saveIdentity(identity, { isResetConfirmed }) {
    mutation.mutate(
      { ...identity, isResetConfirmed },
      {
        onSuccess() {
          allowLeaving();
          showToast(t('common.saved'));
          if (!navigation.isFocused()) return;
          if (isResetConfirmed) {
            navigation.replace('Verification');
          } else {
            navigation.goBack();
          }
        },
      }
    );
  }

  const submitForm = handleSubmit(values => {
    const identity = convertFormToIdentity(values);
    const hasChanged = Object.entries(identity).some(([field, value]) => profile[field] !== value);
    if (isVerified && hasChanged) {
      mutation.reset();
      setUnconfirmedIdentity(identity);
    } else {
      saveIdentity(identity, { isResetConfirmed: false });
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={t('editIdentity.title')} />}
      footer={
        <FormFooter
          control={control}
          error={unconfirmedIdentity ? null : mutation.error}
          label={t('common.save')}
          disabled={!formState.isDirty}
          isLoading={mutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {isVerified && (
        <Notice
          tone="secondary"
          icon="shield-checkmark"
          title={t('editIdentity.verifiedTitle')}
          message={t('editIdentity.verifiedMessage')}
        />
      )}
      <IdentityFields control={control} />
      <ConfirmSheet
        isOpen={Boolean(unconfirmedIdentity)}
        onClose={() => setUnconfirmedIdentity(null)}
        title={t('editIdentity.resetTitle')}
        message={t('editIdentity.resetMessage')}
        confirmLabel={t('editIdentity.resetConfirm')}
        isDestructive
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => saveIdentity(unconfirmedIdentity, { isResetConfirmed: true })}
      />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}

export function EditIdentityScreen({ navigation }) {
  const { profile } = useSession();
  return profile.verification === 'pending' ? (
    <LockedIdentity profile={profile} />
  ) : (
    <IdentityForm profile={profile} navigation={navigation} />
  );
}
