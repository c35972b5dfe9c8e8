import { useEffect, useState } from 'react';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useOnboardingDraft } from '../../hooks/profile/useOnboardingDraft';
import { PhotosStep } from './PhotosStep';
import { QuestionStep } from './QuestionStep';
import { STEPS } from './steps';

function FirstStep({ draft, navigation }) {
  const [savedStepIndex] = useState(draft.stepIndex);

  // Each step is a stack route, which gives it the back gesture. This rebuilds them after a restart.
  useEffect(() => {
    // An invite link can already have opened another screen above this one.
    if (!navigation.isFocused()) {
      return;
    }
    for (let stepIndex = 1; stepIndex <= savedStepIndex; stepIndex += 1) {
      navigation.push('OnboardingStep', { stepIndex });
    }
  }, [navigation, savedStepIndex]);

  return <QuestionStep stepIndex={0} draftValues={draft.values} />;
}

export function OnboardingScreen({ navigation }) {
  const { query } = useOnboardingDraft();

  if (!query.data) {
    return (
      <Screen>
        <QueryBoundary query={query} />
      </Screen>
    );
  }
  return <FirstStep draft={query.data} navigation={navigation} />;
}

/** Steps 2 to 5, which open only above OnboardingScreen and therefore after the draft has loaded. */
export function OnboardingStepScreen({ route }) {
  const { stepIndex } = route.params;
  const { query } = useOnboardingDraft();
  const Step = stepIndex === STEPS.length - 1 ? PhotosStep : QuestionStep;
  return <Step stepIndex={stepIndex} draftValues={query.data.values} />;
}
