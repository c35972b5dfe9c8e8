import { AUDIENCE } from '../../navigation/audiences';
import { OnboardingScreen, OnboardingStepScreen } from './OnboardingScreen';

const audiences = [AUDIENCE.ONBOARDING, AUDIENCE.FAMILY];

export const onboardingRoutes = {
  screens: [
    { name: 'Onboarding', component: OnboardingScreen, audiences },
    { name: 'OnboardingStep', component: OnboardingStepScreen, audiences },
  ],
};
