import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabHeader } from '../../components/TabHeader';
import { useSession } from '../../contexts/SessionContext';
import { useLanguage } from '../../hooks/useLanguage';
import { AUDIENCE } from '../../navigation/audiences';
import { useTheme } from '../../styles/ThemeProvider';
import { AccountSummary } from './AccountSummary';
import { AppearanceRow } from './AppearanceRow';
import { DataExportRow } from './DataExportRow';
import { HelpSection } from './HelpSection';
import { LANGUAGE_NAMES } from './languageNames';
import { LinkRow } from './LinkRow';
import { PrivacySection } from './PrivacySection';
import { RelativeNameRow } from './RelativeNameRow';
import { SignOutRow } from './SignOutRow';

function FamilySection({ isRelative }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('tabs.family')}>
      {isRelative && <RelativeNameRow />}
      <LinkRow title={t('settings.family.join')} icon="ticket-outline" routeName="JoinFamily" />
      {isRelative && (
        <LinkRow
          title={t('settings.family.becomeMember')}
          caption={t('settings.family.becomeMemberCaption')}
          icon="heart-outline"
          iconTone="primary"
          routeName="Onboarding"
        />
      )}
    </ListGroup>
  );
}

function AppSection({ hasNotifications }) {
  const { t } = useTranslation();
  const { languageCode } = useLanguage();
  return (
    <ListGroup title={t('settings.app')}>
      <LinkRow
        title={t('settings.language.title')}
        icon="language"
        value={LANGUAGE_NAMES[languageCode]}
        routeName="Language"
      />
      <AppearanceRow />
      {hasNotifications && (
        <LinkRow
          title={t('settings.notifications.title')}
          icon="notifications-outline"
          routeName="NotificationSettings"
        />
      )}
    </ListGroup>
  );
}

function AccountSection({ hasSignInMethods }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.account.title')}>
      {hasSignInMethods && (
        <LinkRow
          title={t('settings.account.signInMethods')}
          icon="key-outline"
          routeName="SignInMethods"
        />
      )}
      <DataExportRow />
      <SignOutRow />
      <LinkRow
        title={t('settings.deletion.title')}
        icon="trash-outline"
        isDestructive
        routeName="DeleteAccount"
      />
    </ListGroup>
  );
}

export function SettingsScreen({ route }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { audience } = useSession();
  const isMember = audience === AUDIENCE.MEMBER;
  const isRelative = audience === AUDIENCE.FAMILY;
  const isPersonalAccount = isMember || isRelative;
  const header =
    route.name === 'SettingsTab' ? (
      <TabHeader title={t('tabs.settings')} />
    ) : (
      <ScreenHeader title={isMember ? t('common.you') : t('tabs.settings')} />
    );

  return (
    <Screen header={header} contentStyle={{ gap: spacing.screen }}>
      <AccountSummary isMember={isMember} />
      {isMember && <PrivacySection />}
      <AppSection hasNotifications={isPersonalAccount} />
      {isPersonalAccount && <FamilySection isRelative={isRelative} />}
      <HelpSection />
      <AccountSection hasSignInMethods={isPersonalAccount || audience === AUDIENCE.MODERATOR} />
      <Footnote
        align="center"
        text={t('settings.version', { version: Constants.expoConfig?.version })}
      />
    </Screen>
  );
}
