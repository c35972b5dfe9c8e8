import {
  convertFormToDetails,
  convertProfileToForm,
  DETAIL_FORM_FIELDS,
  pickFormValues,
} from '@toran/domain/profileForm';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { BioField } from './fields/BioField';
import { LifestyleFields } from './fields/LifestyleFields';
import { MeetingFields } from './fields/MeetingFields';
import { RootsFields } from './fields/RootsFields';
import { ZodiacFields } from './fields/ZodiacFields';
import { FormFooter } from './FormFooter';
import { ProfileLinks } from './ProfileLinks';

function FormSection({ title, children }) {
  return (
    <>
      <Divider />
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </>
  );
}

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { showToast } = useToast();
  const savedValues = convertProfileToForm(profile);
  const { control, handleSubmit, formState } = useProfileForm(DETAIL_FORM_FIELDS, savedValues);
  const editedFieldNames = Object.keys(formState.dirtyFields);
  const { discardSheetProps, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const mutation = useUpdateProfile('updateProfile');

  const submitForm = handleSubmit(values => {
    // Another device may have changed the other fields since the form opened.
    const mergedValues = { ...savedValues, ...pickFormValues(values, editedFieldNames) };
    mutation.mutate(convertFormToDetails(mergedValues), {
      onSuccess() {
        allowLeaving();
        showToast(t('common.saved'));
        if (navigation.isFocused()) navigation.goBack();
      },
    });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('editProfile.title')} />}
      footer={
        <FormFooter
          control={control}
          error={mutation.error}
          label={t('common.save')}
          disabled={!formState.isDirty}
          isLoading={mutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ProfileLinks profile={profile} />
      <BioField control={control} />
      <MeetingFields control={control} />
      <FormSection title={t('onboarding.roots.title')}>
        <RootsFields control={control} />
      </FormSection>
      <FormSection title={t('onboarding.zodiac.title')}>
        <ZodiacFields control={control} birthDate={profile.birthDate} />
      </FormSection>
      <FormSection title={t('onboarding.lifestyle.title')}>
        <LifestyleFields control={control} />
      </FormSection>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
