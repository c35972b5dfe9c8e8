import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Spinner } from '../../components/Spinner';
import { useSelfiePose } from '../../hooks/verification/useSelfiePose';
import { CameraLayout } from './CameraLayout';
import { SELFIE_ASPECT_RATIO } from './CaptureFrame';
import { CapturePreview } from './CapturePreview';
import { Viewfinder } from './Viewfinder';

function PoseViewfinder({ layout, onCapture }) {
  const { t } = useTranslation();
  const poseQuery = useSelfiePose();
  const pose = poseQuery.data;

  if (!pose) {
    return (
      <CameraLayout {...layout}>
        <QueryBoundary query={poseQuery} skeleton={<Spinner />} />
      </CameraLayout>
    );
  }
  const instruction = {
    title: t(`verification.pose.${pose.code}`),
    message: t('verification.selfie.guidance'),
  };
  return (
    <Viewfinder
      layout={layout}
      facing="front"
      aspectRatio={SELFIE_ASPECT_RATIO}
      instruction={instruction}
      onCapture={picture => onCapture({ ...picture, pose })}
    />
  );
}

export function SelfieStep({ onBack, ...captureProps }) {
  const { t } = useTranslation();
  const { capture, onChange } = captureProps;
  const layout = { title: t('verification.selfie.title'), step: 2, onBack };
  if (!capture) return <PoseViewfinder layout={layout} onCapture={onChange} />;

  return (
    <CapturePreview
      {...captureProps}
      layout={layout}
      title={t('verification.selfie.checkTitle')}
      message={t(`verification.pose.${capture.pose.code}`)}
    />
  );
}
