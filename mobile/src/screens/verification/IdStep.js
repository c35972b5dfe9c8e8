import { useTranslation } from 'react-i18next';

import { ID_ASPECT_RATIO } from './CaptureFrame';
import { CapturePreview } from './CapturePreview';
import { Viewfinder } from './Viewfinder';

export function IdStep({ documentType, onBack, ...captureProps }) {
  const { t } = useTranslation();
  const { capture, onChange } = captureProps;
  const layout = { title: t('verification.id.title'), step: 1, onBack };

  if (capture) {
    return (
      <CapturePreview
        {...captureProps}
        layout={layout}
        title={t('verification.id.checkTitle')}
        message={t('verification.id.checkMessage')}
      />
    );
  }

  const instruction = {
    title:
      documentType === 'passport' ? t('verification.id.fitPage') : t('verification.id.fitCard'),
    message: t('verification.id.guidance'),
  };
  return (
    <Viewfinder
      layout={layout}
      facing="back"
      aspectRatio={ID_ASPECT_RATIO}
      instruction={instruction}
      onCapture={onChange}
    />
  );
}
