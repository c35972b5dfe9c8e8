import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PrivateImage } from '../../components/PrivateImage';
import { CameraLayout } from './CameraLayout';
import { CaptureFrame } from './CaptureFrame';
import { Instruction } from './Instruction';

/** Shows the whole picture, uncropped, because that is what the moderator receives. */
export function CapturePreview({ layout, capture, title, message, onChange, onContinue }) {
  const { t } = useTranslation();
  const controls = (
    <ButtonRow>
      <Button
        label={t('verification.camera.retake')}
        variant="outline"
        onPress={() => onChange(null)}
      />
      <Button label={t('verification.camera.usePhoto')} onPress={onContinue} />
    </ButtonRow>
  );

  return (
    <CameraLayout {...layout} controls={controls}>
      <CaptureFrame aspectRatio={capture.width / capture.height}>
        <PrivateImage uri={capture.uri} label={layout.title} style={StyleSheet.absoluteFill} />
      </CaptureFrame>
      <Instruction title={title} message={message} />
    </CameraLayout>
  );
}
