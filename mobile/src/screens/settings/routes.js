import { AUDIENCE } from '../../navigation/audiences';
import { DataCreditsScreen } from './DataCreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LanguageScreen } from './LanguageScreen';
import { LegalScreen } from './LegalScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { SafetyTipsScreen } from './SafetyTipsScreen';
import { SettingsScreen } from './SettingsScreen';

const ALL_AUDIENCES = Object.values(AUDIENCE);
const SIGNED_IN_AUDIENCES = ALL_AUDIENCES.filter(audience => audience !== AUDIENCE.SIGNED_OUT);

export const settingsRoutes = {
  screens: [
    { name: 'Settings', component: SettingsScreen, audiences: SIGNED_IN_AUDIENCES },
    { name: 'DeleteAccount', component: DeleteAccountScreen, audiences: SIGNED_IN_AUDIENCES },
    { name: 'SafetyTips', component: SafetyTipsScreen, audiences: SIGNED_IN_AUDIENCES },
    { name: 'DataCredits', component: DataCreditsScreen, audiences: SIGNED_IN_AUDIENCES },
    { name: 'Language', component: LanguageScreen, audiences: ALL_AUDIENCES },
    { name: 'Legal', component: LegalScreen, audiences: ALL_AUDIENCES },
    {
      name: 'NotificationSettings',
      component: NotificationSettingsScreen,
      audiences: [AUDIENCE.MEMBER, AUDIENCE.FAMILY],
    },
  ],
  tabs: [{ name: 'SettingsTab', component: SettingsScreen }],
};
