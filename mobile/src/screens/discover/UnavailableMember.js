import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** The one screen for a member who is blocked, unmatched, paused, suspended or deleted. */
export function UnavailableMember() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="person-outline"
        title={t('profileDetail.unavailable.title')}
        message={t('profileDetail.unavailable.message')}
        actionLabel={t('interests.keepBrowsing')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
