import { useNavigation } from '@react-navigation/native';
import { parseDateParts } from '@toran/domain/birthDetails';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSession } from '../../contexts/SessionContext';
import { AUDIENCE } from '../../navigation/audiences';
import { IdentityFields } from '../profile/fields/IdentityFields';
import { LifestyleFields } from '../profile/fields/LifestyleFields';
import { MeetingFields } from '../profile/fields/MeetingFields';
import { RootsFields } from '../profile/fields/RootsFields';
import { ZodiacFields } from '../profile/fields/ZodiacFields';
import { FormFooter } from '../profile/FormFooter';
import { StepLayout } from './StepLayout';
import { STEPS } from './steps';
import { useStepForm } from './useStepForm';

function BasicsFields({ control }) {
  return (
    <>
      <IdentityFields control={control} />
      <MeetingFields control={control} />
    </>
  );
}

const FIELDS_BY_STEP_NAME = {
  basics: BasicsFields,
  roots: RootsFields,
  zodiac: ZodiacFields,
  lifestyle: LifestyleFields,
};

/** Any step but the last. */
export function QuestionStep({ stepIndex, draftValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { audience } = useSession();
  const { control, handleSubmit } = useStepForm(stepIndex, draftValues);
  const Fields = FIELDS_BY_STEP_NAME[STEPS[stepIndex].name];
  const openNextStep = handleSubmit(
    () => navigation.isFocused() && navigation.push('OnboardingStep', { stepIndex: stepIndex + 1 })
  );

  return (
    <StepLayout
      stepIndex={stepIndex}
      footer={<FormFooter control={control} label={t('common.continue')} onPress={openNextStep} />}
    >
      <Fields control={control} birthDate={parseDateParts(draftValues.birthDateParts)} />
      {stepIndex === 0 && audience === AUDIENCE.ONBOARDING && (
        <Button
          variant="text"
          icon="people-outline"
          label={t('onboarding.menu.familyInvite')}
          onPress={() => navigation.navigate('JoinFamily')}
        />
      )}
    </StepLayout>
  );
}
