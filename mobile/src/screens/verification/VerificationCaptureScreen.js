import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCapture } from '../../hooks/verification/useCapture';
import { useSubmitVerification } from '../../hooks/verification/useSubmitVerification';
import { DocumentStep } from './DocumentStep';
import { IdStep } from './IdStep';
import { SelfieStep } from './SelfieStep';
import { SendStep } from './SendStep';

/** One screen for all four steps, so that leaving it deletes both pictures from the device. */
export function VerificationCaptureScreen({ navigation }) {
  const [step, setStep] = useState('document');
  const [documentType, setDocumentType] = useState(null);
  const [idImage, setIdImage] = useCapture();
  const [selfie, setSelfie] = useCapture();
  const { discardSheetProps, allowLeaving } = useUnsavedChangesGuard(Boolean(idImage || selfie));
  const submission = useSubmitVerification({
    onSuccess() {
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useScreenCaptureBlock();

  function openStep(nextStep) {
    submission.reset();
    setStep(nextStep);
  }

  function retakePicture(cameraStep, setCapture) {
    setCapture(null);
    openStep(cameraStep);
  }

  return (
    <>
      {step === 'document' && (
        <DocumentStep
          documentType={documentType}
          onChange={setDocumentType}
          onContinue={() => openStep('id')}
        />
      )}
      {step === 'id' && (
        <IdStep
          documentType={documentType}
          capture={idImage}
          onChange={setIdImage}
          onBack={() => openStep('document')}
          onContinue={() => openStep(selfie ? 'send' : 'selfie')}
        />
      )}
      {step === 'selfie' && (
        <SelfieStep
          capture={selfie}
          onChange={setSelfie}
          onBack={() => openStep('id')}
          onContinue={() => openStep('send')}
        />
      )}
      {step === 'send' && (
        <SendStep
          draft={{ documentType, idImage, selfie }}
          submission={submission}
          onBack={() => openStep('selfie')}
          onEditIdentity={() => navigation.navigate('EditIdentity')}
          onRetakeId={() => retakePicture('id', setIdImage)}
          onRetakeSelfie={() => retakePicture('selfie', setSelfie)}
        />
      )}
      <ConfirmSheet {...discardSheetProps} />
    </>
  );
}
