import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { useCreateProfile } from '../../hooks/profile/useCreateProfile';
import { useOwnPhotos } from '../../hooks/profile/useOwnPhotos';
import { usePhotoUploads } from '../../hooks/profile/usePhotoUploads';
import { BioField } from '../profile/fields/BioField';
import { FormFooter } from '../profile/FormFooter';
import { PhotoEditor } from '../profile/photos/PhotoEditor';
import { PhotoGridSkeleton } from '../profile/photos/PhotoGridSkeleton';
import { ConsentFields } from './ConsentFields';
import { StepLayout } from './StepLayout';
import { useStepForm } from './useStepForm';

/** Returns the key under `onboarding.photos` of what keeps the photos from being final, or null. */
function getPhotoProblem({ photos }, { uploads }) {
  if (uploads.some(upload => upload.error)) {
    return 'uploadFailed';
  }
  return photos.length + uploads.length === 0 ? 'photoRequired' : null;
}

export function PhotosStep({ stepIndex, draftValues }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useStepForm(stepIndex, draftValues);
  const scrollRef = useRef(null);
  const ownPhotos = useOwnPhotos();
  const uploader = usePhotoUploads();
  const { createProfile, isPending, error } = useCreateProfile();
  const photoProblem = getPhotoProblem(ownPhotos, uploader);
  const isUploading = uploader.uploads.some(upload => !upload.error);

  function submitValues(values) {
    if (!photoProblem) {
      createProfile({ ...draftValues, ...values });
    }
  }

  function revealConsentErrors(errors) {
    if (!photoProblem && !errors.bio) {
      scrollRef.current.scrollToEnd();
    }
  }

  const footer = (
    <FormFooter
      control={control}
      error={error}
      problemMessage={
        formState.isSubmitted && photoProblem ? t(`onboarding.photos.${photoProblem}`) : null
      }
      label={t(isUploading ? 'photos.uploading' : 'onboarding.photos.submit')}
      disabled={isUploading}
      isLoading={isPending}
      onPress={() => handleSubmit(submitValues, revealConsentErrors)()}
    />
  );

  return (
    <StepLayout stepIndex={stepIndex} footer={footer} scrollRef={scrollRef}>
      <QueryBoundary query={ownPhotos.query} skeleton={<PhotoGridSkeleton />}>
        {() => <PhotoEditor ownPhotos={ownPhotos} uploader={uploader} />}
      </QueryBoundary>
      <BioField control={control} />
      <ConsentFields control={control} />
    </StepLayout>
  );
}
