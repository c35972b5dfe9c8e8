import { AUDIENCE } from '../../navigation/audiences';
import { BadgeInfoScreen } from './BadgeInfoScreen';
import { CaptureCleaner } from './CaptureCleaner';
import { VerificationCaptureScreen } from './VerificationCaptureScreen';
import { VerificationPromptScreen } from './VerificationPromptScreen';
import { VerificationScreen } from './VerificationScreen';

const { MEMBER, FAMILY, MODERATOR, SUSPENDED } = AUDIENCE;

// The screen is only a sheet, which draws its own backdrop and animation.
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' };

export const verificationRoutes = {
  screens: [
    { name: 'Verification', component: VerificationScreen, audiences: [MEMBER] },
    { name: 'VerificationCapture', component: VerificationCaptureScreen, audiences: [MEMBER] },
    {
      name: 'VerificationPrompt',
      component: VerificationPromptScreen,
      audiences: [MEMBER],
      options: SHEET_OPTIONS,
    },
    {
      name: 'BadgeInfo',
      component: BadgeInfoScreen,
      audiences: [MEMBER, FAMILY, MODERATOR],
      options: SHEET_OPTIONS,
    },
  ],
  overlays: [{ component: CaptureCleaner, audiences: [MEMBER, SUSPENDED] }],
};
