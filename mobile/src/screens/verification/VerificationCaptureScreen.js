import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCapture } from '../../hooks/verification/useCapture';
import { useSubmitVerification } from '../../hooks/verification/useSubmitVerification';
import { DocumentStep } from './DocumentStep';
import { IdStep } from './IdStep';
import { SelfieStep } from './SelfieStep';
import { SendStep } from './SendStep';

const PREVIOUS_STEP_BY_STEP = { id: 'document', selfie: 'id', send: 'selfie' };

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

  const openPreviousStep = () => openStep(PREVIOUS_STEP_BY_STEP[step]);
  useBackButton(openPreviousStep, { isEnabled: step !== 'document' && !submission.isPending });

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
          onBack={openPreviousStep}
          onContinue={() => openStep(selfie ? 'send' : 'selfie')}
        />
      )}
      {step === 'selfie' && (
        <SelfieStep
          capture={selfie}
          onChange={setSelfie}
          onBack={openPreviousStep}
          onContinue={() => openStep('send')}
        />
      )}
      {step === 'send' && (
        <SendStep
          draft={{ documentType, idImage, selfie }}
          submission={submission}
          onBack={openPreviousStep}
          onEditIdentity={() => navigation.navigate('EditIdentity')}
          onRetakeId={() => retakePicture('id', setIdImage)}
          onRetakeSelfie={() => retakePicture('selfie', setSelfie)}
        />
      )}
      <ConfirmSheet {...discardSheetProps} />
    </>
  );
}
