import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useSession } from '../../contexts/SessionContext';

/** The account actions of a user who has no profile and so cannot reach Settings. */
export function AccountMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, signOut } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('onboarding.menu.label')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('onboarding.menu.label')}
        actions={[
          {
            icon: 'people-outline',
            label: t('onboarding.menu.familyInvite'),
            onPress: () => navigation.navigate('JoinFamily'),
          },
          {
            icon: 'language-outline',
            label: t('onboarding.menu.language'),
            onPress: () => navigation.navigate('Language'),
          },
          {
            icon: 'log-out-outline',
            label: t('onboarding.menu.signOut'),
            caption: user.email ?? user.phoneNumber,
            onPress: () => setIsSignOutOpen(true),
          },
          {
            icon: 'trash-outline',
            label: t('onboarding.menu.deleteAccount'),
            isDestructive: true,
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        title={t('onboarding.menu.signOutTitle')}
        message={t('onboarding.menu.signOutMessage')}
        confirmLabel={t('onboarding.menu.signOut')}
        onConfirm={signOut}
      />
    </>
  );
}
