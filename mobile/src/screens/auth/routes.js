import { AUDIENCE } from '../../navigation/audiences';
import { ChangeSignInMethodScreen } from './ChangeSignInMethodScreen';
import { ChoosePasswordScreen } from './ChoosePasswordScreen';
import { CodeSignInScreen } from './CodeSignInScreen';
import { LanguageSync } from './LanguageSync';
import { PasswordSignInScreen } from './PasswordSignInScreen';
import { SignInMethodsScreen } from './SignInMethodsScreen';
import { WelcomeScreen } from './WelcomeScreen';

const SIGNED_OUT = [AUDIENCE.SIGNED_OUT];
const ACTIVE = [AUDIENCE.ONBOARDING, AUDIENCE.MEMBER, AUDIENCE.FAMILY, AUDIENCE.MODERATOR];

export const authRoutes = {
  screens: [
    { name: 'Welcome', component: WelcomeScreen, audiences: SIGNED_OUT },
    { name: 'CodeSignIn', component: CodeSignInScreen, audiences: SIGNED_OUT },
    { name: 'PasswordSignIn', component: PasswordSignInScreen, audiences: SIGNED_OUT },
    { name: 'ChoosePassword', component: ChoosePasswordScreen, audiences: SIGNED_OUT },
    { name: 'SignInMethods', component: SignInMethodsScreen, audiences: ACTIVE },
    { name: 'ChangeSignInMethod', component: ChangeSignInMethodScreen, audiences: ACTIVE },
  ],
  overlays: [{ component: LanguageSync, audiences: ACTIVE }],
};
